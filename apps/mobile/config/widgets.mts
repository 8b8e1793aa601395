import { createRequire } from "node:module";
import path from "node:path";
import { kebabCase } from "es-toolkit";
import type { ExpoConfig } from "expo/config";
import type { WidgetName } from "../src/widgets/widget-props.ts";

/** The shortest period that Android permits. */
const UPDATE_PERIOD_MS = 30 * 60_000;
const FONT_VARIANTS = ["400Regular", "500Medium", "600SemiBold"];

interface GalleryEntry {
	label: string;
	description: string;
	hasLargeSize?: boolean;
}

const galleryEntries: Record<WidgetName, GalleryEntry> = {
	DownloadQueue: {
		label: "Download Queue",
		description: "Speed and progress across your download clients.",
		hasLargeSize: true,
	},
	UpcomingReleases: {
		label: "Upcoming Releases",
		description: "The next episodes, movies and albums.",
		hasLargeSize: true,
	},
	ServerStats: {
		label: "Server Stats",
		description: "CPU, memory and storage of your server.",
	},
	StatsOverview: {
		label: "Stats Overview",
		description: "Plays on your media server in the last 7 days.",
	},
	CollectionBreakdown: {
		label: "Collection Breakdown",
		description: "Your collection by library.",
	},
	CollectionGrowth: {
		label: "Collection Growth",
		description: "How your collection grew in the last 12 months.",
	},
};

function getIosOptions(applicationId: string | undefined) {
	return {
		bundleIdentifier: `${applicationId}.widgets`,
		groupIdentifier: `group.${applicationId}`,
		widgets: Object.entries(galleryEntries).map(
			([name, { label, description, hasLargeSize }]) => ({
				name,
				displayName: label,
				description,
				ios: {
					supportedFamilies: [
						"systemSmall",
						"systemMedium",
						...(hasLargeSize ? ["systemLarge"] : []),
					],
					// The view has its own padding, because iOS 16 adds no margins.
					contentMarginsDisabled: true,
				},
			}),
		),
	};
}

function getAndroidOptions(appDirectory: string) {
	const { resolve } = createRequire(path.join(appDirectory, "package.json"));
	return {
		fonts: FONT_VARIANTS.map((variant) =>
			resolve(`@expo-google-fonts/rubik/${variant}/Rubik_${variant}.ttf`),
		),
		widgets: Object.entries(galleryEntries).map(
			([name, { label, description }]) => ({
				name,
				label,
				description,
				previewImage: path.join(
					appDirectory,
					`assets/widgets/${kebabCase(name)}.webp`,
				),
				minWidth: "110dp",
				minHeight: "110dp",
				targetCellWidth: 4,
				targetCellHeight: 2,
				resizeMode: "horizontal|vertical",
				updatePeriodMillis: UPDATE_PERIOD_MS,
			}),
		),
	};
}

export function addWidgets(
	config: ExpoConfig,
	appDirectory: string,
): ExpoConfig {
	return {
		...config,
		plugins: [
			...(config.plugins ?? []),
			"expo-background-task",
			["expo-widgets", getIosOptions(config.ios?.bundleIdentifier)],
			["react-native-android-widget", getAndroidOptions(appDirectory)],
		],
	};
}
