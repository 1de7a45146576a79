import { openURL } from "expo-linking";
import type { OpenLink } from "./types";

// `canOpenURL` is not asked first: Android denies it for apps that would open the link.
export const openLink: OpenLink = (link) => openURL(link);
