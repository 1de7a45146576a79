import type { Ref } from "react";
import type { Size } from "@/domain/geometry";
import type { Picture } from "@/domain/images";

export type CameraAccess = "granted" | "denied" | "absent";

export type CameraPermission = {
	/** Shows the system's question only if `ask` is set. */
	check(ask: boolean): Promise<CameraAccess>;
	hasSecondCamera(): Promise<boolean>;
	/** Calls back when the permission may have been changed outside the app. */
	watch(listener: () => void): () => void;
	/** Null where an app can't open the settings. */
	openSettings: (() => Promise<void>) | null;
};

export type Facing = "back" | "front";

export type CameraAbilities = {
	hasLight: boolean;
	mirrored: boolean;
};

export type Shutter = {
	/** An upright, unmirrored temporary JPEG of just what the preview shows. */
	capture(): Promise<Picture>;
};

export type ViewfinderProps = {
	ref: Ref<Shutter>;
	/** "live" takes small, silent frames, and its light is a torch and not a flash. */
	purpose: "photo" | "live";
	/** The size of the view that the preview fills. */
	size: Size;
	facing: Facing;
	light: boolean;
	onReady(abilities: CameraAbilities): void;
	onFailure(cause: unknown): void;
};
