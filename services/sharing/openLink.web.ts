import type { OpenLink } from "./types";

// In a new tab, so that an unsaved draft stays.
export const openLink: OpenLink = async (link) =>
	window.open(link, "_blank", "noopener,noreferrer");
