import path from "node:path";
import type { ExpoConfig } from "expo/config";

/** The ids are `shortcutIds` in src/runtime/link-routing.ts. `iconPath` is stroked on a 48-unit square. */
const SHORTCUTS = [
	{
		id: "search",
		title: "Search Library",
		shortTitle: "Search",
		symbol: "magnifyingglass",
		iconPath: "M15,22.5a7.5,7.5 0 1,0 15,0a7.5,7.5 0 1,0 -15,0M28,28l5,5",
	},
	{
		id: "downloads",
		title: "Check Downloads",
		shortTitle: "Downloads",
		symbol: "arrow.down.circle",
		iconPath: "M24,14v14M18,22l6,6l6,-6M16,33h16",
	},
	{
		id: "upcoming",
		title: "Upcoming Releases",
		shortTitle: "Upcoming",
		symbol: "calendar",
		iconPath: "M15,17h18v16h-18zM15,23h18M20,14v5M28,14v5",
	},
	{
		id: "requests",
		title: "Approve Requests",
		shortTitle: "Requests",
		symbol: "checkmark.circle",
		iconPath: "M15,25l6,6l12,-13",
	},
];

const DOCUMENT_TYPES = [
	{
		name: "Torrent",
		identifier: "org.bittorrent.torrent",
		extension: "torrent",
		mimeType: "application/x-bittorrent",
	},
	{
		name: "NZB",
		identifier: "com.newzbin.nzb",
		extension: "nzb",
		mimeType: "application/x-nzb",
	},
];

const infoPlist = {
	// iOS then copies an opened file into Documents/Inbox, where reading needs no security scope.
	LSSupportsOpeningDocumentsInPlace: false,
	CFBundleDocumentTypes: DOCUMENT_TYPES.map(({ name, identifier }) => ({
		CFBundleTypeName: name,
		CFBundleTypeRole: "Viewer",
		LSHandlerRank: "Alternate",
		LSItemContentTypes: [identifier],
	})),
	UTImportedTypeDeclarations: DOCUMENT_TYPES.map(
		({ name, identifier, extension, mimeType }) => ({
			UTTypeIdentifier: identifier,
			UTTypeDescription: name,
			UTTypeConformsTo: ["public.data"],
			UTTypeTagSpecification: {
				"public.filename-extension": [extension],
				"public.mime-type": [mimeType],
			},
		}),
	),
};

const viewFilter = { action: "VIEW", category: ["DEFAULT", "BROWSABLE"] };
const intentFilters = [
	{
		...viewFilter,
		data: DOCUMENT_TYPES.map(({ mimeType }) => ({
			scheme: "content",
			mimeType,
		})),
	},
	// A file manager often knows no MIME type for an NZB.
	{
		...viewFilter,
		data: [
			{ scheme: "content", host: "*", mimeType: "*/*", pathSuffix: ".nzb" },
			// Before Android 12, `pathSuffix` is ignored, and a filter without a path matches every file.
			{ pathPattern: ".*\\\\.nzb" },
		],
	},
];

export function addLinks(config: ExpoConfig, appDirectory: string): ExpoConfig {
	// Expo joins this path to the project root, which is dev/ for the development app.
	const intentsDirectory = path.relative(
		process.cwd(),
		path.join(appDirectory, "app-intents"),
	);
	const schemes = [config.scheme ?? []].flat();
	const iosActions = SHORTCUTS.map(({ id, title, symbol }) => ({
		id,
		title,
		icon: `symbol:${symbol}`,
	}));
	return {
		...config,
		ios: {
			...config.ios,
			scheme: "magnet",
			infoPlist: { ...config.ios?.infoPlist, ...infoPlist },
		},
		android: {
			...config.android,
			scheme: "magnet",
			intentFilters: [
				...(config.android?.intentFilters ?? []),
				...intentFilters,
			],
		},
		plugins: [
			...(config.plugins ?? []),
			["expo-quick-actions", { iosActions }],
			["expo-app-intents", { directory: intentsDirectory }],
			[
				path.join(appDirectory, "plugins/with-android-shortcuts.js"),
				{ scheme: schemes[0], shortcuts: SHORTCUTS },
			],
		],
		experiments: {
			...config.experiments,
			inlineModules: { watchedDirectories: [intentsDirectory] },
		},
	};
}
