import { expect, it } from "vitest";
import {
	addCard,
	createPage,
	getColumnCards,
	moveCard,
	removeCards,
} from "../src";

const cards = ["a", "b", "c"].map((id) => ({
	id,
	type: "serviceStatus",
	size: "medium",
}));
const dashboard = cards.reduce(
	(current, card) => addCard(current, "first", card),
	[createPage("first"), createPage("second")],
);

function getOrders(page) {
	return ["single", "left", "right"].map((column) =>
		getColumnCards(page, column)
			.map(({ id }) => id)
			.join(""),
	);
}

it("spreads new cards over both tablet columns", () => {
	expect(getOrders(dashboard[0])).toEqual(["abc", "ac", "b"]);
});

it("keeps the tablet order when the phone order changes", () => {
	const [page] = moveCard(dashboard, cards[2], {
		pageId: "first",
		column: "single",
		beforeCardId: "a",
	});

	expect(getOrders(page)).toEqual(["cab", "ac", "b"]);
});

it("keeps the phone order when a card changes tablet column", () => {
	const [page] = moveCard(dashboard, cards[2], {
		pageId: "first",
		column: "right",
		beforeCardId: "b",
	});

	expect(getOrders(page)).toEqual(["abc", "a", "cb"]);
});

it("moves a card to another page in both layouts", () => {
	const pages = moveCard(dashboard, cards[0], {
		pageId: "second",
		column: "right",
	});

	expect(pages.map(getOrders)).toEqual([
		["bc", "c", "b"],
		["a", "", "a"],
	]);
});

it("removes a card from every order", () => {
	const [page] = removeCards(dashboard, ({ id }) => id === "a");

	expect(page).toMatchObject({
		cards: cards.slice(1),
		left: ["c"],
		right: ["b"],
	});
});
