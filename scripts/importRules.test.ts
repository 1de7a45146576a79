import { spawnSync } from "node:child_process";
import fs from "node:fs";
import os from "node:os";
import path from "node:path";

type Import = [file: string, specifier: string];

const REFUSED: Import[] = [
	["components/ui/a.ts", "@/app/routes"],
	["components/ui/b.ts", "../../app/routes"],
	["hooks/a.ts", "@/components/ui/AppText"],
	["stores/a.ts", "@/hooks/useCamera"],
	["services/saved/a.ts", "@/stores/draft"],
	["services/b.ts", "@/test/scans"],
	["i18n/a.ts", "@/services/logger"],
	["domain/a.ts", "@/services/logger"],
	["domain/text/order/a.ts", "../../../services/logger"],
	["domain/b.ts", "react-native"],
	["domain/c.ts", "expo-file-system/legacy"],
	["domain/d.ts", "@react-native-ml-kit/text-recognition"],
	["app/a.ts", "web-engines"],
	["app/b.ts", "@/modules/web-engines/src/label/things"],
	["services/images/a.web.ts", "web-engines"],
	["services/recognition/engines.ts", "web-engines"],
	["services/recognition/engines.web.ts", "web-engines/build"],
	["modules/web-engines/src/a.ts", "@/services/workerClient.web"],
	["modules/web-engines/src/text/a.ts", "../../../../services/logger"],
	["modules/web-engines/build/a.ts", "@/scripts/serve"],
	["modules/web-engines/bench/a.ts", "@/stores/draft"],
];

const ALLOWED: Import[] = [
	["app/a.ts", "@/components/ui/AppText"],
	["components/about/a.ts", "@/app.json"],
	["hooks/a.ts", "@/stores/draft"],
	["stores/a.ts", "@/services/logger"],
	["services/a.ts", "@/domain/scan"],
	["services/a.test.ts", "@/test/scans"],
	["domain/a.ts", "zod"],
	["domain/b.ts", "@/i18n/en"],
	["domain/text/a.ts", "../geometry"],
	["services/recognition/engines.web.ts", "web-engines"],
	["modules/web-engines/src/a.ts", "@/domain/geometry"],
	["modules/web-engines/bench/a.ts", "@/scripts/bench/app"],
];

/** Lints one file for each import under the project's rules, and returns the imports refused. */
function refusedAmong(imports: Import[]): Import[] {
	const root = fs.mkdtempSync(path.join(os.tmpdir(), "import-rules-"));
	try {
		fs.copyFileSync(
			path.join(__dirname, "../biome.json"),
			path.join(root, "biome.json"),
		);
		for (const [file, specifier] of imports) {
			fs.mkdirSync(path.join(root, path.dirname(file)), { recursive: true });
			fs.writeFileSync(
				path.join(root, file),
				`import { a } from "${specifier}";\n\na();\n`,
			);
		}
		const { stdout } = spawnSync(
			process.execPath,
			[
				require.resolve("@biomejs/biome/bin/biome"),
				"lint",
				"--vcs-enabled=false",
				"--only=noRestrictedImports",
				"--reporter=gitlab",
			],
			{ cwd: root, encoding: "utf8" },
		);
		const reports: { location: { path: string } }[] = JSON.parse(stdout);
		return imports.filter(([file]) =>
			reports.some(({ location }) => location.path === file),
		);
	} finally {
		fs.rmSync(root, { recursive: true });
	}
}

test("the linter refuses imports that point up the layers or reach into the web engines", () => {
	expect(refusedAmong(REFUSED)).toEqual(REFUSED);
});

test("the linter allows imports that point down", () => {
	expect(refusedAmong(ALLOWED)).toEqual([]);
});
