import {
	type RefObject,
	useEffect,
	useEffectEvent,
	useId,
	useRef,
	useState,
} from "react";
import type { TextInput } from "react-native";
import { firstMatch } from "@/domain/search";
import type { Parsed } from "@/domain/typedInput";
import { Field, type FieldProps } from "../ui/Field";
import { selectRange } from "../ui/selectRange";
import { useRefusal } from "./refusals";

type CheckedFieldProps<Value> = Omit<FieldProps, "value" | "onBlur" | "ref"> & {
	ref?: RefObject<TextInput | null>;
	value: Value;
	write?(value: Value): string;
	read(typed: string): Parsed<Value>;
	onValue(value: Value): void;
	/** For a short value whose first letters mean nothing: typing 150 must not leave 15 behind. */
	whole?: boolean;
	/** The field opens with this search's first match selected, if it has one. */
	query?: string;
	/** Called once the field has been left and nothing in it is refused. */
	onDone?(): void;
};

type Entry<Value> = {
	text: string;
	/** The value when the field got focus. */
	initial: Value;
	/** The value last passed on. */
	passed: Value;
	left?: boolean;
};

/** Passes on valid values, and shows refused text with its error. It never rewrites what is being typed. */
export function CheckedField<Value>({
	ref,
	id,
	value,
	write = String,
	read,
	onValue,
	whole,
	query,
	onDone,
	...field
}: CheckedFieldProps<Value>) {
	const ownRef = useRef<TextInput>(null);
	const input = ref ?? ownRef;
	const ownId = useId();
	const [lastEntry, setEntry] = useState<Entry<Value>>();
	// A value changed from outside replaces what was typed.
	const entry = lastEntry?.passed === value ? lastEntry : undefined;
	const parsed = entry && read(entry.text);
	const refused = parsed?.refusal !== undefined;
	useRefusal({ id: id ?? ownId, label: field.label }, refused, input);

	function take(text: string): void {
		const initial = entry ? entry.initial : value;
		const next = read(text);
		const fallback = whole ? initial : value;
		const passed = next.refusal ? fallback : next.value;
		setEntry({ text, initial, passed });
		if (passed !== value) onValue(passed);
	}

	function leave(): void {
		setEntry(entry && refused ? { ...entry, left: true } : undefined);
		if (!refused) onDone?.();
	}

	// A refusal can end without a key, as when the label that had the name is deleted.
	const acceptLate = useEffectEvent(() => {
		if (entry && parsed?.value !== value) take(entry.text);
		if (entry?.left) leave();
	});
	useEffect(() => {
		if (!refused) acceptLate();
	}, [refused]);

	const showMatch = useEffectEvent(() => {
		const match = query && firstMatch(write(value), query);
		if (match) selectRange(input.current, match);
	});
	useEffect(() => showMatch(), []);

	return (
		<Field
			{...field}
			ref={input}
			value={entry?.text ?? write(value)}
			refusal={parsed?.refusal}
			onChangeText={take}
			onBlur={leave}
		/>
	);
}
