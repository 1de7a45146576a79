/** A value to store under a key, or null to remove the key. */
export type Write = [key: string, value: string | null];

export type RecordStore = {
	get(key: string): Promise<string | undefined>;
	/** The keys with this prefix, less the prefix. */
	ids(prefix: string): Promise<string[]>;
	values(prefix: string): Promise<string[]>;
	/** The values of the keys with this prefix, by the rest of the key. */
	entries(prefix: string): Promise<Map<string, string>>;
	/** In order. If one fails, those after it are not made. */
	write(writes: Write[]): Promise<void>;
	clear(): Promise<void>;
};

export type ImageFiles = {
	put(name: string, sourceUri: string): Promise<void>;
	/** An address to show the image from, to be released after use. Null if the file is missing. */
	open(name: string): Promise<string | null>;
	has(name: string): Promise<boolean>;
	/** Null if the file is missing. */
	read(name: string): Promise<Uint8Array | null>;
	/** Missing files are passed over. */
	remove(names: string[]): Promise<void>;
	names(): Promise<string[]>;
	writtenAt(name: string): Promise<number>;
	clear(): Promise<void>;
};

/** The id of the scan that changed, or null when all of them did. */
export type ChangeListener = (id: string | null) => void;

/** The cross-tab lock and change messages, for browser tabs that share the store. */
export type CrossTab = {
	/** Runs once no other task in any tab is running. */
	withLock<Result>(task: () => Promise<Result>): Promise<Result>;
	broadcast: ChangeListener;
	listen(listener: ChangeListener): void;
};
