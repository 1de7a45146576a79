import assert from "node:assert/strict";
import fs from "node:fs";
import path from "node:path";
import { AndroidConfig, IOSConfig } from "expo/config-plugins";
import { ROOT, runExpo } from "./commands";

/** Prebuild rewrites package.json and adds folders, so it runs on a copy. */
export function prebuildIn(project: string): void {
	for (const name of ["app.json", "package.json", "assets", "plugins"])
		fs.cpSync(path.join(ROOT, name), path.join(project, name), {
			recursive: true,
		});
	fs.symlinkSync(
		path.join(ROOT, "node_modules"),
		path.join(project, "node_modules"),
		"junction",
	);
	// The template inside the expo package needs no download.
	const template = path.join(ROOT, "node_modules/expo/template.tgz");
	runExpo(["prebuild", "--no-install", "--template", template], project);
}

export async function checkAndroidProject(project: string): Promise<void> {
	const sources = path.join(project, "android/app/src");
	const manifestOf = (variant: string) =>
		AndroidConfig.Manifest.readAndroidManifestAsync(
			path.join(sources, variant, "AndroidManifest.xml"),
		);
	const main = await manifestOf("main");
	const release = await manifestOf("release");
	const stateIn = ({ manifest }: typeof main, name: string) => {
		const entry = manifest["uses-permission"]?.find(
			({ $ }) => $["android:name"] === `android.permission.${name}`,
		);
		return entry && (entry.$["tools:node"] === "remove" ? "removed" : "asked");
	};

	// Leaving a permission out is not enough: a library's manifest would add it back.
	for (const name of ["INTERNET", "SYSTEM_ALERT_WINDOW", "RECORD_AUDIO"])
		assert.equal(
			stateIn(release, name) ?? stateIn(main, name),
			"removed",
			`Release builds must remove ${name}`,
		);
	assert.equal(
		stateIn(main, "INTERNET"),
		"asked",
		"Development builds need INTERNET to reach Metro",
	);
	assert.equal(stateIn(main, "CAMERA"), "asked", "The app needs CAMERA");

	assert(
		release.manifest.application?.[0]["meta-data"]?.some(
			({ $ }) =>
				$["android:name"] === "com.google.mlkit.vision.DEPENDENCIES" &&
				"tools:node" in $ &&
				$["tools:node"] === "remove",
		),
		"Release builds must not ask Play services for its code scanner",
	);

	assert.match(
		fs.readFileSync(path.join(project, "android/gradle.properties"), "utf8"),
		/^expo\.camera\.barcode-scanner-enabled=false$/m,
		"expo-camera's code scanner must be off",
	);

	const activity = AndroidConfig.Manifest.getMainActivityOrThrow(main).$;
	for (const setting of ["orientation", "fontScale", "density", "locale"])
		assert(
			activity["android:configChanges"]?.split("|").includes(setting),
			`A change of ${setting} must not restart the activity`,
		);

	const application = AndroidConfig.Manifest.getMainApplicationOrThrow(main).$;
	assert.equal(
		application["android:allowBackup"],
		"false",
		"Android backup must be off",
	);
	assert.equal(
		application["android:dataExtractionRules"],
		"@xml/data_extraction_rules",
		"The manifest must name the extraction rules",
	);
	const rules = fs.readFileSync(
		path.join(sources, "main/res/xml/data_extraction_rules.xml"),
		"utf8",
	);
	for (const route of ["cloud-backup", "device-transfer"])
		assert.match(
			rules,
			new RegExp(
				`<${route}>.*<exclude domain="file" path="\\."/>.*</${route}>`,
				"s",
			),
			`Scans must be excluded from ${route}`,
		);
}

export function checkIosProject(project: string): void {
	const plist = fs.readFileSync(
		path.join(IOSConfig.Paths.getSourceRoot(project), "Info.plist"),
		"utf8",
	);
	for (const key of [
		"NSCameraUsageDescription",
		"NSPhotoLibraryUsageDescription",
		// Without it, Save Image in the share sheet crashes the app.
		"NSPhotoLibraryAddUsageDescription",
	])
		assert(plist.includes(key), `Info.plist needs ${key}`);
	assert(
		!plist.includes("NSMicrophoneUsageDescription"),
		"iOS must not ask for the microphone",
	);
	const appDelegate = IOSConfig.Paths.getAppDelegate(project).contents;
	// Built with Xcode 27, an app without the scene life cycle crashes at launch.
	assert.match(
		plist,
		/UIApplicationSceneManifest.*EXExpoAppSceneDelegate/s,
		"Info.plist must name the scene delegate",
	);
	assert.match(
		appDelegate,
		/class AppDelegate:.*ExpoReactNativeFactoryProvider/,
		"The app delegate must hand React Native to the scene delegate",
	);
	assert.doesNotMatch(
		appDelegate,
		/UIWindow\(|startReactNative/,
		"Only the scene delegate may open the window",
	);
	assert.match(
		appDelegate,
		/"mmkv", "scan-images".*isExcludedFromBackup = true/s,
		"Scans must be excluded from iCloud backup",
	);
}
