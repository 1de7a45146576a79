import collected from "@/assets/licences.json";

const paragraphs: Record<string, string> = collected.paragraphs;

/** Every third-party work that ships, with its licence in full. */
export const LICENCES = collected.works.map(
	({ name, licence, paragraphIds }, id) => ({
		id,
		name,
		licence,
		text: paragraphIds
			.split(" ")
			.map((each) => paragraphs[each])
			.join("\n\n"),
	}),
);
