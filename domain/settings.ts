import { z } from "zod";

const DEFAULTS = { keepImage: true, shareIncludesImage: false };

/** A missing or damaged value gives its default. */
export const settingsSchema = z
	.object({
		keepImage: z.boolean().catch(DEFAULTS.keepImage),
		shareIncludesImage: z.boolean().catch(DEFAULTS.shareIncludesImage),
		/** When every scan was last exported. */
		lastExportAt: z.iso.datetime().optional().catch(undefined),
	})
	.catch(DEFAULTS);

export type Settings = z.infer<typeof settingsSchema>;
