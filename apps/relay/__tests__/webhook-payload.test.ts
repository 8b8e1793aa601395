import * as v from "valibot";
import { assert, describe, expect, it } from "vitest";
import { toWebPushPayload } from "../src/push/web-push-client";
import {
	toAlertContent,
	webhookPayloadSchema,
} from "../src/webhook/payloads/webhook-payload";

function parseAlert(body: object) {
	return toAlertContent(v.parse(webhookPayloadSchema, body));
}

describe("Servarr payloads", () => {
	const series = { id: 7, title: "Echo Valley" };

	it("summarises a season pack", () => {
		const episodes = [1, 2, 3].map((episodeNumber) => ({
			seasonNumber: 2,
			episodeNumber,
		}));

		expect(parseAlert({ eventType: "Grab", series, episodes })?.body).toBe(
			"S02E01 and 2 more",
		);
	});

	it("keeps only the display text and the target of an import", () => {
		const alert = parseAlert({
			eventType: "Download",
			instanceName: "Radarr 4K",
			movie: {
				id: 12,
				title: "Drift",
				year: 2024,
				folderPath: "/movies/Drift",
			},
			movieFile: { path: "/movies/Drift/Drift.mkv" },
		});

		expect(alert).toEqual({
			event: "import",
			title: "Imported Drift (2024)",
			body: "Radarr 4K",
			target: { type: "libraryItem", id: "12" },
		});
	});

	it("names an upgrade", () => {
		expect(
			parseAlert({ eventType: "Download", series, isUpgrade: true })?.title,
		).toBe("Upgraded Echo Valley");
	});

	it.each([
		{ eventType: "Grab", albums: [{ title: "Low Tide" }] },
		{ eventType: "Download", album: { title: "Low Tide" } },
	])("names the album of a Lidarr $eventType", (payload) => {
		expect(
			parseAlert({ ...payload, artist: { id: 3, name: "Élan" } })?.body,
		).toBe("Low Tide");
	});

	it("names the release of a Prowlarr grab and opens the service", () => {
		const alert = parseAlert({
			eventType: "Grab",
			release: { releaseTitle: "Drift.2024.1080p" },
		});

		expect(alert).toMatchObject({
			title: "Grabbed Drift.2024.1080p",
			target: { type: "service" },
		});
	});

	it.each([
		["warning", "healthWarning"],
		["error", "healthError"],
	])("maps the health level %s to %s", (level, event) => {
		expect(parseAlert({ eventType: "Health", level })).toMatchObject({
			event,
			target: { type: "health" },
		});
	});

	it("removes an indexer's key from a health message", () => {
		const alert = parseAlert({
			eventType: "Health",
			message: "GET https://indexer.test/api?apikey=abc failed",
		});

		expect(alert?.body).toBe("GET indexer.test failed");
	});

	it("does not report the placeholder title of a Test event", () => {
		expect(parseAlert({ eventType: "Test", series })).toMatchObject({
			event: "test",
			title: "Test alert",
		});
	});

	it("raises the alert although optional fields are malformed", () => {
		expect(
			parseAlert({ eventType: "Grab", series, episodes: null, release: 5 })
				?.title,
		).toBe("Grabbed Echo Valley");
	});

	it.each(["HealthRestored", "Rename"])("ignores %s", (eventType) => {
		expect(parseAlert({ eventType, level: "error" })).toBeUndefined();
	});
});

describe("Seerr payloads", () => {
	const parseRequest = (notificationType: string, username: string) =>
		parseAlert({
			notification_type: notificationType,
			subject: "Drift (2024)",
			request: { request_id: "41", requestedBy_username: username },
		});

	it("opens a pending request", () => {
		expect(parseRequest("MEDIA_PENDING", "Maya")).toEqual({
			event: "request",
			title: "New request for Drift (2024)",
			body: "Maya is waiting for your approval.",
			target: { type: "request", id: "41" },
		});
	});

	it("keeps no email address", () => {
		expect(parseRequest("MEDIA_PENDING", "maya@example.test")?.body).toBe(
			"maya is waiting for your approval.",
		);
	});

	it("ignores a request that needs no approval", () => {
		expect(parseRequest("MEDIA_AUTO_APPROVED", "Maya")).toBeUndefined();
	});

	it("accepts the test notification", () => {
		expect(
			parseAlert({
				notification_type: "TEST_NOTIFICATION",
				subject: "Test Notification",
				request: null,
			})?.event,
		).toBe("test");
	});
});

describe("display text", () => {
	const parseHealth = (text: string) =>
		parseAlert({ eventType: "Health", instanceName: text, message: text });

	it("replaces control characters", () => {
		expect(parseHealth("first\0\r\nsecond")?.body).toBe("first second");
	});

	it("does not split a surrogate pair", () => {
		expect(parseHealth("🎬".repeat(1_000))?.body).toMatch(/^🎬+…$/u);
	});

	it("fits the longest alert in one Web Push message", () => {
		// RFC 8291: 4,096 bytes, less the header, padding and tag.
		const maxPlaintextBytes = 3_993;
		const content = parseHealth("進".repeat(5_000));
		assert(content);
		const longestId = "x".repeat(64);

		const payload = toWebPushPayload({
			...content,
			id: "2147483647",
			connectionId: longestId,
			target: { type: "libraryItem", id: longestId },
			createdAt: 0,
			pushState: "pending",
		});

		expect(Buffer.byteLength(payload)).toBeLessThan(maxPlaintextBytes);
	});
});
