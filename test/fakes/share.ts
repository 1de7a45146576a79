const open = jest.fn();

export default { open };

export function resetShare(): void {
	open.mockReset().mockResolvedValue({ success: true });
}

/** As on Android, when the receiving app ends with a result code of its own. */
export function shareNeverAnswers(): void {
	open.mockReturnValue(new Promise(() => {}));
}
