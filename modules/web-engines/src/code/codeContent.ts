import type { ReadResult } from "zxing-wasm/reader";
import type { CodeFinding, CodeFormat } from "@/domain/findings";

export type Decoded = Pick<
	ReadResult,
	"format" | "symbology" | "text" | "extra"
>;
type Content = Pick<CodeFinding, "format" | "value">;

/** By family, so that Micro QR is a QR code and ITF-14 is ITF. */
const FORMAT_OF_FAMILY: Partial<Record<Decoded["symbology"], CodeFormat>> = {
	QRCode: "qr",
	Aztec: "aztec",
	DataMatrix: "datamatrix",
	PDF417: "pdf417",
	Code128: "code128",
	Code39: "code39",
	Code93: "code93",
	Codabar: "codabar",
	ITF: "itf",
};

/**
 * A control character other than white space and the separators of GS1, postal and licence data.
 * ZXing's own test calls a driving licence binary.
 */
// biome-ignore lint/suspicious/noControlCharactersInRegex: they are what is looked for
const NOT_TEXT = /[^\P{Cc}\t\n\r\x04\x1c-\x1f]|\ufffd/u;

function retailContent({ format, text, extra }: Decoded): Content {
	if (format === "EAN8") return { format: "ean8", value: text };
	if (format === "UPCE")
		return { format: "upce", value: JSON.parse(extra).UPCE };
	return text.startsWith("0")
		? { format: "upca", value: text.slice(1) }
		: { format: "ean13", value: text };
}

/** ZXing's reading of a code, as ML Kit would report it. */
export function codeContent(decoded: Decoded): Content {
	if (decoded.symbology === "EANUPC") return retailContent(decoded);
	const format = FORMAT_OF_FAMILY[decoded.symbology] ?? "unknown";
	if (NOT_TEXT.test(decoded.text)) return { format, value: null };
	// Codabar's first and last letters only mark where it starts and stops.
	const value = format === "codabar" ? decoded.text.slice(1, -1) : decoded.text;
	return { format, value };
}
