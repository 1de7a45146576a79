import { useEffect, useId, useRef, useState } from "react";
import type { Parsed, Refusal } from "@/domain/typedInput";
import { Field, type FieldProps } from "../ui/Field";
import { useScanStore } from "./editing";

const BURST_MS = 1000;

type CheckedFieldProps<Value> = Omit<FieldProps, "value" | "onBlur"> & {
	value: Value;
	write?(value: Value): string;
	read(typed: string): Parsed<Value>;
	onValue(value: Value): void;
	/** For a short value whose first letters mean nothing: typing 150 must not leave 15 behind. */
	whole?: boolean;
	/** Called when the person leaves the field with nothing refused. */
	onDone?(): void;
};

/** Passes on valid values, and shows refused text with its error. It never rewrites what is being typed. */
export function CheckedField<Value>({
	value,
	write = String,
	read,
	onValue,
	whole,
	onDone,
	...field
}: CheckedFieldProps<Value>) {
	const store = useScanStore();
	const id = useId();
	const [entry, setEntry] = useState<{
		text: string;
		over: Value;
		refusal?: Refusal;
	}>();
	const burst = useRef({ from: value, at: 0 });
	// A value changed from outside replaces what was typed.
	const typed = entry?.over === value ? entry : undefined;
	const shown = typed?.text ?? write(value);
	const refused = typed?.refusal !== undefined;

	useEffect(() => {
		if (!refused) return;
		store.setState(({ invalidFields }) => ({
			invalidFields: [...invalidFields, id],
		}));
		return () =>
			store.setState(({ invalidFields }) => ({
				invalidFields: invalidFields.filter((other) => other !== id),
			}));
	}, [store, id, refused]);

	function take(text: string): void {
		const continues =
			Math.abs(text.length - shown.length) === 1 &&
			Date.now() - burst.current.at < BURST_MS;
		burst.current = {
			from: whole && continues ? burst.current.from : value,
			at: Date.now(),
		};
		const reading = read(text);
		const next = reading.refusal ? burst.current.from : reading.value;
		setEntry({ text, over: next, refusal: reading.refusal });
		if (next !== value) onValue(next);
	}

	function leave(): void {
		const reading = typed && read(typed.text);
		if (reading?.refusal) return;
		if (reading && refused) onValue(reading.value);
		setEntry(undefined);
		onDone?.();
	}

	return (
		<Field
			{...field}
			value={shown}
			refusal={typed?.refusal}
			onChangeText={take}
			onBlur={leave}
		/>
	);
}
