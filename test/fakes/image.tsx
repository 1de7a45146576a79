import { View } from "react-native";
import { shrunkTo } from "@/domain/images";
import { decode, nativeObject } from "./manipulator";

export function Image(props) {
	return <View {...props} />;
}

Image.loadAsync = jest.fn(async (uri, { maxWidth }) => {
	const bitmap = decode(uri);
	return nativeObject({ ...bitmap, ...shrunkTo(bitmap, maxWidth) });
});
Image.clearDiskCache = jest.fn(async () => true);
Image.clearMemoryCache = jest.fn(async () => true);
