const TOOLKIT_CATEGORIES = [
	"array",
	"error",
	"function",
	"math",
	"object",
	"predicate",
	"promise",
	"string",
	"util",
];

function getToolkitModule(exportName) {
	const category = TOOLKIT_CATEGORIES.find(
		(name) => exportName in require(`es-toolkit/${name}`),
	);
	return `es-toolkit/${category}/${exportName}`;
}

// Metro does no tree shaking, so these plugins import only the modules that are used.
const modularImportPlugins = [
	"react-native-paper/babel",
	[
		"transform-imports",
		{
			"es-toolkit": {
				transform: getToolkitModule,
				skipDefaultConversion: true,
			},
		},
	],
];

module.exports = (api) => {
	api.cache(true);
	return {
		presets: ["babel-preset-expo"],
		plugins: [["react-native-unistyles/plugin", { root: "src" }]],
		env: { production: { plugins: modularImportPlugins } },
	};
};
