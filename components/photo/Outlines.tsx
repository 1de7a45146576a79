import { memo } from "react";
import { Rect } from "react-native-svg";
import { accents, palette } from "@/constants/theme";
import type { Size } from "@/domain/geometry";
import { boundsOf, padded, type TiltedBox } from "@/domain/photo/tiltedBox";
import { Overlay } from "./Overlay";

const LOOKS = {
	block: { color: accents.text, width: 1, gap: 1, tint: 0 },
	line: { color: palette.primary, width: 1.5, gap: 1.5, tint: 0 },
	selected: { color: palette.primary, width: 0.5, gap: 0, tint: 0.22 },
	unread: { color: palette.caution, width: 1.5, gap: 1, tint: 0.2 },
};

type OutlinesProps = {
	boxes: TiltedBox[];
	look: keyof typeof LOOKS;
	image: Size;
	/** Screen points per image pixel. */
	scale: number;
};

/** Each stroke lies wholly outside its box, so that it covers none of the letters. */
export const Outlines = memo(function Outlines({
	boxes,
	look,
	image,
	scale,
}: OutlinesProps) {
	if (boxes.length === 0) return null;
	const { color, width, gap, tint } = LOOKS[look];
	const stroke = width / scale;
	const margin = gap / scale + stroke / 2;
	return (
		<Overlay
			image={image}
			bounds={boundsOf(boxes.map((box) => padded(box, margin + stroke)))}
		>
			{boxes.map((inner) => {
				const { x, y, width, height, angle } = padded(inner, margin);
				return (
					<Rect
						key={`${x} ${y} ${width}`}
						x={x - width / 2}
						y={y - height / 2}
						width={width}
						height={height}
						rx={2 * stroke}
						transform={`rotate(${((angle * 180) / Math.PI).toFixed(2)} ${x} ${y})`}
						stroke={color}
						strokeWidth={stroke}
						fill={color}
						fillOpacity={tint}
					/>
				);
			})}
		</Overlay>
	);
});
