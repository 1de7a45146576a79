// Checks what can be checked of the phone builds with no Android SDK or Xcode.
import fs from "node:fs";
import os from "node:os";
import path from "node:path";
import { checkBundles } from "./phones/bundles";
import {
	checkAndroidProject,
	checkIosProject,
	prebuildIn,
} from "./phones/nativeProjects";
import {
	checkAutolinking,
	checkCameraFromSource,
	checkPatches,
	checkPodVersions,
} from "./phones/wrappers";

async function checkPhones() {
	const scratch = fs.mkdtempSync(path.join(os.tmpdir(), "phone-check-"));
	const project = path.join(scratch, "project");
	const checks: Record<string, () => void | Promise<void>> = {
		"The ML Kit patches are applied": checkPatches,
		"The ML Kit modules autolink": checkAutolinking,
		"The ML Kit pods agree": checkPodVersions,
		"The camera is built without a code scanner": checkCameraFromSource,
		"Both projects prebuild": () => prebuildIn(project),
		"Android permissions and backup rules": () => checkAndroidProject(project),
		"iOS scene life cycle, permissions and backup rules": () =>
			checkIosProject(project),
		"Both bundles hold release phone code only, with its licences": () =>
			checkBundles(path.join(scratch, "bundles")),
	};
	for (const [name, check] of Object.entries(checks)) {
		try {
			await check();
			console.log(`ok      ${name}`);
		} catch (error) {
			console.error(
				`FAILED  ${name}\n${error instanceof Error ? error.message : error}`,
			);
			process.exitCode = 1;
		}
	}
	fs.rmSync(scratch, { recursive: true, force: true });
}

void checkPhones();
