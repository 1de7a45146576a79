export function joinLines(text: string): string {
	return text.replace(/([a-z,])\n(?=[a-z])/g, "$1 ");
}
