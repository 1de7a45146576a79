import { Asset } from "expo-asset";

/** A bundled image as a local file. A development build gets it from Metro. */
export async function openSample(asset: number): Promise<string> {
	const { localUri, uri } = await Asset.fromModule(asset).downloadAsync();
	return localUri ?? uri;
}
