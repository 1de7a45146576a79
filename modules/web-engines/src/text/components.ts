/** The x and y of each of a region's cells in turn. */
export type Cells = Float32Array;

/** The regions of cells that reach `threshold`, and `minMean` on average. It clears `unvisited`. */
export function connectedComponents(
	unvisited: Uint8Array,
	width: number,
	threshold: number,
	{ minMean = 0, minCells = 1 } = {},
): Cells[] {
	const queue = new Int32Array(unvisited.length);
	const components: Cells[] = [];
	let count = 0;
	let total = 0;
	const visit = (at: number) => {
		if (at < 0 || at >= unvisited.length || unvisited[at] < threshold) return;
		total += unvisited[at];
		unvisited[at] = 0;
		queue[count++] = at;
	};
	for (let start = 0; start < unvisited.length; start++) {
		if (unvisited[start] < threshold) continue;
		count = 0;
		total = 0;
		visit(start);
		for (let next = 0; next < count; next++) {
			const at = queue[next];
			if (at % width > 0) visit(at - 1);
			if (at % width < width - 1) visit(at + 1);
			visit(at - width);
			visit(at + width);
		}
		if (count < minCells || total < minMean * count) continue;
		const cells = new Float32Array(2 * count);
		for (let next = 0; next < count; next++) {
			cells[2 * next] = (queue[next] % width) + 0.5;
			cells[2 * next + 1] = Math.floor(queue[next] / width) + 0.5;
		}
		components.push(cells);
	}
	return components;
}
