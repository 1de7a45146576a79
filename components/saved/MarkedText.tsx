import type { ReactNode } from "react";
import { StyleSheet, Text } from "react-native";
import { accents } from "@/constants/theme";
import { matchesIn, type Term } from "@/domain/search";

/** The content of a text element, with the search's matches marked. */
export function MarkedText({ text, terms }: { text: string; terms: Term[] }) {
	const pieces: ReactNode[] = [];
	let at = 0;
	for (const [start, end] of matchesIn(text, terms)) {
		pieces.push(
			text.slice(at, start),
			<Text key={pieces.length} testID="match" style={styles.match}>
				{text.slice(start, end)}
			</Text>,
		);
		at = end;
	}
	return [...pieces, text.slice(at)];
}

const styles = StyleSheet.create({
	match: {
		color: accents.face,
		backgroundColor: `${accents.face}33`,
		borderRadius: 3,
	},
});
