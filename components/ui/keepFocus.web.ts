/** Props that stop a click from taking the focus out of a field. */
export const KEEP_FOCUS: object = {
	onMouseDown: (event: MouseEvent) => event.preventDefault(),
};
