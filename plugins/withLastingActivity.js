const { AndroidConfig, withAndroidManifest } = require("expo/config-plugins");

// Android restarts the activity for any setting that is not listed. That would drop
// an unsaved draft, and leave Expo's photo picker unable to open until the app is killed.
const SETTINGS = [
	"colorMode",
	"density",
	"fontScale",
	"fontWeightAdjustment",
	"layoutDirection",
	"locale",
	"navigation",
];

/** @type {import("expo/config-plugins").ConfigPlugin} */
module.exports = (config) =>
	withAndroidManifest(config, (mod) => {
		const activity = AndroidConfig.Manifest.getMainActivityOrThrow(
			mod.modResults,
		).$;
		const listed = activity["android:configChanges"]?.split("|") ?? [];
		activity["android:configChanges"] = [
			...new Set([...listed, ...SETTINGS]),
		].join("|");
		return mod;
	});
