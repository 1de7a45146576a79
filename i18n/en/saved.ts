export const saved = {
	home: {
		title: "Scanner",
		subtitle: "Everything stays on this device.",
		tip: "Sharp, well-lit images give the best results.",
	},
	list: {
		search: "Search",
		all: "All",
		empty: "No saved scans yet",
		emptyHelp: "Scans you save appear here.",
		start: "Start scanning",
		noMatch: "No scans match",
		noMatchHelp: "Try other words or another kind.",
		failed: "Saved scans can't be opened",
		damaged_one:
			"{{count}} scan is damaged and can't be opened. It has been kept.",
		damaged_other:
			"{{count}} scans are damaged and can't be opened. They have been kept.",
		newer_one:
			"{{count}} scan needs a newer version of the app. It has been kept.",
		newer_other:
			"{{count}} scans need a newer version of the app. They have been kept.",
		deleteTitle_one: "Delete this scan?",
		deleteTitle_other: "Delete {{count}} scans?",
		deleteSeveral_zero: "They will be removed from this device.",
		deleteSeveral_one:
			"They and {{count}} image will be removed from this device.",
		deleteSeveral_other:
			"They and their {{count}} images will be removed from this device.",
		deleteBodyNoImage: "“{{title}}” will be removed from this device.",
		deleteBody: "“{{title}}” and its image will be removed from this device.",
		deleteRow: "Delete {{title}}",
		deleted: "Deleted",
		notDeleted: "Not deleted. {{cause}}",
		loading: "Loading…",
	},
	settings: {
		keepImage: "Keep image with saved scans",
		keepImageHelp:
			"Applies to scans you save from now on. Rescan needs the image.",
		shareContent: "Default share content",
		textOnly: "Text only",
		textAndImage: "Text + image",
		clear: "Clear all saved scans",
		clearTitle_one: "Delete {{count}} saved scan?",
		clearTitle_other: "Delete all {{count}} saved scans?",
		clearBody:
			"Their images go too, and this can't be undone. Your settings stay.",
		clearConfirm: "Clear all",
		cleared: "All saved scans cleared",
		notCleared: "Clearing didn't finish. {{cause}}",
	},
} as const;
