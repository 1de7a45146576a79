const appImports = { "^@/(.*)$": "<rootDir>/$1" };

function phoneProject(platform) {
	const preset = require(`jest-expo/${platform}/jest-preset`);
	return {
		preset: `jest-expo/${platform}`,
		displayName: platform,
		testMatch: ["<rootDir>/{app,services}/**/*.test.{ts,tsx}"],
		moduleNameMapper: {
			...appImports,
			// Metro takes the source, whose gesture callbacks Babel can turn into worklets.
			"^react-native-gesture-handler/ReanimatedSwipeable$":
				"<rootDir>/node_modules/react-native-gesture-handler/src/components/ReanimatedSwipeable",
			"^lucide-react-native/icons/(.*)$":
				"<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js",
		},
		transform: {
			"\\.[jt]sx?$": [
				"babel-jest",
				{
					presets: ["babel-preset-expo"],
					caller: { name: "metro", bundler: "jest", platform },
				},
			],
		},
		transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
			pattern.replace("(?!(", "(?!(@shopify/flash-list|"),
		),
		setupFilesAfterEnv: ["<rootDir>/test/setup.ts"],
	};
}

module.exports = {
	testTimeout: 300_000,
	projects: [
		{
			displayName: "rules",
			moduleNameMapper: appImports,
			testMatch: ["<rootDir>/{domain,scripts,modules}/**/*.test.ts"],
			transform: {
				"\\.ts$": ["babel-jest", { presets: ["babel-preset-expo"] }],
			},
		},
		phoneProject("ios"),
		phoneProject("android"),
	],
};
