import type {
	CodeFinding,
	FaceFinding,
	LabelFinding,
	TextLine,
} from "@/domain/findings";

export type EngineOptions = {
	/** Once aborted, the result is dropped and the engine may stop early. */
	signal?: AbortSignal;
	/** A Live Read frame: answer quickly, at the cost of small print. */
	live?: boolean;
};

export type Engine<Finding> = {
	/** Starts loading the model. It never fails: `find` reports a model that won't load. */
	warmUp?(): void;
	/** The image is a prepared JPEG of at most 2,048 px. Finding nothing is not an error. */
	find(imageUri: string, options: EngineOptions): Promise<Finding[]>;
};

export type Engines = {
	/** `readsAnyWayUp` is false when sideways text must be turned before the engine sees it. */
	text: Engine<TextLine> & { readsAnyWayUp: boolean };
	/** `knownThings` is how many things the engine can name, where they are few enough to tell the user. */
	label: Engine<LabelFinding> & { knownThings?: number };
	face: Engine<FaceFinding>;
	/** `limit` is the most codes that the engine reports for one image. */
	code: Engine<CodeFinding> & { limit: number };
};
