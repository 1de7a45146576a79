// Usage: tsx drawDataset.ts SOURCES DATASET SEED LINES
// Writes one shard of labelled lines for train.py, and the weights that it starts from.
import { mkdir, open, writeFile } from "node:fs/promises";
import path from "node:path";
import { baseRecognizer } from "../build/recognizerWeights";
import { ALPHABET } from "../src/text/alphabet";
import { LINE_HEIGHT } from "../src/text/network/recognizer";
import { loadCorpus } from "./corpus";
import { drawLine } from "./drawLine";
import { loadFonts } from "./fonts";
import { seededRandom } from "./random";

async function main([sources, dataset, seed, lines]: string[]): Promise<void> {
	await mkdir(dataset, { recursive: true });
	const base = (await baseRecognizer()).map((layer) => ({
		...layer,
		filters: layer.filters.map((filter) => [...filter]),
	}));
	await writeFile(path.join(dataset, "base.json"), JSON.stringify(base));

	const random = seededRandom(Number(seed));
	const fonts = loadFonts(sources);
	const corpus = loadCorpus(sources, random);
	const shard = path.join(dataset, `lines-${seed}`);
	const file = await open(`${shard}.bin`, "w");
	const index = [];
	for (let offset = 0; index.length < Number(lines); ) {
		const sample = await drawLine(random, fonts, corpus);
		if (!sample) continue;
		index.push({
			offset,
			shape: [LINE_HEIGHT, sample.width, 3],
			classes: [...sample.label].map((name) => ALPHABET.indexOf(name)),
		});
		await file.write(sample.pixels);
		offset += sample.pixels.length;
	}
	await file.close();
	await writeFile(`${shard}.json`, JSON.stringify(index));
}

void main(process.argv.slice(2));
