/** MMKV has stored a record by the time its call returns. */
export const WRITES_AT_ONCE: boolean = true;
