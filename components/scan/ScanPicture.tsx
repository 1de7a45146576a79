import { useRef } from "react";
import {
	type GestureResponderEvent,
	Pressable,
	ScrollView,
	StyleSheet,
	useWindowDimensions,
	View,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { t } from "@/config/i18n";
import { accents, COLUMN_WIDTH, palette, space } from "@/constants/theme";
import type { Box } from "@/domain/geometry";
import { isStrip } from "@/domain/images";
import type { Scan, ScanKind } from "@/domain/scan";
import { useSideways } from "@/hooks/useSideways";
import { copyText } from "@/stores/sharing";
import { AppText } from "../ui/AppText";
import { BoxOverlay } from "./BoxOverlay";
import { KIND_VIEWS } from "./kindViews";
import { Photo } from "./Photo";

export const SIDE_PICTURE_WIDTH = 200;
const FINGER_REACH = 16;
/** Android draws the overlay as one bitmap, and crashes on a very long one. */
const STRIP = { width: 240, height: 4000 };

export function ScanPicture<Kind extends ScanKind>({
	scan,
	uri,
}: {
	scan: Scan<Kind>;
	uri: string;
}) {
	const window = useWindowDimensions();
	const { left, right } = useSafeAreaInsets();
	const picture = useRef<View>(null);
	const { boxes, numbered, textAt } = KIND_VIEWS[scan.kind];
	const image = { width: scan.imageWidth, height: scan.imageHeight };
	const room = useSideways()
		? { width: SIDE_PICTURE_WIDTH, height: window.height * 0.5 }
		: {
				width:
					Math.min(window.width - left - right, COLUMN_WIDTH) - 2 * space.l,
				height: Math.max(140, window.height * 0.28),
			};
	// A long screenshot scrolls, where fitting it whole would leave a sliver.
	const scrolls = isStrip(image) && image.height > image.width;
	const scale = scrolls
		? Math.min(
				Math.min(room.width, STRIP.width) / image.width,
				STRIP.height / image.height,
			)
		: Math.min(room.width / image.width, room.height / image.height);
	const size = { width: image.width * scale, height: image.height * scale };
	const marks = boxes(scan.result).map(
		(box) => box.map((pixels) => pixels * scale) as Box,
	);

	function copyTapped({
		nativeEvent: { pageX, pageY },
	}: GestureResponderEvent): void {
		picture.current?.measure((_x, _y, _width, _height, fromLeft, fromTop) => {
			const text = textAt?.(
				scan.result,
				{ x: (pageX - fromLeft) / scale, y: (pageY - fromTop) / scale },
				FINGER_REACH / scale,
			);
			if (text) void copyText(text, t("text.blockCopied"));
		});
	}

	return (
		<View style={styles.frame}>
			<ScrollView
				nestedScrollEnabled
				scrollEnabled={scrolls}
				tabIndex={scrolls ? 0 : undefined}
				style={{ maxHeight: room.height }}
				contentContainerStyle={styles.centred}
			>
				<Pressable
					ref={picture}
					accessible={false}
					tabIndex={-1}
					onPress={textAt && copyTapped}
					style={size}
				>
					<Photo uri={uri} label={t("result.image")} />
					<BoxOverlay
						boxes={marks}
						size={size}
						color={accents[scan.kind]}
						numbered={numbered}
					/>
				</Pressable>
			</ScrollView>
			{textAt && marks.length > 0 && (
				<AppText size="small" tone="muted" centred style={styles.hint}>
					{t("text.tapHint")}
				</AppText>
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	frame: {
		borderRadius: space.m,
		overflow: "hidden",
		backgroundColor: palette.pressed,
	},
	centred: { alignItems: "center" },
	hint: { padding: 4 },
});
