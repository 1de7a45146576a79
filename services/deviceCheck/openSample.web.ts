import { Asset } from "expo-asset";
import { addressOf } from "../images/temporaryImages.web";

export async function openSample(asset: number): Promise<string> {
	const response = await fetch(Asset.fromModule(asset).uri);
	return addressOf(await response.blob());
}
