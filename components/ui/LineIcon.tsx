import { memo } from "react";
import type { LucideIcon } from "./icons";

/** An icon is a tree of SVG components, too slow to draw again with every row of a list. */
export const LineIcon = memo(function LineIcon({
	icon: Icon,
	...look
}: {
	icon: LucideIcon;
	size: number;
	color: string;
}) {
	return <Icon {...look} />;
});
