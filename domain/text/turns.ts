import type { TextLine } from "../findings";
import type { Size, Turn } from "../geometry";

export async function readBestWayUp(
	_image: Size,
	readTurned: (turn: Turn) => Promise<TextLine[]>,
): Promise<TextLine[]> {
	return readTurned(0);
}
