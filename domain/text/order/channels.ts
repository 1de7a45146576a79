import { placeInRow, type Row } from "./rows";

/** A strip of blank paper down the rows `from` up to `to`. */
export type Channel = { left: number; right: number; from: number; to: number };

type Gap = { left: number; right: number };
type OpenChannel = Channel & { flankedRows: number };

function gapBefore({ cells }: Row, index: number): Gap {
	return {
		left: index > 0 ? cells[index - 1].right : -Infinity,
		right: index < cells.length ? cells[index].left : Infinity,
	};
}

function extendUpwards(
	channel: Channel,
	rows: Row[],
	leastWidth: number,
): void {
	while (channel.from > 0) {
		const row = rows[channel.from - 1];
		const gap = gapBefore(
			row,
			placeInRow(row, (channel.left + channel.right) / 2),
		);
		const left = Math.max(channel.left, gap.left);
		const right = Math.min(channel.right, gap.right);
		if (right - left < leastWidth) return;
		channel.left = left;
		channel.right = right;
		channel.from--;
	}
}

/** Every channel with text on both sides, found in one sweep down the rows. */
export function findChannels(rows: Row[], lineHeight: number): Channel[] {
	// Engines pad their boxes, so the two sides of a narrow gutter may overlap a little.
	const leastWidth = -0.2 * lineHeight;
	const ended: OpenChannel[] = [];
	let open: OpenChannel[] = [];
	rows.forEach((row, index) => {
		const next: OpenChannel[] = [];
		let first = 0;
		for (let at = 0; at <= row.cells.length; at++) {
			const gap = gapBefore(row, at);
			const flanked = at > 0 && at < row.cells.length;
			const carried = next.length;
			while (first < open.length && open[first].right - gap.left < leastWidth)
				first++;
			for (
				let each = first;
				each < open.length && gap.right - open[each].left >= leastWidth;
				each++
			) {
				const channel = open[each];
				const left = Math.max(channel.left, gap.left);
				const right = Math.min(channel.right, gap.right);
				if (right - left < leastWidth) continue;
				channel.to = index + 1;
				const flankedRows = channel.flankedRows + (flanked ? 1 : 0);
				next.push({
					left,
					right,
					from: channel.from,
					to: index + 1,
					flankedRows,
				});
			}
			if (
				flanked &&
				next.length === carried &&
				gap.right - gap.left >= leastWidth
			)
				next.push({
					left: gap.left,
					right: gap.right,
					from: index,
					to: index + 1,
					flankedRows: 1,
				});
		}
		for (const channel of open) if (channel.to === index) ended.push(channel);
		open = next;
	});
	const channels = ended
		.concat(open)
		.filter(({ flankedRows }) => flankedRows >= 2);
	for (const channel of channels) extendUpwards(channel, rows, leastWidth);
	return channels;
}
