import { type Box, clamp, type Point, type Size, type Turn } from "../geometry";

import type { ImageView } from "../images";

export type Edge = "left" | "top" | "right" | "bottom";

export function isWhole([, , width, height]: Box): boolean {
	return width === 1 && height === 1;
}

export function turnedClockwise({
	turn,
	area: [left, top, width, height],
}: ImageView): ImageView {
	return {
		turn: ((turn + 90) % 360) as Turn,
		area: [Math.max(0, 1 - top - height), left, height, width],
	};
}

/** Drags these edges, or with none the whole area. It stays inside the photo and no smaller than `smallest`. */
export function dragArea(
	area: Box,
	edges: Edge[],
	by: Point,
	smallest: Size,
): Box {
	const dragAxis = (
		start: number,
		length: number,
		step: number,
		least: number,
		[near, far]: Edge[],
	) => {
		if (edges.length === 0) return [clamp(start + step, 0, 1 - length), length];
		const shortest = Math.min(least, length);
		const end = start + length;
		const from = edges.includes(near)
			? clamp(start + step, 0, end - shortest)
			: start;
		const to = edges.includes(far)
			? clamp(end + step, start + shortest, 1)
			: end;
		return [from, to - from];
	};
	const [left, width] = dragAxis(area[0], area[2], by.x, smallest.width, [
		"left",
		"right",
	]);
	const [top, height] = dragAxis(area[1], area[3], by.y, smallest.height, [
		"top",
		"bottom",
	]);
	return [left, top, width, height];
}
