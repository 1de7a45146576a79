import { PNG } from "pngjs";
import { step } from "./faults";
import { contentOf, Paths, putFile } from "./fileSystem";

/** A fake image is a size and one RGBA colour. */
export type Bitmap = { width: number; height: number; colour: number[] };

export const SaveFormat = { JPEG: "jpeg", PNG: "png" };

/** Native objects that have not been released. */
export const heldNatives = new Set<object>();

let saved = 0;

export function nativeObject<Fields>(fields: Fields) {
	const held = { ...fields, release: () => heldNatives.delete(held) };
	heldNatives.add(held);
	return held;
}

export function decode(source: string | Bitmap): Bitmap {
	const content = typeof source === "string" ? contentOf(source) : source;
	if (content[0] === 0x42 && content[1] === 0x4d) {
		const header = new DataView(content.buffer, content.byteOffset);
		const [blue, green, red] = content.slice(header.getUint32(10, true));
		return {
			width: header.getInt32(18, true),
			height: Math.abs(header.getInt32(22, true)),
			colour: [red, green, blue, 255],
		};
	}
	if (!content.colour) throw new Error("Could not load the image");
	const { width, height, colour } = content;
	return { width, height, colour };
}

function encode({ width, height, colour }: Bitmap, format: string) {
	// JPEG has no alpha, so what is transparent turns black.
	if (format === SaveFormat.JPEG)
		return { width, height, colour: colour[3] ? colour : [0, 0, 0, 255] };
	const data = Buffer.alloc(width * height * 4, Buffer.from(colour));
	return Uint8Array.from(
		PNG.sync.write({ width, height, data }, { filterType: 4 }),
	);
}

function imageRef(bitmap: Bitmap) {
	return nativeObject({
		...bitmap,
		async saveAsync({ format }) {
			const uri = `${Paths.cache}/ImageManipulator/${++saved}.${format}`;
			step(`write ${uri}`);
			putFile(uri, encode(bitmap, format));
			return { uri, width: bitmap.width, height: bitmap.height };
		},
	});
}

export const ImageManipulator = {
	manipulate(source: string | Bitmap) {
		const changes: ((bitmap: Bitmap) => Bitmap)[] = [];
		const resize = ({ width, height }) =>
			changes.push((bitmap) => ({ ...bitmap, width, height }));
		return nativeObject({
			crop: ({ originX, originY, width, height }) =>
				changes.push((bitmap) => {
					if (
						Math.min(originX, originY) < 0 ||
						originX + width > bitmap.width ||
						originY + height > bitmap.height
					)
						throw new Error("Invalid crop options");
					return { ...bitmap, width, height };
				}),
			resize,
			rotate: (degrees: number) =>
				changes.push((bitmap) =>
					degrees % 180
						? { ...bitmap, width: bitmap.height, height: bitmap.width }
						: bitmap,
				),
			renderAsync: async () =>
				imageRef(
					changes.reduce((bitmap, change) => change(bitmap), decode(source)),
				),
		});
	},
};
