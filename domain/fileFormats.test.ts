import { fileFormatOf } from "./fileFormats";

test.each([
	["%PDF-1.7\n", "pdf"],
	["\xef\xbb\xbf\n%PDF-1.4", "pdf"],
	["II*\0\x08", "tiff"],
	["MM\0*\0", "tiff"],
	["II+\0\x08", "tiff"],
	["\0\0\0\x18ftypheic", "heic"],
	["\0\0\0\nftypmif1\0\0\0\0mif1heic", "heic"],
	["\0\0\0\x18ftypmif1\0\0\0\0mif1avif", undefined],
	["\0\0\0\x18ftypmp42", undefined],
	["II* is not an image", undefined],
	["", undefined],
])("a file that starts with %j is %s", (start, format) => {
	expect(fileFormatOf(Buffer.from(start, "latin1"))).toBe(format);
});
