const shared = {
	moduleNameMapper: { "^@/(.*)$": "<rootDir>/$1" },
};

module.exports = {
	projects: [
		{
			...shared,
			displayName: "rules",
			testMatch: [
				"<rootDir>/{domain,scripts,services/recognition/browser}/**/*.test.ts",
			],
			transform: {
				"\\.ts$": ["babel-jest", { presets: ["babel-preset-expo"] }],
			},
		},
	],
};
