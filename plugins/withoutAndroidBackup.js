const { AndroidConfig, withAndroidManifest } = require("expo/config-plugins");
const { withAndroidFile } = require("./withAndroidFile");

// From Android 12 on, `allowBackup: false` no longer stops device transfer.
// Excluding "root" does not cover the other domains, so each is named.
const EXCLUSIONS = ["root", "file", "database", "sharedpref", "external"]
	.map((domain) => `    <exclude domain="${domain}" path="."/>`)
	.join("\n");

const RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
${EXCLUSIONS}
  </cloud-backup>
  <device-transfer>
${EXCLUSIONS}
  </device-transfer>
</data-extraction-rules>
`;

/** @type {import("expo/config-plugins").ConfigPlugin} */
module.exports = (config) =>
	withAndroidManifest(
		withAndroidFile(
			config,
			"app/src/main/res/xml/data_extraction_rules.xml",
			RULES,
		),
		(mod) => {
			const application = AndroidConfig.Manifest.getMainApplicationOrThrow(
				mod.modResults,
			);
			application.$["android:dataExtractionRules"] =
				"@xml/data_extraction_rules";
			return mod;
		},
	);
