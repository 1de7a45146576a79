import { createHash } from "node:crypto";
import { embeddedWorks } from "./embeddedWorks";
import { shippedPackages } from "./packages";

/** The contents of assets/licences.json. Works share most of their paragraphs, so each is stored once. */
export function collectLicences() {
	const paragraphs: Record<string, string> = {};
	function store(paragraph: string): string {
		const id = createHash("sha256").update(paragraph).digest("hex").slice(0, 8);
		paragraphs[id] = paragraph;
		return id;
	}
	const packages = shippedPackages().sort((a, b) =>
		a.name.localeCompare(b.name, "en"),
	);
	const works = new Map<
		string,
		{ name: string; licence: string; paragraphIds: string }
	>();
	for (const { name, licence, text } of [...embeddedWorks(), ...packages]) {
		const paragraphIds = text
			.split(/\n\s*\n/)
			// Lines that were wrapped for a terminal would break raggedly on a phone.
			.map((paragraph) => store(paragraph.replace(/\s+/g, " ").trim()))
			.join(" ");
		// A package that is installed in two versions is listed twice only if their texts differ.
		works.set(name + paragraphIds, { name, licence, paragraphIds });
	}
	return { works: [...works.values()], paragraphs };
}
