/** RGBA rows go in from the top, one at a time, so that a phone can pause between them. */
export type GroundEstimator = {
	addRow(rgba: ArrayLike<number>): void;
	/** The grey level to put behind the image so that its ink shows, or null if it is opaque. */
	ground(): number | null;
};

/** Few enough that an opaque photo costs next to nothing. */
export const OPACITY_SAMPLE_PIXELS = 64 * 64;
/** Small print still has corners in a copy of this many pixels. */
export const GROUND_SAMPLE_PIXELS = 512 * 512;

/** In order of preference. Grey shows dark and light ink at once. */
const GROUNDS = [255, 0, 128];
const OPAQUE_COVERAGE = 0.999;
const CELL = 4;
/** Covered pixels this far above, left or right make a pixel part of a fill or a rule. */
const STROKE_REACH = 10;
/** Above zero, since the letters of a logo are as thick as fills. */
const FILL_WEIGHT = 0.05;
/** Decides only where there are no corners at all. */
const AREA_WEIGHT = 1e-9;
/** The steps of a slanted or curved edge reach this ratio of eigenvalues. */
const EDGE_RATIO = 0.2;

/** Sums over a square of pixels: the structure tensor of their alpha, and their ink. */
const emptyCell = () => ({ xx: 0, xy: 0, yy: 0, alpha: 0, thin: 0, luma: 0 });

/** The Shi-Tomasi corner response: high on letters, zero along gridlines and the edges of fills. */
function inkWeight({ xx, xy, yy, alpha, thin }: ReturnType<typeof emptyCell>) {
	const mean = (xx + yy) / 2;
	const spread = Math.hypot((xx - yy) / 2, xy);
	const corner = Math.max(0, mean - spread - EDGE_RATIO * (mean + spread));
	// The fourth root keeps small print, which shrinking makes faint, from being outweighed.
	return corner ** 0.25 * (FILL_WEIGHT + thin / alpha) + AREA_WEIGHT * alpha;
}

/** How much ink a ground hides, given the ink's weight at each grey level. */
function hiddenInk(ink: Float64Array, ground: number): number {
	return ink.reduce(
		(sum, weight, grey) =>
			sum + weight * (1 - Math.abs(grey - ground) / 255) ** 4,
		0,
	);
}

/** Only ink that borders transparency counts: print on an opaque fill shows on any ground. */
export function groundEstimator(width: number): GroundEstimator {
	const emptyCells = () =>
		Array.from({ length: Math.ceil(width / CELL) }, emptyCell);
	const ink = new Float64Array(256);
	let cells = emptyCells();
	const recentRows: Uint8Array[] = [];
	let rows = 0;
	let coverage = 0;

	function closeCells(): void {
		for (const cell of cells)
			if (cell.alpha > 0)
				ink[Math.round(cell.luma / cell.alpha)] += inkWeight(cell);
		cells = emptyCells();
	}

	return {
		addRow(rgba) {
			const alphas = new Uint8Array(width);
			for (let x = 0; x < width; x++) alphas[x] = rgba[4 * x + 3];
			const above = recentRows[0] ?? alphas;
			const farAbove = recentRows[STROKE_REACH - 1] ?? [];
			for (let x = 0, left = 0; x < width; left = x++) {
				const alpha = alphas[x];
				// Roberts cross gradients.
				const falling = alpha - above[left];
				const rising = above[x] - alphas[left];
				if (!alpha && !falling && !rising) continue;
				const cell = cells[Math.floor(x / CELL)];
				const beside = Math.max(
					farAbove[x] ?? 0,
					alphas[x - STROKE_REACH] ?? 0,
					alphas[x + STROKE_REACH] ?? 0,
				);
				const at = 4 * x;
				cell.xx += falling * falling;
				cell.xy += falling * rising;
				cell.yy += rising * rising;
				cell.alpha += alpha;
				cell.thin += Math.max(0, alpha - beside);
				cell.luma +=
					alpha *
					(0.299 * rgba[at] + 0.587 * rgba[at + 1] + 0.114 * rgba[at + 2]);
				coverage += alpha;
			}
			recentRows.unshift(alphas);
			recentRows.splice(STROKE_REACH);
			if (++rows % CELL === 0) closeCells();
		},
		ground() {
			if (coverage > OPAQUE_COVERAGE * 255 * width * rows) return null;
			closeCells();
			return GROUNDS.reduce((best, ground) =>
				hiddenInk(ink, ground) < hiddenInk(ink, best) ? ground : best,
			);
		},
	};
}
