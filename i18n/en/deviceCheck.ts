/** Kept out of the dictionary, so that release bundles leave it out. */
export const deviceCheck = {
	title: "Check this device",
	help: "Sends sample images through this device's image, recognition and storage services.",
	running: "Checking…",
	again: "Run again",
	pass: "Pass",
	fail: "Fail",
	noAnswer: "No answer within a minute",
	summary: (passed: number, all: number) => `${passed} of ${all} passed`,
	time: (ms: number) => `${ms} ms`,
	mismatch: (expected: string, got: string) =>
		`Expected ${expected}, got ${got}`,
	checks: {
		upright: "Upright text",
		sideways: "Sideways text",
		exif: "Text turned by EXIF",
		tiny: "Tiny text",
		darkInk: "Transparent text, dark ink",
		lightInk: "Transparent text, light ink",
		crop: "Turned and cropped text",
		qr: "QR code and its box",
		ean13: "EAN-13 and its box",
		label: "Label call",
		face: "Face call",
		storage: "Save, reopen and delete",
	},
};
