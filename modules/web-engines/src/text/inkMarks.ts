import { quantile } from "@/domain/text/statistics";
import type { RgbaImage } from "../photo";
import { type Cells, connectedComponents } from "./components";
import { pointIn, type Strip } from "./strip";

const CELLS_PER_HEIGHT = 12;
const MIN_CELL_SIDE = 2;
/** The share of the print's contrast at which a cell counts as an edge. */
const EDGE_SHARE = 0.4;
/** In line heights. */
const MAX_MARK = { length: 2, height: 1.15 };

/** Lightest less darkest green in each square of `side` pixels, at its corners and centre. */
function contrastMap({ data, width, height }: RgbaImage, side: number) {
	const columns = Math.floor((width - 1) / side);
	const rows = Math.floor((height - 1) / side);
	const contrasts = new Uint8Array(columns * rows);
	const [right, below, centre] = [
		4 * side,
		4 * side * width,
		4 * (side >> 1) * (width + 1),
	];
	for (let row = 0; row < rows; row++)
		for (let column = 0; column < columns; column++) {
			const at = row * below + column * right + 1;
			const a = data[at];
			const b = data[at + right];
			const c = data[at + below];
			const d = data[at + below + right];
			const e = data[at + centre];
			contrasts[row * columns + column] =
				Math.max(a, b, c, d, e) - Math.min(a, b, c, d, e);
		}
	return { contrasts, columns };
}

function boundsOf(cells: Cells, side: number, angle: number): Strip {
	const axes = { centre: { x: 0, y: 0 }, length: 0, height: 0, angle };
	const [cos, sin] = [side * Math.cos(angle), side * Math.sin(angle)];
	let [left, right, top, bottom] = [Infinity, -Infinity, Infinity, -Infinity];
	for (let at = 0; at < cells.length; at += 2) {
		const along = cells[at] * cos + cells[at + 1] * sin;
		const down = cells[at + 1] * cos - cells[at] * sin;
		left = Math.min(left, along);
		right = Math.max(right, along);
		top = Math.min(top, down);
		bottom = Math.max(bottom, down);
	}
	return {
		centre: pointIn(axes, (left + right) / 2, (top + bottom) / 2),
		length: right - left + side / 2,
		height: bottom - top + side / 2,
		angle,
	};
}

/** A box around each piece of ink no larger than a few characters: the connected components of edges. */
export function inkMarks(
	image: RgbaImage,
	lines: Strip[],
	{ angle, height }: Pick<Strip, "angle" | "height">,
): Strip[] {
	const side = Math.max(MIN_CELL_SIDE, Math.round(height / CELLS_PER_HEIGHT));
	const { contrasts, columns } = contrastMap(image, side);
	const onLines = lines.flatMap((line) =>
		Array.from({ length: 30 }, (_, at) => {
			const { x, y } = pointIn(line, (at / 30 - 0.5) * line.length, 0);
			return (
				contrasts[Math.floor(y / side) * columns + Math.floor(x / side)] ?? 0
			);
		}),
	);
	const threshold = Math.max(8, EDGE_SHARE * quantile(onLines, 0.85));
	return connectedComponents(contrasts, columns, threshold, { minCells: 3 })
		.map((cells) => boundsOf(cells, side, angle))
		.filter(
			(mark) =>
				mark.length < MAX_MARK.length * height &&
				mark.height < MAX_MARK.height * height,
		);
}
