/** In rem, so that the browser's text size applies. React Native's types know only numbers. */
export const textSize = (points: number): number =>
	`${points / 16}rem` as unknown as number;

export const textScale = (): number =>
	Number.parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;
