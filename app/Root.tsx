import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";
import { useFonts } from "expo-font";
import { hideAsync, preventAutoHideAsync } from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useEffect } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { FeedbackLayer } from "@/components/ui/FeedbackLayer";
import { layout } from "@/components/ui/layout";
import { EDITOR_FONT_FILES } from "@/constants/editorFont";
import { ScreenStack } from "./ScreenStack";

void preventAutoHideAsync();

export function Root() {
	const [fontsLoaded, fontError] = useFonts({
		Inter_400Regular,
		Inter_700Bold,
		...EDITOR_FONT_FILES,
	});
	const ready = fontsLoaded || fontError !== null;
	useEffect(() => {
		if (ready) void hideAsync();
	}, [ready]);
	if (!ready) return null;
	return (
		<GestureHandlerRootView style={layout.ground}>
			<SafeAreaProvider>
				<KeyboardProvider>
					<StatusBar style="light" />
					<ScreenStack />
					<FeedbackLayer />
				</KeyboardProvider>
			</SafeAreaProvider>
		</GestureHandlerRootView>
	);
}
