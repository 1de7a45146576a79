import { reasonOf } from "@/domain/failure";
import type { SourceImage } from "@/domain/images";
import { SCAN_KINDS, type ScanKind } from "@/domain/scan";
import { bestEffort } from "../bestEffort";
import { preferences } from "../preferences";
import { gallery } from "./gallery";

const PICKING_FOR = "pickingFor";

// The picker throws on a file that it can't decode; Processing reports an image of no size as such.
const UNREADABLE: SourceImage = { uri: "", width: 0, height: 0, bytes: 0 };

/** Throws only when there is no room for the picker's copy of the photo. */
export async function pickImage(kind: ScanKind): Promise<SourceImage | null> {
	// Android may stop the app while the picker is open.
	void bestEffort(() => preferences().set(PICKING_FOR, kind));
	try {
		return await gallery.pick();
	} catch (error) {
		if (reasonOf(error, "unreadableImage") === "storageFull") throw error;
		return UNREADABLE;
	} finally {
		void bestEffort(() => preferences().remove(PICKING_FOR));
	}
}

export async function resumePick(): Promise<{
	kind: ScanKind;
	image: SourceImage;
} | null> {
	const stored = preferences().getString(PICKING_FOR);
	const kind = SCAN_KINDS.find((each) => each === stored);
	if (!kind) return null;
	preferences().remove(PICKING_FOR);
	const image = await gallery.interruptedPick().catch(() => UNREADABLE);
	return image && { kind, image };
}
