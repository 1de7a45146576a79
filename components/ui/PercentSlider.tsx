import Slider from "@react-native-community/slider";
import { palette, TARGET } from "@/constants/theme";

export type PercentSliderProps = {
	label: string;
	lowest: number;
	value: number;
	color: string;
	onChange(value: number): void;
};

export function PercentSlider({
	label,
	lowest,
	value,
	color,
	onChange,
}: PercentSliderProps) {
	return (
		<Slider
			accessibilityRole="adjustable"
			accessibilityLabel={label}
			accessibilityValue={{ text: `${value}%` }}
			minimumValue={lowest}
			maximumValue={100}
			step={1}
			value={value}
			tapToSeek
			onValueChange={(moved) => onChange(Math.round(moved))}
			minimumTrackTintColor={color}
			maximumTrackTintColor={palette.outline}
			thumbTintColor={color}
			style={{ height: TARGET }}
		/>
	);
}
