import { useEffect, useState } from "react";
import { createStore } from "zustand";
import { type OpenScan, openScan } from "@/domain/openScan";
import type { RecordProblem } from "@/domain/records";
import { bestEffort } from "@/services/bestEffort";
import { logError } from "@/services/logger";
import { imageFiles } from "@/services/saved/imageFiles";
import { loadScan } from "@/services/saved/repository";
import { saveParkedEdits } from "@/services/saved/upkeep";
import { releaseImages, type ScanStore } from "@/stores/draft";

type Loaded = ScanStore | RecordProblem | "missing" | "failed";

async function load(id: string): Promise<Loaded> {
	await bestEffort(saveParkedEdits);
	const scan = await loadScan(id);
	if (typeof scan === "string") return scan;
	const imageUri =
		scan.imagePath &&
		(await imageFiles.open(scan.imagePath).catch((error) => {
			logError("open a saved image", error);
			return null;
		}));
	return createStore<OpenScan>(() => openScan(scan, imageUri));
}

/** Undefined while it loads. */
export function useSavedScan(id: string): Loaded | undefined {
	const [loaded, setLoaded] = useState<Loaded>();
	useEffect(() => {
		const loading = load(id).catch((error): Loaded => {
			logError("open a saved scan", error);
			return "failed";
		});
		void loading.then(setLoaded);
		return () =>
			void loading.then(
				(store) => typeof store === "object" && releaseImages(store.getState()),
			);
	}, [id]);
	return loaded;
}
