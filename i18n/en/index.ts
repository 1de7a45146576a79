import { common } from "./common";
import { device } from "./device";
import { labels } from "./labels";
import { saved } from "./saved";
import { scan } from "./scan";

export const en = {
	...common,
	...device,
	...scan,
	...labels,
	...saved,
} as const;
