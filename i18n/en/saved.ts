export const saved = {
	home: {
		title: "Scanner",
		subtitle: "Everything stays on this device.",
		tip: "Sharp, well-lit images give the best results.",
		offline: "Ready for offline use",
	},
	list: {
		search: "Search",
		all: "All",
		empty: "No saved scans yet",
		emptyHelp: "Scans you save appear here.",
		start: "Start scanning",
		noMatch: "No scans match",
		noMatchHelp: "Try other words or filters.",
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
		remove: "Remove",
		removeTitle_one: "Remove the damaged scan?",
		removeTitle_other: "Remove {{count}} damaged scans?",
		removeBody_one:
			"Whatever is left of it will be removed from this device. Your other scans stay.",
		removeBody_other:
			"Whatever is left of them will be removed from this device. Your other scans stay.",
		clearSearch: "Clear search",
		labelChip_one: "{{name}}, {{count}} scan",
		labelChip_other: "{{name}}, {{count}} scans",
		moreLabels: "More labels",
		deleted: "Deleted",
		notDeleted: "Not deleted. {{cause}}",
		loading: "Loading…",
	},
	selection: {
		start: "Select",
		title_zero: "Select scans",
		title_one: "{{count}} selected",
		title_other: "{{count}} selected",
		unreadable_one:
			"{{count}} of these scans can't be opened, and is no longer selected. Try again without it.",
		unreadable_other:
			"{{count}} of these scans can't be opened, and are no longer selected. Try again without them.",
	},
	transfer: {
		export: "Export",
		import: "Import",
		close: "Close",
		exporting: "Exporting…",
		importing: "Importing…",
		preparing: "Getting ready",
		progress: "{{done, number}} of {{total, number}}",
		cancelled: "Cancelled",
		exported: "Export ready",
		exportedScans_one: "{{count}} scan is in {{name}}.",
		exportedScans_other: "{{count, number}} scans are in {{name}}.",
		exportedUnreadable_one:
			"{{count}} scan that can't be opened is included as it is.",
		exportedUnreadable_other:
			"{{count, number}} scans that can't be opened are included as they are.",
		exportAdvice:
			"Keep the file somewhere other than this device. Anyone who has it can read what was scanned, including what you edited out.",
		notExported: "Not exported",
		imported: "Import finished",
		importStopped: "Import stopped",
		notImported: "Not imported",
		outcome: {
			added_zero: "No scans added.",
			added_one: "{{count}} scan added.",
			added_other: "{{count, number}} scans added.",
			keptBoth_one:
				"{{count}} differs from the version on this device, so both are kept.",
			keptBoth_other:
				"{{count, number}} differ from the versions on this device, so both are kept.",
			skipped_one: "{{count}} scan skipped: it is already here.",
			skipped_other: "{{count, number}} scans skipped: they are already here.",
			damaged_one:
				"{{count}} scan couldn't be read: it is damaged or its image is missing.",
			damaged_other:
				"{{count, number}} scans couldn't be read: they are damaged or their images are missing.",
			newer_one:
				"{{count}} scan couldn't be read: it needs a newer version of the app.",
			newer_other:
				"{{count, number}} scans couldn't be read: they need a newer version of the app.",
		},
		remaining_one: "{{count}} scan is left. Import the file again to carry on.",
		remaining_other:
			"{{count, number}} scans are left. Import the file again to carry on.",
		problem: {
			notAnExport:
				"This file is not an export from this app. Choose a zip that Export made.",
			cutShort: "This file is cut short or damaged. Copy or export it again.",
			newer:
				"This export is from a newer version of the app. Update the app to import it.",
			unsafeName:
				"This zip has file names that point outside it, which an export never has.",
			tooLarge:
				"This zip unpacks past the limit: {{recordMegabytes}} MB for a record, {{fileMegabytes}} MB for any other file, and {{growth}} times its own size in all.",
			encrypted: "This zip has a password. Zip the files again without one.",
			unreadableFile:
				"The file couldn't be read. Copy it to this device and try again.",
		},
	},
	settings: {
		savingAndSharing: "Saving and sharing",
		yourScans: "Your scans",
		lastExport: "Last export: {{date}}",
		neverExported: "Last export: never. Your scans are only on this device.",
		importHelp: "Adds the scans from an export. Nothing here is replaced.",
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
