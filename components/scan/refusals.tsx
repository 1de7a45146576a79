import { type ReactNode, type RefObject, useEffect } from "react";
import { Pressable, StyleSheet, type TextInput, View } from "react-native";
import { useStore } from "zustand";
import { t } from "@/config/i18n";
import type { RefusedField } from "@/domain/openScan";
import type { ScanStore } from "@/stores/draft";
import { notify } from "@/stores/feedback";
import { useScanStore } from "./editing";

/** While `refused`, the field blocks Save, Share and Copy, and takes the focus when one is tried. */
export function useRefusal(
	{ id, label }: RefusedField,
	refused: boolean,
	input: RefObject<TextInput | null>,
): void {
	const store = useScanStore();
	useEffect(() => {
		if (!refused) return;
		store.setState(({ refusedFields }) => ({
			refusedFields: [...refusedFields, { id, label }],
		}));
		const unsubscribe = store.subscribe(({ pointedTo }, before) => {
			if (pointedTo !== before.pointedTo && pointedTo?.id === id)
				input.current?.focus();
		});
		return () => {
			unsubscribe();
			store.setState(({ refusedFields }) => ({
				refusedFields: refusedFields.filter((other) => other.id !== id),
			}));
		};
	}, [store, id, label, refused, input]);
}

/** Leads the person to the first refused field. False if there is none. */
export function pointToRefusal(store: ScanStore): boolean {
	const field = store.getState().refusedFields.at(0);
	if (!field) return false;
	store.setState({ pointedTo: { ...field } });
	notify(t("result.refused", { field: field.label }));
	return true;
}

/** Wraps an action that a refused field disables, so that a tap on it leads to that field. */
export function BlockedByRefusal({
	store,
	grow = 1,
	children,
}: {
	store: ScanStore;
	grow?: number;
	children(blocked: boolean): ReactNode;
}) {
	const blocked = useStore(store, (open) => open.refusedFields.length > 0);
	return (
		<View style={{ flexGrow: grow }}>
			{children(blocked)}
			{blocked && (
				<Pressable
					accessible={false}
					tabIndex={-1}
					testID="blocked"
					style={StyleSheet.absoluteFill}
					onPress={() => pointToRefusal(store)}
				/>
			)}
		</View>
	);
}
