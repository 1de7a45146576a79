/** react-native-web takes the space bar for buttons only. */
export const pressOnSpace = (press: () => void): object => ({
	onKeyDown(event: KeyboardEvent) {
		if (event.key !== " ") return;
		event.preventDefault();
		press();
	},
});
