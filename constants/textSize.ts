/** The system applies the person's text size. */
export const textSize = (points: number): number => points;
