import { StyleSheet } from "react-native";
import { COLUMN_WIDTH, palette, RADIUS, space } from "@/constants/theme";

export const layout = StyleSheet.create({
	fill: { flex: 1 },
	ground: { flex: 1, backgroundColor: palette.ground },
	column: { width: "100%", maxWidth: COLUMN_WIDTH, alignSelf: "center" },
	row: { flexDirection: "row", alignItems: "center", gap: space.s },
	wrap: {
		flexDirection: "row",
		alignItems: "center",
		flexWrap: "wrap",
		gap: space.s,
	},
	stack: { gap: space.s },
	card: {
		backgroundColor: palette.surface,
		borderRadius: RADIUS,
		padding: space.m,
		gap: space.s,
	},
	hairline: { borderBottomWidth: 1, borderBottomColor: palette.hairline },
	centre: { alignItems: "center", justifyContent: "center" },
	untouchable: { pointerEvents: "none" },
});
