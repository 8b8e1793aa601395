import { hasCapability } from "@palmrack/api";
import type { CardType, Connection } from "@palmrack/models";
import type { CachedSnapshot } from "@palmrack/state";
import { getDownloadQueueResource } from "../queries/downloads";
import { getUpcomingResource } from "../queries/library/activity";
import {
	getCollectionGrowthResource,
	getCollectionLibrariesResource,
	getPlaybackStatsResource,
} from "../queries/media";
import { getArrayResource, getNasVitalsResource } from "../queries/nas";
import type { Resource } from "../queries/resource";
import { getSshVitalsResource } from "../queries/ssh/resources";
import { getCollectionBreakdownContent } from "./content/collection-breakdown";
import { getCollectionGrowthContent } from "./content/collection-growth";
import { getDownloadQueueContent } from "./content/download-queue";
import {
	getServerStatsContent,
	type ServerStats,
} from "./content/server-stats";
import {
	getStatsOverviewContent,
	STATS_DAY_COUNT,
} from "./content/stats-overview";
import { getUpcomingReleasesContent } from "./content/upcoming-releases";
import type { ContentOptions, WidgetContent, WidgetName } from "./widget-props";

export type SnapshotReader = <Data>(
	resource: Resource<Data>,
) => CachedSnapshot<Data> | undefined;

/** What a widget fetches from one connection, and how it reads the result. */
interface WidgetSource<Data> {
	getResources(connection: Connection): Resource<unknown>[];
	readSnapshot(
		connection: Connection,
		read: SnapshotReader,
	): CachedSnapshot<Data> | undefined;
}

interface WidgetOptions<Data> {
	/** The Home card that the same connections can feed. */
	cardType: CardType;
	/** The service tab that a tap opens. The default is the first tab. */
	tab?: string;
	/** Set on a widget that combines all of its connections. A tap opens it when there are several. */
	combinedPath?: string;
	/** `data` has one element for each connection. */
	getContent(data: [Data, ...Data[]], options: ContentOptions): WidgetContent;
}

export type WidgetDefinition = WidgetSource<unknown> & WidgetOptions<unknown>;

/** Checks that `options.getContent` accepts the data of `source`. */
function defineWidget<Data>(
	source: WidgetSource<Data>,
	options: WidgetOptions<NoInfer<Data>>,
): WidgetDefinition {
	return { ...source, ...options };
}

function createSource<Data>(
	getResource: (connectionId: string) => Resource<Data>,
): WidgetSource<Data> {
	return {
		getResources: ({ id }) => [getResource(id)],
		readSnapshot: ({ id }, read) => read(getResource(id)),
	};
}

const serverSource: WidgetSource<ServerStats> = {
	getResources: ({ id, kind }) =>
		hasCapability(kind, "nas")
			? [getNasVitalsResource(id), getArrayResource(id)]
			: [getSshVitalsResource(id)],
	readSnapshot({ id }, read) {
		const snapshot =
			read(getNasVitalsResource(id)) ?? read(getSshVitalsResource(id));
		const array = read(getArrayResource(id))?.data;
		return (
			snapshot && { ...snapshot, data: { vitals: snapshot.data.latest, array } }
		);
	},
};

export const widgetDefinitions: Record<WidgetName, WidgetDefinition> = {
	DownloadQueue: defineWidget(createSource(getDownloadQueueResource), {
		cardType: "downloads",
		tab: "queue",
		combinedPath: "activity",
		getContent: getDownloadQueueContent,
	}),
	UpcomingReleases: defineWidget(createSource(getUpcomingResource), {
		cardType: "upcoming",
		tab: "upcoming",
		combinedPath: "calendar",
		getContent: getUpcomingReleasesContent,
	}),
	ServerStats: defineWidget(serverSource, {
		cardType: "vitals",
		getContent: ([stats]) => getServerStatsContent(stats),
	}),
	StatsOverview: defineWidget(
		createSource((id) => getPlaybackStatsResource(id, STATS_DAY_COUNT)),
		{
			cardType: "statsOverview",
			tab: "stats",
			getContent: ([stats]) => getStatsOverviewContent(stats),
		},
	),
	CollectionBreakdown: defineWidget(
		createSource(getCollectionLibrariesResource),
		{
			cardType: "collection",
			tab: "collection",
			getContent: ([libraries], options) =>
				getCollectionBreakdownContent(libraries.items, options),
		},
	),
	CollectionGrowth: defineWidget(createSource(getCollectionGrowthResource), {
		cardType: "growth",
		tab: "collection",
		getContent: ([growth], options) =>
			getCollectionGrowthContent(growth, options),
	}),
};
