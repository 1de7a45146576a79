import Svg, { G, Path, Rect } from "react-native-svg";
import { accents, palette } from "@/constants/theme";

const SHEET = { x: 45, y: 30, width: 110, height: 140, rx: 12 };
const CORNERS =
	"M4 40V24A20 20 0 0 1 24 4H40M160 4H176A20 20 0 0 1 196 24V40M196 160V176A20 20 0 0 1 176 196H160M40 196H24A20 20 0 0 1 4 176V160";

/** A page between a viewfinder's corners, with one line picked out. */
export function ScannedPageDrawing({ size }: { size: number }) {
	return (
		<Svg aria-hidden width={size} height={size} viewBox="0 0 200 200">
			<G fill="none" strokeWidth={6} strokeLinecap="round">
				<Path d={CORNERS} stroke={palette.text} strokeWidth={7} />
				<Rect {...SHEET} fill={accents.text} transform="rotate(7 100 100)" />
				<G transform="rotate(-4 100 100)">
					<Rect {...SHEET} fill={palette.text} />
					<Rect
						x={56}
						y={94}
						width={88}
						height={19}
						rx={6}
						fill={accents.face}
					/>
					<Path d="M66 56H108" stroke={palette.surface} strokeWidth={10} />
					<Path d="M64 103.5H136" stroke={palette.surface} />
					<Path d="M64 82H130M64 125H134M64 146H104" stroke={palette.muted} />
				</G>
			</G>
		</Svg>
	);
}
