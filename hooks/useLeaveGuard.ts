import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useEffect, useRef } from "react";
import { system } from "@/services/system/system";

/**
 * While `guarded`, every way out of the screen waits for `mayLeave`. While `losesWork`, closing the
 * tab asks too. The returned function lifts the guard for good.
 */
export function useLeaveGuard(
	{ guarded, losesWork = guarded }: { guarded: boolean; losesWork?: boolean },
	mayLeave: () => Promise<boolean>,
): () => void {
	const navigation = useNavigation();
	const lifted = useRef(false);
	usePreventRemove(guarded, async ({ data }) => {
		if (lifted.current || (await mayLeave())) navigation.dispatch(data.action);
	});
	useEffect(
		() => (losesWork ? system.warnBeforeClosing() : undefined),
		[losesWork],
	);
	return () => {
		lifted.current = true;
	};
}
