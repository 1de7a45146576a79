import { crossTab } from "./crossTab";

type Listener = (change: { id: string | null; elsewhere: boolean }) => void;

const listeners = new Set<Listener>();

crossTab.listen((id) => {
	for (const listener of listeners) listener({ id, elsewhere: true });
});

/** The id is null when every scan changed. */
export function announceChange(id: string | null): void {
	crossTab.broadcast(id);
	for (const listener of listeners) listener({ id, elsewhere: false });
}

export function onScanChange(listener: Listener): () => void {
	listeners.add(listener);
	return () => listeners.delete(listener);
}
