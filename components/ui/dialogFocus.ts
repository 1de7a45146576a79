/** Android selects a field's text at the first layout that finds it focused, so focus must come before that. */
export const FOCUSES_AT_ONCE: boolean = true;
