import { Paths, putFile } from "./fileSystem";

export const UIImagePickerPreferredAssetRepresentationMode = {
	Compatible: "compatible",
};
export const launchImageLibraryAsync = jest.fn();
export const requestMediaLibraryPermissionsAsync = jest.fn();

let picked = 0;

/** A photo as the picker leaves it in the cache. */
export function pickedPhoto(
	width = 800,
	height = 600,
	colour = [200, 200, 200, 255],
) {
	const uri = `${Paths.cache}/ImagePicker/${++picked}.jpg`;
	putFile(uri, { width, height, colour });
	return { uri, width, height, bytes: 1000 };
}

export function pickerResult({ bytes, ...photo } = pickedPhoto()) {
	return { canceled: false, assets: [{ ...photo, fileSize: bytes }] };
}

export function resetPicker(): void {
	launchImageLibraryAsync
		.mockReset()
		.mockImplementation(async () => pickerResult());
	requestMediaLibraryPermissionsAsync
		.mockReset()
		.mockResolvedValue({ granted: true });
}
