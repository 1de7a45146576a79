/** The formats that some platforms can't decode, by how their files start. */
const SIGNATURES = [
	["tiff", /^(II[*+]\0|MM\0[*+])/],
	// AVIF has the same container, and lists none of these brands.
	["heic", /^.{4}ftyp(.{4}){0,8}he[iv][cxms]/s],
	// Readers accept other bytes before a PDF's header.
	["pdf", /%PDF-/],
] as const;

export const SIGNATURE_BYTES = 1024;

export type FileFormat = (typeof SIGNATURES)[number][0];
export type DecodeProblem = "unreadableImage" | "pdfFile" | "tiffFile";

export function fileFormatOf(start: Uint8Array): FileFormat | undefined {
	const text = String.fromCharCode(...start);
	return SIGNATURES.find(([, signature]) => signature.test(text))?.[0];
}

/** What to say of a file that the platform could not decode. */
export function decodeProblem(format: FileFormat | undefined): DecodeProblem {
	return format === "pdf" || format === "tiff"
		? `${format}File`
		: "unreadableImage";
}
