import { useEffect, useRef, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { bestEffort } from "@/services/bestEffort";
import { shrunkBitmap } from "@/services/images/pixels.web";

/** Fills its parent. A canvas, since Chromium keeps the pixels of every image element that it ever showed. */
export function Photo({ uri, label = "" }: { uri: string; label?: string }) {
	const canvas = useRef<HTMLCanvasElement>(null);
	const [side, setSide] = useState(0);
	const { scale } = useWindowDimensions();
	const longSide = Math.ceil(side * scale);

	useEffect(() => {
		const context = canvas.current?.getContext("bitmaprenderer");
		if (!context || longSide === 0) return;
		let wanted = true;
		void bestEffort(async () => {
			const bitmap = await shrunkBitmap(uri, longSide);
			if (!wanted || !bitmap) return bitmap?.close();
			context.canvas.width = bitmap.width;
			context.canvas.height = bitmap.height;
			context.transferFromImageBitmap(bitmap);
		});
		return () => {
			wanted = false;
		};
	}, [uri, longSide]);

	useEffect(() => {
		const context = canvas.current?.getContext("bitmaprenderer");
		return () => context?.transferFromImageBitmap(null);
	}, []);

	return (
		<View
			{...(label && { role: "img", "aria-label": label })}
			style={StyleSheet.absoluteFill}
			onLayout={({ nativeEvent: { layout } }) =>
				// The largest so far, so that an opening keyboard does not redraw it.
				setSide((known) => Math.max(known, layout.width, layout.height))
			}
		>
			<canvas
				ref={canvas}
				style={{ width: "100%", height: "100%", objectFit: "contain" }}
			/>
		</View>
	);
}

/** For thumbnails, whose pixels are too few to matter. */
export function SmallPhoto({ uri }: { uri: string }) {
	return <img src={uri} alt="" draggable={false} width="100%" height="100%" />;
}
