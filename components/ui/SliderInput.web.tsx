import type { SliderInputProps } from "./SliderInput";

// The browser's own slider answers to the arrow keys, Home and End.
export function SliderInput({
	label,
	lowest,
	value,
	onChange,
	onFocusChange,
}: SliderInputProps) {
	return (
		<input
			type="range"
			aria-label={label}
			aria-valuenow={value}
			aria-valuetext={`${value}%`}
			min={lowest}
			max={100}
			value={value}
			onChange={({ target }) => onChange(target.valueAsNumber)}
			onFocus={({ target }) => onFocusChange(target.matches(":focus-visible"))}
			onBlur={() => onFocusChange(false)}
			style={{
				position: "absolute",
				top: 0,
				width: "100%",
				height: "100%",
				margin: 0,
				opacity: 0,
				cursor: "pointer",
			}}
		/>
	);
}
