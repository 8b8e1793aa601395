import {
	addCard,
	type Connection,
	createPage,
	type Dashboard,
	getColumnCards,
	listCards,
	moveCard,
	removeCards,
	type ServiceKind,
} from "@palmrack/models";
import { differenceBy, sortBy, uniqBy } from "es-toolkit";
import type { AppStore } from "./app-store";
import { connectionsAtom, writeConnectionAtom } from "./connections";
import { dashboardAtom } from "./dashboard";
import { preferencesAtom } from "./preferences";
import { type SettingsFile, SettingsFileError } from "./settings-file";

/** Returns the base URL without any credentials in it, or undefined when `url` is invalid. */
type UrlNormalizer = (url: string, kind: ServiceKind) => string | undefined;

function toConnections(
	settings: SettingsFile,
	normalizeUrl: UrlNormalizer,
): Connection[] {
	const connections = settings.connections.map((connection, index) => {
		const requireUrl = (field: "primaryUrl" | "fallbackUrl") => {
			const url = normalizeUrl(connection[field] ?? "", connection.kind);
			if (!url) {
				throw new SettingsFileError(
					"invalidField",
					`connections.${index}.${field}`,
				);
			}
			return url;
		};
		if (
			settings.connections.findIndex(({ id }) => id === connection.id) !== index
		) {
			throw new SettingsFileError("invalidField", `connections.${index}.id`);
		}
		return {
			...connection,
			primaryUrl: requireUrl("primaryUrl"),
			fallbackUrl: connection.fallbackUrl
				? requireUrl("fallbackUrl")
				: undefined,
			identityExemptHosts: [],
		};
	});
	return sortBy(connections, ["sortIndex"]);
}

/**
 * Maps each imported id to that of the stored connection with the same id, or
 * else the same kind and address. A stored connection matches only once,
 * because two connections can use one address with different logins.
 */
function matchStoredIds(
	storedConnections: Connection[],
	importedConnections: Connection[],
): Map<string, string | undefined> {
	const localIds = new Map<string, string | undefined>();
	let unmatchedConnections = differenceBy(
		storedConnections,
		importedConnections,
		({ id }) => id,
	);
	for (const { id, kind, primaryUrl } of importedConnections) {
		const match =
			storedConnections.find((stored) => stored.id === id) ??
			unmatchedConnections.find(
				(stored) => stored.kind === kind && stored.primaryUrl === primaryUrl,
			);
		unmatchedConnections = unmatchedConnections.filter(
			(stored) => stored !== match,
		);
		localIds.set(id, match?.id);
	}
	return localIds;
}

/** Adds the imported cards that Home lacks, each to the page and column that it was exported from. */
function mergeDashboards(stored: Dashboard, imported: Dashboard): Dashboard {
	const storedCards = listCards(stored);
	const newPages = removeCards(imported, ({ id, type, connectionId }) =>
		storedCards.some(
			(card) =>
				card.id === id ||
				(card.type === type && card.connectionId === connectionId),
		),
	).filter((page) => page.cards.length > 0);
	let dashboard = uniqBy(
		[...stored, ...newPages.map(({ id }) => createPage(id))],
		(page) => page.id,
	);
	for (const page of newPages) {
		for (const card of page.cards) {
			dashboard = addCard(dashboard, page.id, card);
		}
		for (const column of ["left", "right"] as const) {
			for (const card of getColumnCards(page, column)) {
				dashboard = moveCard(dashboard, card, { pageId: page.id, column });
			}
		}
	}
	return dashboard;
}

/**
 * Merges `settings` into the store and returns the number of added connections.
 * A stored connection is never changed, so its secret cannot reach a new host.
 */
export function importSettings(
	store: AppStore,
	settings: SettingsFile,
	normalizeUrl: UrlNormalizer,
): number {
	const storedConnections = store.get(connectionsAtom);
	const importedConnections = toConnections(settings, normalizeUrl);
	const localIds = matchStoredIds(storedConnections, importedConnections);
	const toLocalId = (id: string) => localIds.get(id) ?? id;

	const newConnections = importedConnections.filter(
		({ id }) => localIds.get(id) === undefined,
	);
	const firstSortIndex = (storedConnections.at(-1)?.sortIndex ?? -1) + 1;
	for (const [index, connection] of newConnections.entries()) {
		store.set(writeConnectionAtom, {
			...connection,
			sortIndex: firstSortIndex + index,
		});
	}

	const importedDashboard = removeCards(
		settings.dashboard,
		({ connectionId }) =>
			connectionId !== undefined && !localIds.has(connectionId),
	).map((page) => ({
		...page,
		cards: page.cards.map((card) => ({
			...card,
			connectionId: card.connectionId && toLocalId(card.connectionId),
		})),
	}));
	store.set(dashboardAtom, (dashboard) =>
		mergeDashboards(dashboard, importedDashboard),
	);
	store.set(preferencesAtom, {
		...settings.preferences,
		tabOrder: settings.preferences.tabOrder.map(toLocalId),
	});
	return newConnections.length;
}
