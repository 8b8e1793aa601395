import { type CapabilityName, hasCapability } from "@palmrack/api";
import {
	addCard,
	type CardType,
	type Connection,
	cardTypes,
	type Dashboard,
	listCards,
	type WidgetCard,
} from "@palmrack/models";
import { createId } from "@palmrack/state";

/** The capabilities that can feed each card type. A type without any covers every service. */
const cardCapabilities: Record<CardType, CapabilityName[]> = {
	attention: [],
	downloads: ["downloads"],
	requests: ["mediaRequests"],
	upcoming: ["library"],
	completeness: ["library"],
	quickAdd: ["library"],
	streams: ["streams"],
	recentlyAdded: ["resourceMetrics"],
	statsOverview: ["playbackStats"],
	collection: ["collection"],
	growth: ["collection"],
	resources: ["resourceMetrics"],
	vitals: ["nas", "shell"],
	serviceStatus: [],
};

export function isGlobalCardType(type: CardType): boolean {
	return cardCapabilities[type].length === 0;
}

export function canFeedCard(
	{ kind }: Pick<Connection, "kind">,
	type: CardType,
): boolean {
	return cardCapabilities[type].some((capability) =>
		hasCapability(kind, capability),
	);
}

export function createCard(type: CardType, connectionId?: string): WidgetCard {
	return { id: createId(), type, connectionId, size: "medium" };
}

/** Adds a new connection's most useful card to the first page, and the status card to an empty Home. */
export function addDefaultCards(
	dashboard: Dashboard,
	connection: Pick<Connection, "id" | "kind">,
): Dashboard {
	const existingCards = listCards(dashboard);
	// `cardTypes` lists each capability's most useful card first.
	const type = cardTypes.find((candidate) =>
		canFeedCard(connection, candidate),
	);
	const needsStatusCard = type
		? existingCards.length === 0
		: !existingCards.some((card) => card.type === "serviceStatus");
	const newCards = [
		...(needsStatusCard ? [createCard("serviceStatus")] : []),
		...(type ? [createCard(type, connection.id)] : []),
	];
	const firstPageId = dashboard[0]?.id ?? "";
	return newCards.reduce(
		(current, card) => addCard(current, firstPageId, card),
		dashboard,
	);
}
