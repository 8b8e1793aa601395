import * as v from "valibot";

export const cardTypes = [
	"attention",
	"downloads",
	"requests",
	"upcoming",
	"completeness",
	"quickAdd",
	"streams",
	"recentlyAdded",
	"statsOverview",
	"collection",
	"growth",
	"resources",
	"vitals",
	"serviceStatus",
] as const;
export type CardType = (typeof cardTypes)[number];

export const cardSizes = ["small", "medium", "large"] as const;
export type CardSize = (typeof cardSizes)[number];

const widgetCardSchema = v.object({
	id: v.string(),
	type: v.picklist(cardTypes),
	/** Absent on a card that covers every service. */
	connectionId: v.optional(v.string()),
	size: v.picklist(cardSizes),
});
export type WidgetCard = v.InferOutput<typeof widgetCardSchema>;

const dashboardPageSchema = v.object({
	id: v.string(),
	/** In the order of the one-column layout. */
	cards: v.array(widgetCardSchema),
	/** Card ids in the order of each column of the two-column layout. */
	left: v.array(v.string()),
	right: v.array(v.string()),
});
export type DashboardPage = v.InferOutput<typeof dashboardPageSchema>;
export type DashboardColumn = "single" | "left" | "right";

export const dashboardSchema = v.pipe(
	v.array(dashboardPageSchema),
	v.nonEmpty(),
);
export type Dashboard = DashboardPage[];

export interface CardPosition {
	pageId: string;
	column: DashboardColumn;
	/** Absent for the end of the column. */
	beforeCardId?: string;
}

export function createPage(id: string): DashboardPage {
	return { id, cards: [], left: [], right: [] };
}

export function listCards(dashboard: Dashboard): WidgetCard[] {
	return dashboard.flatMap((page) => page.cards);
}

export function getColumnCards(
	page: DashboardPage,
	column: DashboardColumn,
): WidgetCard[] {
	return column === "single"
		? page.cards
		: page[column].flatMap((cardId) =>
				page.cards.filter(({ id }) => id === cardId),
			);
}

function updatePage(
	dashboard: Dashboard,
	pageId: string,
	update: (page: DashboardPage) => DashboardPage,
): Dashboard {
	return dashboard.map((page) => (page.id === pageId ? update(page) : page));
}

/** Returns the tablet column whose last row has room for `card`, or else the one with fewer rows. */
function chooseColumn(page: DashboardPage, card: WidgetCard): "left" | "right" {
	const countRows = (column: DashboardColumn) =>
		getColumnCards(page, column).reduce(
			(rowCount, { size }) => rowCount + (size === "small" ? 0.5 : 1),
			0,
		);
	const halfFilledColumn = (["left", "right"] as const).find(
		(column) => !Number.isInteger(countRows(column)),
	);
	if (card.size === "small" && halfFilledColumn) {
		return halfFilledColumn;
	}
	return countRows("left") <= countRows("right") ? "left" : "right";
}

/** Appends `card` to the page in both layouts. */
export function addCard(
	dashboard: Dashboard,
	pageId: string,
	card: WidgetCard,
): Dashboard {
	return updatePage(dashboard, pageId, (page) => {
		const column = chooseColumn(page, card);
		return {
			...page,
			cards: [...page.cards, card],
			[column]: [...page[column], card.id],
		};
	});
}

export function removeCards(
	dashboard: Dashboard,
	isRemoved: (card: WidgetCard) => boolean,
): Dashboard {
	return dashboard.map((page) => {
		const cards = page.cards.filter((card) => !isRemoved(card));
		const isKept = (cardId: string) => cards.some(({ id }) => id === cardId);
		return {
			...page,
			cards,
			left: page.left.filter(isKept),
			right: page.right.filter(isKept),
		};
	});
}

export function resizeCard(
	dashboard: Dashboard,
	cardId: string,
	size: CardSize,
): Dashboard {
	return dashboard.map((page) => ({
		...page,
		cards: page.cards.map((card) =>
			card.id === cardId ? { ...card, size } : card,
		),
	}));
}

function insertBefore<Item>(
	items: Item[],
	item: Item,
	isSuccessor: (candidate: Item) => boolean,
): Item[] {
	const index = items.findIndex(isSuccessor);
	return index === -1
		? [...items, item]
		: [...items.slice(0, index), item, ...items.slice(index)];
}

/** Changes the order of `position.column` alone, so the other layout keeps its own. */
export function moveCard(
	dashboard: Dashboard,
	card: WidgetCard,
	{ pageId, column, beforeCardId }: CardPosition,
): Dashboard {
	const isMovedCard = ({ id }: WidgetCard) => id === card.id;
	const targetPage = dashboard.find(({ id }) => id === pageId);
	if (!targetPage || beforeCardId === card.id) {
		return dashboard;
	}
	const dashboardWithCardOnPage = targetPage.cards.some(isMovedCard)
		? dashboard
		: addCard(removeCards(dashboard, isMovedCard), pageId, card);
	return updatePage(dashboardWithCardOnPage, pageId, (page) => {
		if (column === "single") {
			const otherCards = page.cards.filter(
				(candidate) => !isMovedCard(candidate),
			);
			return {
				...page,
				cards: insertBefore(otherCards, card, ({ id }) => id === beforeCardId),
			};
		}
		const columns = {
			left: page.left.filter((id) => id !== card.id),
			right: page.right.filter((id) => id !== card.id),
		};
		return {
			...page,
			...columns,
			[column]: insertBefore(
				columns[column],
				card.id,
				(id) => id === beforeCardId,
			),
		};
	});
}
