import { lineAt, stackAt } from "./drawing";
import { column, type Drawings, page, rows, split } from "./page";
import { TABLE_PAGES } from "./tablePages";

function splitAtAlignedSpace(head: string, tail: string) {
	const cells = Array.from({ length: 9 }, (_, row) => [
		head.replace("#", `${row + 1}`),
		tail,
	]);
	return rows(cells, [0, 10 * (head.length + 1)], 0, 44);
}

export const PAGES: Drawings = {
	...TABLE_PAGES,
	"two columns with level baselines": (seed) =>
		page(column(12, 0, 0, seed), column(12, 400, 0, seed)),
	"two short columns": (seed) =>
		page(column(3, 0, 0, seed), column(3, 420, 0, seed)),
	"two columns with a narrow gutter and offset baselines": (seed) =>
		page(column(14, 0, 0, seed), column(9, 372, 11, seed)),
	"two columns in capitals": (seed) =>
		page(
			[...column(9, 0, 0, seed), ...column(9, 400, 0, seed)].map((line) => ({
				...line,
				text: line.text.toUpperCase(),
			})),
		),
	"three columns under a headline": (seed) =>
		page(
			lineAt("The mill turns again after forty years", 0, 0, 48),
			column(15, 0, 80, seed),
			column(15, 390, 80, seed),
			column(6, 780, 80, seed),
		),
	"columns whose paragraphs end together": (seed) =>
		page(
			[0, 400].flatMap((x) =>
				[0, 160, 320].flatMap((y) => column(5, x, y, seed)),
			),
		),
	"columns above and below a spanning heading": (seed) =>
		page(
			column(6, 0, 0, seed),
			column(6, 400, 0, seed),
			lineAt("What the miller did next", 150, 190, 32),
			column(7, 0, 250, seed),
			column(5, 400, 250, seed),
		),
	"columns above and below a short heading": (seed) =>
		page(
			column(6, 0, 0, seed),
			column(6, 400, 0, seed),
			lineAt("Part two", 0, 200, 34),
			column(7, 0, 260, seed),
			column(7, 400, 260, seed),
		),
	"columns with a heading each": (seed) =>
		page(
			lineAt("Morning", 0, 0, 30),
			column(6, 0, 60, seed),
			lineAt("Evening", 400, 0, 30),
			column(6, 400, 60, seed),
		),
	"a heading over two of three columns": (seed) =>
		page(
			lineAt("Floods close the lower road", 0, 0, 44),
			column(10, 0, 78, seed),
			column(10, 390, 78, seed),
			column(13, 780, 0, seed),
		),
	"a figure at the top of the first column": (seed) =>
		page(
			lineAt("Figure 1. The wheel", 80, 250),
			column(6, 0, 312, seed),
			column(18, 400, 0, seed),
		),
	"a figure with a caption across both columns": (seed) =>
		page(
			column(6, 0, 0, seed),
			column(6, 400, 0, seed),
			lineAt("Figure 2. The mill race seen from the bridge", 160, 420),
			column(6, 0, 480, seed),
			column(6, 400, 480, seed),
		),
	"a caption set into the gutter": (seed) =>
		page(
			column(6, 0, 0, seed),
			column(5, 0, 156, seed, 24),
			column(6, 0, 286, seed),
			column(6, 400, 0, seed),
			column(5, 520, 156, seed, 24),
			column(6, 400, 286, seed),
			stackAt(["THE OLD WHEEL", "BEFORE IT WAS", "TAKEN AWAY"], 310, 182),
		),
	"a line read across the gutter": (seed) =>
		page(
			column(6, 0, 0, seed),
			column(1, 0, 156, seed, 76),
			column(6, 0, 182, seed),
			column(6, 400, 0, seed),
			column(6, 400, 182, seed),
		),
	"a running head and foot": (seed) =>
		page(
			rows([["Mill Quarterly", "17"]], [0, 735], 0),
			column(10, 0, 60, seed),
			column(10, 400, 60, seed),
			rows([["Spring issue", "Overleaf"]], [0, 680], 360),
		),
	"a headline read word by word above two columns": (seed) =>
		page(
			split(page(lineAt("Harvest comes so early", 30, 0, 52))),
			column(9, 0, 62, seed),
			column(9, 378, 62, seed),
		),
	"an abstract above two columns and a footnote below": (seed) =>
		page(
			lineAt("On the turning of wheels", 140, 0, 40),
			column(4, 40, 70, seed, 68),
			column(10, 0, 200, seed),
			column(10, 400, 200, seed),
			column(2, 0, 490, seed, 76),
		),
	"two columns above three": (seed) =>
		page(
			column(7, 0, 0, seed, 54),
			column(7, 585, 0, seed, 54),
			column(8, 0, 230, seed),
			column(8, 390, 230, seed),
			column(8, 780, 230, seed),
		),
	"a note in the margin": (seed) =>
		page(column(16, 0, 0, seed, 56), column(4, 600, 104, seed, 22)),
	"a second column of three lines": (seed) =>
		page(column(20, 0, 0, seed), column(3, 400, 0, seed)),
	"a sign in mixed sizes, word by word": () =>
		split(
			page(
				lineAt("NO PARKING", 0, 0, 90),
				lineAt("at any time", 115, 100, 40),
				lineAt("Gates in use day and night", 70, 160, 24),
			),
		),
	"sentences split at a space that lines up, after two words": () =>
		splitAtAlignedSpace("Parcel #", "was left with the miller today"),
	"sentences split at a space that lines up, in their middle": () =>
		splitAtAlignedSpace("Parcel # was left with", "the miller at the ford"),
	"page numbers that drift off their titles on curled paper": () => {
		const titles = ["The wheel", "The stones", "The mill race", "The loft"];
		return {
			lines: titles.flatMap((title, row) => [
				lineAt(title, 0, 52 * row),
				lineAt(`${row + 11}`, 700, 52 * row - 15),
			]),
			printed: titles.map((title, row) => `${title} ${row + 11}`),
		};
	},
	"a numbered list beside a plain one": () =>
		page(
			stackAt(["You need", "200 g flour", "2 eggs", "Some milk"], 0, 0),
			stackAt(["Method", "1. Whisk", "2. Let it rest", "3. Fry"], 400, 0),
		),
	"a paragraph, word by word": (seed) =>
		split(page(column(10, 0, 0, seed, 60))),
	"two columns, word by word": (seed) =>
		split(page(column(10, 0, 0, seed), column(10, 410, 0, seed))),
};
