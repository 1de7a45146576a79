import { readText, standardText, type Work } from "./packages";

// What ships without being a dependency's own code: models, compiled-in code and native libraries.

type Notice = [name: string, licence: string, notice: string];

const IN_BROWSERS: Notice[] = [
	[
		"PP-OCRv4 models",
		"Apache-2.0",
		"Copyright 2016 PaddlePaddle Authors. Changed for this app: both models are repacked, and the recognizer is cut down to Latin characters and trained further.",
	],
	["NanoDet model", "Apache-2.0", "Copyright 2020-2021 RangiLyu"],
	["MediaPipe face models", "Apache-2.0", "Copyright The MediaPipe Authors"],
	["face-api.js expression model", "MIT", "Copyright 2018 Vincent Mühler"],
	[
		"ZXing-C++",
		"Apache-2.0",
		"Copyright ZXing authors, Nu-book Inc. and Axel Waggershauser",
	],
	[
		"XNNPACK",
		"BSD-3-Clause",
		"Copyright Facebook, Inc. and its affiliates. Copyright 2019 Google LLC",
	],
	[
		"pthreadpool",
		"BSD-2-Clause",
		"Copyright Google LLC, Facebook Inc. and Georgia Institute of Technology",
	],
	["Emscripten runtime", "MIT", "Copyright Emscripten authors"],
	[
		"AssemblyScript runtime",
		"Apache-2.0",
		"Copyright The AssemblyScript Authors",
	],
	["Workbox", "MIT", "Copyright 2018 Google LLC"],
];

const ON_PHONES: Notice[] = [
	[
		"Hermes, Yoga and Fresco",
		"MIT",
		"Copyright Meta Platforms, Inc. and affiliates",
	],
	[
		"Folly, fbjni and SoLoader",
		"Apache-2.0",
		"Copyright Meta Platforms, Inc. and affiliates",
	],
	[
		"SocketRocket and Device Year Class",
		"BSD-3-Clause",
		"Copyright Facebook, Inc.",
	],
	["glog and libwebp", "BSD-3-Clause", "Copyright Google Inc."],
	["double-conversion", "BSD-3-Clause", "Copyright the V8 project authors"],
	["fmt", "MIT", "Copyright Victor Zverovich and {fmt} contributors"],
	["fast_float", "MIT", "Copyright The fast_float authors"],
	["Boost", "BSL-1.0", "Copyright the Boost authors"],
	["MMKV", "BSD-3-Clause", "Copyright THL A29 Limited, a Tencent company"],
	[
		"AndroidX and Material Components",
		"Apache-2.0",
		"Copyright The Android Open Source Project",
	],
	[
		"Kotlin and kotlinx.coroutines",
		"Apache-2.0",
		"Copyright JetBrains s.r.o. and contributors",
	],
	["OkHttp and Okio", "Apache-2.0", "Copyright Square, Inc."],
	[
		"Apache Commons Codec and IO",
		"Apache-2.0",
		"This product includes software developed at The Apache Software Foundation.",
	],
	["Glide", "BSD-2-Clause", "Copyright 2014 Google, Inc."],
	[
		"AndroidSVG, APNG4Android, Android Image Cropper and Glide Transformations",
		"Apache-2.0",
		"Copyright their authors",
	],
	[
		"SDWebImage and its coders",
		"MIT",
		"Copyright Olivier Poitrey and the SDWebImage contributors",
	],
	["libavif", "BSD-2-Clause", "Copyright 2019 Joe Drago"],
	["dav1d", "BSD-2-Clause", "Copyright VideoLAN and dav1d authors"],
];

const LIBHEIF_NOTICE =
	"libheif and libde265, copyright Dirk Farin and struktur AG, decode HEIC photos. They are used unchanged under the GNU Lesser General Public License, version 3, and are in the file engines/heic.js, which you may replace with your own build. Their source is at https://github.com/strukturag/libheif and https://github.com/strukturag/libde265, and the build's at https://github.com/catdad-experiments/libheif-js.";

function worksOf(notices: Notice[], where: string): Work[] {
	return notices.map(([name, licence, notice]) => ({
		name: `${name} (${where})`,
		licence,
		text: standardText(licence, notice),
	}));
}

export function embeddedWorks(): Work[] {
	return [
		{
			name: "Google ML Kit (phones)",
			licence: "ML Kit Terms of Service",
			text: "ML Kit and its models are copyright Google LLC and are not open source. They are used under the terms at https://developers.google.com/ml-kit/terms.",
		},
		{
			name: "Inter Disambiguated (phones)",
			licence: "OFL-1.1",
			text: `Inter, changed for this app so that its disambiguated forms are the default.\n\n${readText("node_modules/@expo-google-fonts/inter/LICENSE_FONT")}`,
		},
		...worksOf(IN_BROWSERS, "browsers"),
		{
			name: "libheif and libde265 (browsers)",
			licence: "LGPL-3.0",
			text: `${LIBHEIF_NOTICE}\n\n${readText("node_modules/libheif-js/libheif-wasm/LICENSE")}`,
		},
		...worksOf(ON_PHONES, "phones"),
	];
}
