import {
	type Connection,
	type Dashboard,
	listCards,
	type Preferences,
} from "@palmrack/models";
import {
	type CachedSnapshot,
	isSnapshotStale,
	SNAPSHOT_STALE_AFTER_MS,
} from "@palmrack/state";
import { formatClockTime, formatMonthDay } from "@palmrack/utils";
import { t } from "i18next";
import { canFeedCard } from "../runtime/card-catalog";
import {
	type SnapshotReader,
	type WidgetDefinition,
	widgetDefinitions,
} from "./definitions";
import { createPalettes } from "./palette";
import type {
	WidgetContent,
	WidgetName,
	WidgetProps,
	WidgetTimeline,
} from "./widget-props";

export interface WidgetSettings {
	/** Includes the disabled connections. */
	connections: Connection[];
	dashboard: Dashboard;
	preferences: Preferences;
}

export interface WidgetInput extends WidgetSettings {
	readSnapshot: SnapshotReader;
	urlScheme: string;
	now: number;
}

/** A widget with one connection takes that of the first Home card of its type, or else the first enabled one. */
export function selectConnections(
	{ cardType, combinedPath }: WidgetDefinition,
	{ connections, dashboard }: WidgetSettings,
): Connection[] {
	const candidates = connections.filter(
		(connection) => connection.enabled && canFeedCard(connection, cardType),
	);
	if (combinedPath) {
		return candidates;
	}
	const card = listCards(dashboard).find(({ type }) => type === cardType);
	const selected =
		candidates.find(({ id }) => id === card?.connectionId) ?? candidates[0];
	return selected ? [selected] : [];
}

function getPath(
	{ combinedPath, tab }: WidgetDefinition,
	connections: Connection[],
): string {
	if (combinedPath && connections.length > 1) {
		return combinedPath;
	}
	return `services/${connections[0]?.id}${tab ? `?tab=${tab}` : ""}`;
}

/** Omits each snapshot that was stale when the newest one arrived, so that one dead host does not grey out the others. */
function omitOutdated(snapshots: CachedSnapshot<unknown>[]) {
	const newestAt = Math.max(...snapshots.map(({ fetchedAt }) => fetchedAt));
	return snapshots.filter(
		({ fetchedAt }) => !isSnapshotStale(fetchedAt, newestAt),
	);
}

function describeSource(
	connections: Connection[],
	includedCount: number,
): string {
	const serviceCount = connections.length;
	if (serviceCount === 1) {
		return connections[0]?.name ?? "";
	}
	return includedCount < serviceCount
		? t("widgets.partialServiceCount", { includedCount, serviceCount })
		: t("widgets.serviceCount", { serviceCount });
}

/** A stale widget can stay unchanged for days, so its time has a date. */
function describeUpdateTime(fetchedAt: number, isStale: boolean): string {
	const time = formatClockTime(fetchedAt);
	return isStale
		? t("widgets.staleSince", { date: formatMonthDay(fetchedAt), time })
		: t("widgets.updatedAt", { time });
}

function createProps(
	name: WidgetName,
	input: WidgetInput,
	path: string,
	content: WidgetContent,
	isStale = false,
): WidgetProps {
	return {
		...content,
		title: t(`widgets.titles.${name}`),
		url: `${input.urlScheme}://${path}`,
		palettes: createPalettes(input.preferences, isStale),
	};
}

/** Returns the props of a widget that no enabled connection can feed. */
function getSetupProps(name: WidgetName, input: WidgetInput): WidgetProps {
	const definition = widgetDefinitions[name];
	const disabledConnection = input.connections.find((connection) =>
		canFeedCard(connection, definition.cardType),
	);
	return disabledConnection
		? createProps(name, input, getPath(definition, [disabledConnection]), {
				headline: t("widgets.disabled.title"),
				caption: t("widgets.disabled.hint"),
			})
		: createProps(name, input, "connections/new", {
				headline: t("widgets.addService.title"),
				caption: t(`widgets.addService.${name}`),
			});
}

/** Returns the widget's props at `input.now`, and those that follow when its data turns stale. */
export function getWidgetTimeline(
	name: WidgetName,
	input: WidgetInput,
): WidgetTimeline {
	const definition = widgetDefinitions[name];
	const connections = selectConnections(definition, input);
	if (connections.length === 0) {
		return { current: getSetupProps(name, input) };
	}

	const path = getPath(definition, connections);
	const snapshots = omitOutdated(
		connections.flatMap(
			(connection) =>
				definition.readSnapshot(connection, input.readSnapshot) ?? [],
		),
	);
	const [firstData, ...otherData] = snapshots.map(({ data }) => data);
	if (firstData === undefined) {
		return {
			current: createProps(name, input, path, {
				headline: t("widgets.noData.title"),
				caption: t("widgets.noData.hint"),
			}),
		};
	}

	const fetchedAt = Math.min(
		...snapshots.map((snapshot) => snapshot.fetchedAt),
	);
	const content = definition.getContent([firstData, ...otherData], {
		now: input.now,
		hidesTitles: input.preferences.appLock,
	});
	const getProps = (isStale: boolean): WidgetProps => ({
		...createProps(name, input, path, content, isStale),
		footer: {
			source: describeSource(connections, snapshots.length),
			updateTime: describeUpdateTime(fetchedAt, isStale),
		},
	});
	return isSnapshotStale(fetchedAt, input.now)
		? { current: getProps(true) }
		: {
				current: getProps(false),
				next: {
					startAt: fetchedAt + SNAPSHOT_STALE_AFTER_MS,
					props: getProps(true),
				},
			};
}
