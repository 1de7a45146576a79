import { Image } from "expo-image";
import { StyleSheet } from "react-native";

/** Fills its parent. Nothing is cached, so that no copy outlives a deleted scan. */
export function Photo({ uri, label = "" }: { uri: string; label?: string }) {
	return (
		<Image
			source={{ uri }}
			recyclingKey={uri}
			accessible={label !== ""}
			accessibilityLabel={label}
			contentFit="contain"
			cachePolicy="none"
			style={StyleSheet.absoluteFill}
		/>
	);
}

export const SmallPhoto = Photo;
