import type { Size } from "@/domain/geometry";
import type { Strip } from "./strip";

export function findStrips(
	map: Float32Array,
	{ width }: Size,
	scale: number,
): Strip[] {
	const seen = new Uint8Array(map.length);
	const strips: Strip[] = [];
	for (let start = 0; start < map.length; start++) {
		if (seen[start] || map[start] < 0.3) continue;
		const cells = [start];
		seen[start] = 1;
		let score = 0,
			sx = 0,
			sy = 0,
			xx = 0,
			xy = 0,
			yy = 0;
		for (const at of cells) {
			const x = at % width,
				y = Math.floor(at / width);
			score += map[at];
			sx += x;
			sy += y;
			xx += x * x;
			xy += x * y;
			yy += y * y;
			for (const next of [at - 1, at + 1, at - width, at + width])
				if (map[next] >= 0.3 && !seen[next]) {
					seen[next] = 1;
					cells.push(next);
				}
		}
		const n = cells.length;
		if (n < 9 || score / n < 0.6) continue;
		const x = sx / n,
			y = sy / n;
		const a = xx / n - x * x,
			b = xy / n - x * y,
			c = yy / n - y * y;
		const spread = Math.hypot(a - c, 2 * b);
		const angle = spread > 0.6 * (a + c) ? Math.atan2(2 * b, a - c) / 2 : 0;
		const length = Math.sqrt(6 * (a + c + spread)),
			height = Math.sqrt(6 * (a + c - spread));
		const grow = (1.6 * length * height) / (length + height);
		strips.push({
			centre: { x: (x + 0.5) * scale, y: (y + 0.5) * scale },
			angle,
			length: (length + grow) * scale,
			height: (height + grow) * scale,
		});
	}
	return strips;
}
