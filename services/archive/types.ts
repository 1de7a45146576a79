/** A temporary file, written from start to end. */
export type OutgoingFile = {
	write(bytes: Uint8Array<ArrayBuffer>): Promise<void>;
	close(): Promise<void>;
	/** Hands the closed file to the share sheet or the downloads. False if the person closed the sheet. */
	handOver(): Promise<boolean>;
	discard(): Promise<void>;
};

/** A picked file, of which only the bytes asked for are in memory. */
export type IncomingFile = {
	size: number;
	/** Gives fewer bytes at the end of the file. */
	read(offset: number, length: number): Promise<Uint8Array>;
	close(): void;
};

export type ArchiveFiles = {
	create(name: string): Promise<OutgoingFile>;
	/** Null when the person cancels. */
	pick(): Promise<IncomingFile | null>;
	/** The address of a temporary image with these bytes, to be released after use. */
	temporaryImage(jpeg: Uint8Array<ArrayBuffer>): string;
};

export type Progress = { done: number; total: number };

export type TransferOptions = {
	signal: AbortSignal;
	onProgress(progress: Progress): void;
};
