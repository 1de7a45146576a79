const { withAndroidFile } = require("./withAndroidFile");

// ML Kit's usage metrics have no switch, so release builds lose the network.
// Development builds keep it, to reach Metro.
// The meta-data is expo-camera's, and has Play services download a code scanner that the app never uses.
const RELEASE_MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android" xmlns:tools="http://schemas.android.com/tools">
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove"/>
  <uses-permission android:name="android.permission.SYSTEM_ALERT_WINDOW" tools:node="remove"/>
  <application>
    <meta-data android:name="com.google.mlkit.vision.DEPENDENCIES" tools:node="remove"/>
  </application>
</manifest>
`;

/** @type {import("expo/config-plugins").ConfigPlugin} */
module.exports = (config) =>
	withAndroidFile(
		config,
		"app/src/release/AndroidManifest.xml",
		RELEASE_MANIFEST,
	);
