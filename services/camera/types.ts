import type { Ref } from "react";
import type { Picture } from "@/domain/images";

export type CameraAccess = "granted" | "denied" | "absent";

export type CameraPermission = {
	/** Shows the system's question only if `ask` is set. */
	check(ask: boolean): Promise<CameraAccess>;
	/** Calls back when the permission may have been changed outside the app. */
	watch(listener: () => void): () => void;
	/** Null where an app can't open the settings. */
	openSettings: (() => Promise<void>) | null;
};

export type Facing = "back" | "front";

export type CameraAbilities = {
	hasLight: boolean;
	canSwitch: boolean;
	mirrored: boolean;
	/** Whether frames turn with the device even when the preview does not. */
	framesTurn: boolean;
};

export type Shutter = {
	/** An upright, unmirrored temporary JPEG. */
	capture(): Promise<Picture>;
};

export type ViewfinderProps = {
	ref: Ref<Shutter>;
	/** "live" takes small, silent frames, and its light is a torch and not a flash. */
	purpose: "photo" | "live";
	facing: Facing;
	light: boolean;
	onReady(abilities: CameraAbilities): void;
	onFailure(): void;
};
