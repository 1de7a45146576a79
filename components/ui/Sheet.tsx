import { View } from "react-native";
import { layout } from "./layout";
import { PanelBody, type PanelProps } from "./Panel";

/** A bottom panel that is a modal screen of its own. */
export function Sheet(props: PanelProps) {
	return (
		<View role="dialog" aria-modal aria-label={props.title} style={layout.fill}>
			<PanelBody {...props} />
		</View>
	);
}
