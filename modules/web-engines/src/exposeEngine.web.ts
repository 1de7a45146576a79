import { expose } from "comlink";
import type { Photo } from "./photo";
import { openPhoto } from "./photo.web";
import type { EngineWorker } from "./workerEngine.web";

/** The worker's side of `workerEngine`. Loading begins as soon as the worker starts. */
export function exposeEngine<Model, Finding>(
	loading: Promise<Model>,
	find: (model: Model, photo: Photo) => Finding[] | Promise<Finding[]>,
): void {
	const api: EngineWorker<Finding> = {
		async load() {
			await loading;
		},
		async find(image) {
			const model = await loading;
			const photo = await openPhoto(image);
			try {
				return await find(model, photo);
			} finally {
				photo.close();
			}
		},
	};
	expose(api);
}

/** The build puts every model file beside the workers. */
export function engineFileUrl(name: string): string {
	return new URL(name, self.location.href).href;
}
