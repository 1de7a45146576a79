/** On a phone, a tap on a control leaves the focus where it is. */
export const KEEP_FOCUS: object = {};
