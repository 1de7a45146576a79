import { Failure } from "@/domain/failure";
import {
	type ImageView,
	imageProblem,
	type Picture,
	type SourceImage,
	WHOLE_IMAGE,
} from "@/domain/images";
import type { ScanKind } from "@/domain/scan";
import { pixels } from "./pixels";

/**
 * The image that is recognized, shown, stored and shared, from a picked, captured or stored one.
 * The caller releases it. The source is left as it is.
 */
export async function prepareImage(
	source: SourceImage | Picture,
	kind: ScanKind,
	view: ImageView = WHOLE_IMAGE,
): Promise<Picture> {
	const problem = imageProblem({ bytes: 0, ...source });
	if (problem) throw new Failure(problem);
	return pixels.decode(source, kind, view);
}
