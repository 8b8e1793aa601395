import { range } from "es-toolkit";
import { expect, it } from "vitest";
import {
	PAGE_SIZE,
	PUSH_DEADLINE_MS,
	toAlert,
	toAlertPage,
} from "../src/alert/alert-page";

function createAlert(id: number, pushState: string, ageMs = 0) {
	const row = {
		id,
		deviceIdHash: "hash",
		connectionId: "sonarr",
		event: "grab",
		title: "Grabbed Echo Valley",
		body: "S02E03",
		target: { type: "queue" },
		pushState,
		createdAt: new Date(Date.now() - ageMs),
	};
	return toAlert(row);
}

it("omits the device's hash from an alert", () => {
	expect(createAlert(1, "pushed")).not.toHaveProperty("deviceIdHash");
});

it("reports an alert that is pending past the deadline as not pushed", () => {
	expect(createAlert(1, "pending", PUSH_DEADLINE_MS).pushState).toBe(
		"notPushed",
	);
});

it("keeps the cursor when there is no new alert", () => {
	expect(toAlertPage([], 4)).toEqual({
		items: [],
		nextCursor: "4",
		hasMore: false,
	});
});

it("stops the cursor before a pending alert", () => {
	const alerts = [
		createAlert(5, "notPushed"),
		createAlert(6, "pending"),
		createAlert(7, "pushed"),
	];

	expect(toAlertPage(alerts, 4).nextCursor).toBe("5");
});

it("asks for no further page while a full page has a pending alert", () => {
	const alerts = range(PAGE_SIZE).map((index) =>
		createAlert(index + 1, "pending"),
	);

	expect(toAlertPage(alerts, 0).hasMore).toBe(false);
});
