export const device = {
	failure: {
		unreadableImage: "This image can't be read",
		fileTooLarge: "This file is over the limit of {{megabytes}} MB",
		tooManyPixels: "This image is over the limit of {{megapixels}} megapixels",
		pdfFile: "This file is a PDF. Take a screenshot of the page and scan that.",
		tiffFile: "This file is a TIFF. Save it as a JPEG or PNG and scan that.",
		pickerFailed:
			"The gallery couldn't hand over a photo. Try again, and download it first if it is kept online.",
		scanFailed: "Scanning failed on this device",
		storageFull: "The device's storage is full. Free some space and try again.",
		storageFailed:
			"The device's storage refused the change. It may be full or unavailable.",
		screen: "This screen ran into a problem",
		screenHelp: "Your saved scans are safe.",
	},
	processing: {
		busy: "Scanning…",
		piece: "Reading part {{piece}} of {{pieces}}…",
		pickAgain: "Choose another photo",
		done: "Scan finished",
	},
	camera: {
		deniedTitle: "Camera access is off",
		denied:
			"The camera is needed to photograph what you scan. Photos never leave this device. Allow it in Settings, or pick a photo from the gallery.",
		siteSettings:
			"Select the icon beside this site's address, open the site's settings and allow Camera. Scanning then carries on here.",
		absentTitle: "No camera found",
		absent: "This device has no camera. You can pick a photo from the gallery.",
		failedTitle: "The camera won't start",
		failed:
			"Another app may be using it. Close that app and try again, or pick a photo from the gallery.",
		shutter: "Take photo",
		flash: "Flash",
		torch: "Torch",
		flip: "Switch camera",
		retake: "Retake",
		use: "Use",
		missed: "The photo wasn't taken. Try again.",
		freeze: "Freeze",
		aim: "Point the camera at printed text.",
		liveText: "Live text",
	},
	about: {
		title: "About",
		version: "Version {{version}}",
		stored:
			"Scanning runs on this device, with no account or server. Your scans, their images and these settings are stored only here and are left out of backups, so use Export to keep a copy. Uninstalling the app, or clearing the site's data in a browser, deletes them.",
		mlKit:
			"Phones scan with Google's ML Kit. On iOS it can check for updates and send Google usage and performance figures, with the device model and an identifier for this installation. The app can't turn that off. Google states that your images are not sent. On Android, release builds have no network access.",
		licences: "Licences",
		licence: "Licence",
		licencesHelp:
			"The app is built on these works. Some are only in the phone app, and some only in the browser's.",
		limits: "Text scanning reads printed Latin-alphabet text, not handwriting.",
	},
} as const;
