import { expose } from "comlink";
import type { Photo } from "./photo";
import { openPhoto } from "./photo.web";
import type { Finder } from "./workerEngine.web";

/** The worker's side of `workerEngine`. Loading begins as soon as the worker starts. */
export function exposeFinder<Model, Finding>(
	loading: Promise<Model>,
	search: (model: Model, photo: Photo) => Finding[] | Promise<Finding[]>,
): void {
	const finder: Finder<Finding> = {
		async load() {
			await loading;
		},
		async find(image) {
			const model = await loading;
			const photo = await openPhoto(image);
			try {
				return await search(model, photo);
			} finally {
				photo.close();
			}
		},
	};
	expose(finder);
}

/** The build puts every model file beside the workers. */
export function engineFileUrl(name: string): string {
	return new URL(name, self.location.href).href;
}
