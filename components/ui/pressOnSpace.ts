/** The system already presses a focused control for the keyboard. */
export const pressOnSpace = (_press: () => void): object => ({});
