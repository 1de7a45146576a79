import { StackActions, useNavigation } from "@react-navigation/native";
import { useEffect, useRef, useState } from "react";
import { t } from "@/config/i18n";
import { reasonOf } from "@/domain/failure";
import { type ImageView, type Picture, WHOLE_IMAGE } from "@/domain/images";
import { KIND_RULES } from "@/domain/kinds";
import {
	hasEdits,
	type OpenScan,
	replaceResult,
	withImage,
} from "@/domain/openScan";
import { isWhole, turnedClockwise } from "@/domain/photo/crop";
import type { Results, Scan, ScanKind } from "@/domain/scan";
import { describeLosses } from "@/i18n/losses";
import { failureMessage, storageCause } from "@/i18n/messages";
import { prepareImage } from "@/services/images/prepareImage";
import { temporaryImages } from "@/services/images/temporaryImages";
import { logError } from "@/services/logger";
import { Recognizer } from "@/services/recognition/recognizer";
import { requestCrop } from "@/stores/crop";
import { releaseImages, type ScanStore } from "@/stores/draft";
import { ask, notify } from "@/stores/feedback";
import { useOnce } from "./useOnce";

type Action = "rescan" | "rotate" | "crop";

export type Rescanner = { busy: boolean; start(action: Action): void };

/** Stores a saved scan's replacement. False if it was not stored, and the person has been told why. */
type Persist = (scan: Scan, newImageUri?: string) => Promise<boolean>;

/** The scan after a new reading, or undefined if an empty reading leaves it as it is. */
function withReading<Kind extends ScanKind>(
	open: OpenScan<Kind>,
	fresh: Results[Kind],
	action: Action,
): OpenScan<Kind> | undefined {
	const { isEmpty, revert, afterRescan } = KIND_RULES[open.scan.kind];
	// A photo with no print either way still turns.
	const applies =
		!isEmpty(fresh) ||
		(action === "rotate" && isEmpty(revert(open.scan.result)));
	return applies
		? replaceResult(open, afterRescan(open.scan.result, fresh))
		: undefined;
}

async function confirm(
	action: Action,
	open: OpenScan,
	{ scan }: OpenScan,
): Promise<boolean> {
	const cutsForGood = action === "crop" && !open.original;
	const keepsText =
		scan.shareText === open.scan.shareText && open.refusedFields.length === 0;
	if (action !== "rescan" && !cutsForGood && (keepsText || !hasEdits(open)))
		return true;
	const losses = describeLosses(open, scan.result);
	if (cutsForGood) losses.push(t("losses.cutOff"));
	if (!scan.shareText) losses.push(t("rescan.allHidden"));
	const body = losses.join(" ");
	return action === "rotate"
		? ask({
				title: t("rescan.rotateTitle"),
				body,
				yes: t("rescan.rotate"),
				destructive: true,
			})
		: ask({
				title: t("rescan.title"),
				body,
				quote: scan.shareText || undefined,
				yes: t("rescan.replace"),
				no: t("rescan.keep"),
			});
}

/** Rescan, Rotate and Crop. A saved scan is stored before the screen changes, so a failure changes nothing. */
export function useRescan(store: ScanStore, persist?: Persist): Rescanner {
	const navigation = useNavigation();
	const [busy, setBusy] = useState(false);
	const running = useRef<AbortController>(undefined);
	useEffect(() => () => running.current?.abort(), []);

	async function apply(next: OpenScan, notice: string): Promise<void> {
		const old = store.getState();
		const newImageUri =
			next.imageUri === old.imageUri ? undefined : (next.imageUri ?? undefined);
		try {
			if (persist && !(await persist(next.scan, newImageUri))) return;
		} catch (error) {
			logError("store a new reading", error);
			return notify(t("result.notSaved", { cause: storageCause(error) }));
		}
		store.setState(next);
		releaseImages(old, next);
		notify(notice);
	}

	async function run(
		action: Action,
		signal: AbortSignal,
		made: Picture[],
	): Promise<void> {
		const { scan, imageUri, original } = store.getState();
		if (!imageUri) return;
		const shown = {
			uri: imageUri,
			width: scan.imageWidth,
			height: scan.imageHeight,
		};
		const photo = original?.photo ?? shown;
		const draw = async (view: ImageView) => {
			const image = await prepareImage(photo, scan.kind, view);
			made.push(image);
			return image;
		};

		let view = original?.view ?? WHOLE_IMAGE;
		if (action === "rotate") view = turnedClockwise(view);
		if (action === "crop") {
			const whole = isWhole(view.area)
				? shown
				: await draw({ ...view, area: WHOLE_IMAGE.area });
			if (signal.aborted) return;
			const chosen = requestCrop(whole, view.area);
			navigation.dispatch(StackActions.push("Crop"));
			const area = await chosen;
			if (!area) return;
			view = { ...view, area };
		}
		const image = action === "rescan" ? shown : await draw(view);
		const fresh = await Recognizer.run(scan.kind, image.uri, { signal });
		if (signal.aborted) return;
		setBusy(false);

		// Read only now, since the person may have typed meanwhile.
		const open = store.getState();
		const next = withReading(open, fresh, action);
		if (!next) return notify(t("rescan.nothing"));
		if (
			(next !== open && !(await confirm(action, open, next))) ||
			signal.aborted
		)
			return;
		await apply(
			{ ...withImage(next, image), original: original && { photo, view } },
			t(action === "rotate" ? "rescan.rotated" : "rescan.replaced"),
		);
	}

	const start = useOnce(async (action: Action) => {
		running.current = new AbortController();
		const { signal } = running.current;
		const made: Picture[] = [];
		setBusy(true);
		try {
			await run(action, signal, made);
		} catch (error) {
			if (signal.aborted) return;
			logError("read again", error);
			notify(failureMessage(reasonOf(error, "scanFailed")));
		} finally {
			setBusy(false);
			for (const { uri } of made)
				if (uri !== store.getState().imageUri) temporaryImages.release(uri);
		}
	});

	return { busy, start };
}
