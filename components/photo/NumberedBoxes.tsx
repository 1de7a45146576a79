import { Circle, G, Rect, Text } from "react-native-svg";
import { palette, typeScale } from "@/constants/theme";
import { type Box, clamp, type Size } from "@/domain/geometry";
import { placeBadges } from "@/domain/photo/badges";
import { Overlay } from "./Overlay";

const BADGE_RADIUS = { least: 5, most: 10 };

type NumberedBoxesProps = {
	boxes: Box[];
	image: Size;
	/** Screen points per image pixel. */
	scale: number;
	color: string;
};

export function NumberedBoxes({
	boxes,
	image,
	scale,
	color,
}: NumberedBoxesProps) {
	if (boxes.length === 0) return null;
	const narrowest = Math.min(...boxes.map(([, , width]) => width));
	const radius = clamp(
		narrowest / 3,
		BADGE_RADIUS.least / scale,
		BADGE_RADIUS.most / scale,
	);
	const marks = placeBadges(boxes, radius, image).map((badge, index) => ({
		badge,
		box: boxes[index],
		number: index + 1,
	}));
	return (
		<Overlay image={image} bounds={[0, 0, image.width, image.height]}>
			{marks.map(({ badge, box: [x, y, width, height], number }) => (
				<G key={number}>
					<Rect
						x={x}
						y={y}
						width={width}
						height={height}
						rx={radius / 3}
						stroke={color}
						strokeWidth={radius / 6}
						fillOpacity={0}
					/>
					<Circle cx={badge.x} cy={badge.y} r={radius} fill={color} />
					<Text
						x={badge.x}
						y={badge.y + 0.42 * radius}
						textAnchor="middle"
						fontSize={1.2 * radius}
						fontFamily={typeScale.strong.fontFamily}
						fill={palette.ground}
					>
						{number}
					</Text>
				</G>
			))}
		</Overlay>
	);
}
