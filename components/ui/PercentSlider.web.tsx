import { TARGET } from "@/constants/theme";
import type { PercentSliderProps } from "./PercentSlider";

// The browser's own slider answers to the arrow keys, Home and End.
export function PercentSlider({
	label,
	lowest,
	value,
	color,
	onChange,
}: PercentSliderProps) {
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
			style={{ width: "100%", height: TARGET, margin: 0, accentColor: color }}
		/>
	);
}
