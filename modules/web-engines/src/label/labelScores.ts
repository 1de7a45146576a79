import { GROUPS, THINGS, type Thing } from "./things";

/** Each label, with the indices of the things that it stands for. */
const LABELS = [
	...THINGS.map((thing): [string, Thing[]] => [thing, [thing]]),
	...Object.entries(GROUPS),
].map(([name, things]) => ({
	name,
	members: things.map((thing) => THINGS.indexOf(thing)),
}));

/** An object that is nearly as much an orange as an apple may well be neither, but it is food. */
const RIVAL_WEIGHT = 0.3;
/** Most places are background, and skipping them changes no score that could make a label. */
const BACKGROUND_SCORE = 0.12;

function scoreAtPlace(place: Float32Array, members: number[]): number {
	let own = 0;
	let rival = 0;
	for (let thing = 0; thing < place.length; thing++) {
		if (members.includes(thing)) own = Math.max(own, place[thing]);
		else rival = Math.max(rival, place[thing]);
	}
	return own - RIVAL_WEIGHT * rival;
}

function occupiedPlaces(scores: Float32Array): Float32Array[] {
	const places: Float32Array[] = [];
	for (let start = 0; start < scores.length; start += THINGS.length) {
		const place = scores.subarray(start, start + THINGS.length);
		if (place.some((score) => score > BACKGROUND_SCORE)) places.push(place);
	}
	return places;
}

/** Every thing and group, scored at its best place in each view and averaged over the views. */
export function labelScores(
	views: Float32Array[],
): { name: string; score: number }[] {
	const placesByView = views.map(occupiedPlaces);
	return LABELS.map(({ name, members }) => {
		let total = 0;
		for (const places of placesByView)
			total += places.reduce(
				(best, place) => Math.max(best, scoreAtPlace(place, members)),
				0,
			);
		return { name, score: total / views.length };
	});
}
