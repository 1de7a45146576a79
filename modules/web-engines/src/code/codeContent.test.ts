import { codeContent, type Decoded } from "./codeContent";

test.each<
	[Decoded["format"], Decoded["symbology"], string, string, string | null]
>([
	["EAN13", "EANUPC", "9781234567897", "ean13", "9781234567897"],
	["EAN13", "EANUPC", "0036000291452", "upca", "036000291452"],
	["EAN8", "EANUPC", "01234565", "ean8", "01234565"],
	["UPCE", "EANUPC", "0012345000065", "upce", "01234565"],
	["Codabar", "Codabar", "A40156B", "codabar", "40156"],
	["MicroQRCode", "QRCode", "größe\n", "qr", "größe\n"],
	["PDF417", "PDF417", "@\n\x1e\rANSI", "pdf417", "@\n\x1e\rANSI"],
	["QRCode", "QRCode", "\x00\x01\x9f", "qr", null],
	["MaxiCode", "MaxiCode", "parcel", "unknown", "parcel"],
])(
	"%s (%s) holding %j is reported as %s %j",
	(format, symbology, text, ours, value) => {
		const extra = JSON.stringify({ UPCE: "01234565" });
		expect(codeContent({ format, symbology, text, extra })).toEqual({
			format: ours,
			value,
		});
	},
);
