/** IndexedDB finishes a write later, or never if the tab closes. */
export const WRITES_AT_ONCE: boolean = false;
