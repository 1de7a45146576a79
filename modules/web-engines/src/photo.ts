import type { Point, Size } from "@/domain/geometry";

/** RGBA, row by row. */
export type RgbaImage = Size & { data: Uint8ClampedArray };

/** A rectangle of a photo, which may be turned and may pass the edge. */
export type Region = Size & {
	centre: Point;
	/** Radians clockwise. */
	angle?: number;
	mirrored?: boolean;
};

export type Photo = Size & {
	/** The region, set upright and stretched to `size`. `ground` fills what lies outside the photo. */
	view(region: Region, size: Size, ground?: string): RgbaImage;
};

export function square(side: number): Size {
	return { width: side, height: side };
}

export function wholeOf({ width, height }: Size): Region {
	return { centre: { x: width / 2, y: height / 2 }, width, height };
}

/** Where a point of a view lies in the photo. */
export function pointInPhoto(point: Point, view: Size, region: Region): Point {
	const { centre, width, height, angle = 0, mirrored } = region;
	const across = (point.x / view.width - 0.5) * (mirrored ? -width : width);
	const down = (point.y / view.height - 0.5) * height;
	return {
		x: centre.x + across * Math.cos(angle) - down * Math.sin(angle),
		y: centre.y + across * Math.sin(angle) + down * Math.cos(angle),
	};
}
