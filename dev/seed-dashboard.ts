import type { AppRuntime } from "@palmrack/mobile/src/runtime/app-runtime";
import {
	addCard,
	type CardSize,
	type CardType,
	createPage,
} from "@palmrack/models";
import { dashboardAtom } from "@palmrack/state";

type CardSpec = [type: CardType, connectionId?: string, size?: CardSize];

export const LIVED_IN_PAGES: CardSpec[][] = [
	[
		["upcoming", "sonarr"],
		["attention"],
		["downloads", "sabnzbd"],
		["completeness", "radarr", "small"],
		["vitals", "unraid", "small"],
		["requests", "seerr"],
		["streams", "plex"],
		["recentlyAdded", "plex"],
	],
	[
		["statsOverview", "tautulli", "large"],
		["collection", "plex"],
		["growth", "plex"],
		["resources", "plex"],
	],
	[
		["vitals", "unraid"],
		["serviceStatus"],
		["downloads", "qbittorrent", "small"],
		["quickAdd", "radarr", "small"],
		["completeness", "sonarr", "large"],
		["vitals", "ssh", "large"],
	],
];

/** Replaces Home with one page for each element of `pages`. */
export function seedDashboard(
	{ store }: AppRuntime,
	pages: CardSpec[][],
): void {
	let dashboard = pages.map((_cards, pageIndex) =>
		createPage(`page-${pageIndex}`),
	);
	for (const [pageIndex, cards] of pages.entries()) {
		for (const [
			cardIndex,
			[type, connectionId, size = "medium"],
		] of cards.entries()) {
			dashboard = addCard(dashboard, `page-${pageIndex}`, {
				id: `card-${pageIndex}-${cardIndex}`,
				type,
				connectionId,
				size,
			});
		}
	}
	store.set(dashboardAtom, () => dashboard);
}
