/** A dialog must first note where to give focus back. */
export const FOCUSES_AT_ONCE: boolean = false;
