import {
	DarkTheme,
	NavigationContainer,
	useNavigationContainerRef,
} from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useEffect, useState } from "react";
import { OVER_LIST_OPTIONS } from "@/components/saved/coveredList";
import { dismissTopDialog } from "@/components/ui/Panel";
import { t } from "@/config/i18n";
import { palette } from "@/constants/theme";
import { bestEffort } from "@/services/bestEffort";
import { saveParkedEdits, sweepFiles } from "@/services/saved/upkeep";
import { system } from "@/services/system/system";
import { loadSettings } from "@/stores/settings";
import { Capture } from "./Capture";
import { CrashGuard } from "./CrashGuard";
import { Crop } from "./Crop";
import { EnlargedPhoto } from "./EnlargedPhoto";
import { Home } from "./Home";
import { LiveRead } from "./LiveRead";
import { Processing } from "./Processing";
import { Result } from "./Result";
import type { Routes } from "./routes";
import { SavedDetail } from "./SavedDetail";
import { SavedList } from "./SavedList";
import { Settings } from "./Settings";
import { SourcePicker } from "./SourcePicker";

const Stack = createNativeStackNavigator<Routes>();
const THEME = {
	...DarkTheme,
	colors: { ...DarkTheme.colors, background: palette.ground },
};

export function ScreenStack() {
	const navigation = useNavigationContainerRef<Routes>();
	const [awayFromHome, setAwayFromHome] = useState(false);

	useEffect(() => {
		if (!awayFromHome) return;
		return system.catchBack(() => {
			if (!dismissTopDialog()) navigation.goBack();
		});
	}, [awayFromHome, navigation]);

	async function launch(): Promise<void> {
		void bestEffort(loadSettings);
		void bestEffort(system.keepOffline);
		await bestEffort(saveParkedEdits);
		await bestEffort(sweepFiles);
	}

	return (
		<NavigationContainer
			ref={navigation}
			theme={THEME}
			documentTitle={{ formatter: () => t("appName") }}
			onReady={launch}
			onStateChange={(state) => setAwayFromHome(Boolean(state?.index))}
		>
			<Stack.Navigator
				// A swipe back from anywhere would take the drags meant for the confidence slider.
				screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}
				screenLayout={({ navigation, children }) => (
					<CrashGuard onHome={() => navigation.popTo("Home")}>
						{children}
					</CrashGuard>
				)}
			>
				<Stack.Screen name="Home" component={Home} />
				<Stack.Screen
					name="SourcePicker"
					component={SourcePicker}
					options={{ presentation: "transparentModal", animation: "fade" }}
				/>
				<Stack.Screen name="Capture" component={Capture} />
				<Stack.Screen name="LiveRead" component={LiveRead} />
				<Stack.Screen name="Processing" component={Processing} />
				<Stack.Screen
					name="Result"
					component={Result}
					options={{ animation: "fade" }}
				/>
				<Stack.Group
					screenOptions={{ animation: "fade", gestureEnabled: false }}
				>
					<Stack.Screen name="EnlargedPhoto" component={EnlargedPhoto} />
					<Stack.Screen name="Crop" component={Crop} />
				</Stack.Group>
				<Stack.Screen name="SavedList" component={SavedList} />
				<Stack.Screen
					name="SavedDetail"
					component={SavedDetail}
					options={OVER_LIST_OPTIONS}
				/>
				<Stack.Screen name="Settings" component={Settings} />
				<Stack.Screen
					name="Licences"
					getComponent={() =>
						(require("./Licences") as typeof import("./Licences")).Licences
					}
				/>
				<Stack.Screen
					name="LicenceText"
					getComponent={() =>
						(require("./LicenceText") as typeof import("./LicenceText"))
							.LicenceText
					}
				/>
				{__DEV__ && (
					<Stack.Screen
						name="DeviceCheck"
						getComponent={() =>
							(require("./DeviceCheck") as typeof import("./DeviceCheck"))
								.DeviceCheck
						}
					/>
				)}
			</Stack.Navigator>
		</NavigationContainer>
	);
}
