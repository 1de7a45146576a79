const { withAppDelegate } = require("expo/config-plugins");

const LAUNCH = /didFinishLaunchingWithOptions[^{]*\{\n/;

// Clear all deletes scan-images, and its flag with it, so Documents is excluded too.
const EXCLUSION = `    // Keeps saved scans out of iCloud and computer backups.
    if let documents = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask).first {
      let stores = ["mmkv", "scan-images"].map { documents.appendingPathComponent($0, isDirectory: true) }
      for var folder in [documents] + stores {
        var values = URLResourceValues()
        values.isExcludedFromBackup = true
        try? FileManager.default.createDirectory(at: folder, withIntermediateDirectories: true)
        try? folder.setResourceValues(values)
      }
    }

`;

/** @type {import("expo/config-plugins").ConfigPlugin} */
module.exports = (config) =>
	withAppDelegate(config, (mod) => {
		const { contents, language } = mod.modResults;
		if (contents.includes(EXCLUSION)) return mod;
		if (language !== "swift" || !LAUNCH.test(contents))
			throw new Error(
				"AppDelegate.swift has no launch method to exclude scans from backup in. Update plugins/withoutICloudBackup.js.",
			);
		mod.modResults.contents = contents.replace(
			LAUNCH,
			(opening) => opening + EXCLUSION,
		);
		return mod;
	});
