import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useEffect, useRef } from "react";
import { system } from "@/services/system/system";

/** While `guarded`, every way out waits for `mayLeave`. The returned function lifts the guard for good. */
export function useLeaveGuard(
	guarded: boolean,
	mayLeave: () => Promise<boolean>,
): () => void {
	const navigation = useNavigation();
	const lifted = useRef(false);
	usePreventRemove(guarded, async ({ data }) => {
		if (lifted.current || (await mayLeave())) navigation.dispatch(data.action);
	});
	useEffect(
		() => (guarded ? system.warnBeforeClosing() : undefined),
		[guarded],
	);
	return () => {
		lifted.current = true;
	};
}
