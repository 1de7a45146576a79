const { withAndroidFile } = require("./withAndroidFile");

// ML Kit's usage metrics have no switch, so release builds lose the network.
// Development builds keep it, to reach Metro.
const RELEASE_MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android" xmlns:tools="http://schemas.android.com/tools">
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove"/>
  <uses-permission android:name="android.permission.SYSTEM_ALERT_WINDOW" tools:node="remove"/>
</manifest>
`;

/** @type {import("expo/config-plugins").ConfigPlugin} */
module.exports = (config) =>
	withAndroidFile(
		config,
		"app/src/release/AndroidManifest.xml",
		RELEASE_MANIFEST,
	);
