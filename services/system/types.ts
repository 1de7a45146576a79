/** What surrounds the app: the operating system, or a browser tab. */
export type SystemIntegration = {
	/** Has a screen reader say this, which has just appeared as an alert or status. */
	announce(message: string): void;
	/** Has a screen reader say this, which is nowhere on the screen. */
	announceUnseen(message: string): void;
	/** Until released, going back calls `goBack` and does not leave the app. */
	catchBack(goBack: () => void): () => void;
	/** Until released, closing the app asks first. */
	warnBeforeClosing(): () => void;
	/** Makes the app start without a network from now on. */
	keepOffline(): Promise<unknown>;
	/** Calls back once all that the app needs offline has been kept. An installed app has nothing to wait for, and never does. */
	onReadyOffline(listener: () => void): void;
	/** Lets touches and drawing have their turn. */
	nextTask(): Promise<unknown>;
	/** Asks that stored scans are not evicted when space runs low. */
	keepStoredData(): Promise<unknown>;
};
