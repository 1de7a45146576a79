const fs = require("node:fs/promises");
const path = require("node:path");
const { withDangerousMod } = require("expo/config-plugins");

/**
 * Writes a file into the generated Android project.
 * @param {import("expo/config").ExpoConfig} config
 * @param {string} name The file's path inside android/.
 * @param {string} contents
 */
exports.withAndroidFile = (config, name, contents) =>
	withDangerousMod(config, [
		"android",
		async (mod) => {
			const file = path.join(mod.modRequest.platformProjectRoot, name);
			await fs.mkdir(path.dirname(file), { recursive: true });
			await fs.writeFile(file, contents);
			return mod;
		},
	]);
