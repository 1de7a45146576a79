import { labelChoices, withAllLabels } from "./labelsInUse";

const scans = [
	{ labels: ["Dog", "Café"] },
	{ labels: ["dog", "Grass", "cafe"] },
	{ labels: ["Dog", "Ball"] },
	{ labels: ["Cat"] },
];
const chips = (chosen) =>
	labelChoices(withAllLabels(scans, chosen), chosen).map(
		({ name, uses }) => `${name} ${uses}`,
	);

test("chips come most used first", () => {
	expect(chips([])).toEqual(["Dog 3", "Café 2", "Ball 1", "Cat 1", "Grass 1"]);
});

test("several labels narrow to the scans that have them all, in any spelling", () => {
	expect(withAllLabels(scans, ["Café", "Dog"])).toEqual(scans.slice(0, 2));
	expect(chips(["Café", "Dog"])).toEqual(["Café 2", "Dog 2", "Grass 1"]);
});

test("a chosen label that no scan has any more can still be put down", () => {
	expect(chips(["Horse"])).toEqual(["Horse 0"]);
});
