import { writeFile } from "node:fs/promises";
import path from "node:path";
import { LICENCES } from "@/constants/licences";

export function writeLicenceFile(outDir: string): Promise<void> {
	const sections = LICENCES.map(
		({ name, licence, text }) => `${name}: ${licence}\n\n${text}\n`,
	);
	return writeFile(
		path.join(outDir, "licences.txt"),
		sections.join(`\n${"=".repeat(72)}\n\n`),
	);
}
