import { Failure } from "@/domain/failure";
import {
	imageProblem,
	longSideLimit,
	type Picture,
	type SourceImage,
} from "@/domain/images";
import type { ScanKind } from "@/domain/scan";
import { pixels } from "./pixels";

/** The image that is recognized, shown, stored and shared. The caller releases it. */
export async function prepareImage(
	source: SourceImage,
	kind: ScanKind,
): Promise<Picture> {
	const problem = imageProblem(source);
	if (problem) throw new Failure(problem);
	const picture = await pixels.decode(source, longSideLimit(source, kind));
	if (!picture) throw new Failure("unreadableImage");
	return picture;
}
