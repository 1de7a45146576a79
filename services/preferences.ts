import { createMMKV, type MMKV } from "react-native-mmkv";

let opened: MMKV | undefined;

/** Small values that must be read or written at once. In a browser, MMKV is localStorage. */
export function preferences(): MMKV {
	opened ??= createMMKV({
		id: "preferences",
		recoveryStrategy: "recover-on-error",
	});
	return opened;
}
