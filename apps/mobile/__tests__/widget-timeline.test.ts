import { defaultPreferences } from "@palmrack/models";
import {
	createConnection,
	createSnapshotReader,
	createWidgetInput,
	FETCHED_AT,
	STALE_AT,
	TITLE_PATTERN,
	widgetCases,
	widgetInputs,
} from "@palmrack/test/support/widget-fixtures";
import { colord } from "colord";
import { describe, expect, it } from "vitest";
import { INVALID_LINK_PATH, resolveLink } from "../src/runtime/link-routing";
import { getWidgetTimeline } from "../src/widgets/timeline";

describe.each(widgetCases)("$name", ({ name, headline, path }) => {
	const getProps = (input) => getWidgetTimeline(name, input).current;

	it("shows fresh data with its update time", () => {
		const props = getProps(widgetInputs.fresh);

		expect(props.headline).toBe(headline);
		expect(props.footer.updateTime).toMatch(/^Updated 09:41/);
	});

	it("links to the matching screen", () => {
		expect(getProps(widgetInputs.fresh).url).toBe(`palmrack://${path}`);
	});

	it.each(["fresh", "disabled", "empty"])(
		"has a link that the app accepts when %s",
		(state) => {
			const { url } = getProps(widgetInputs[state]);

			expect(resolveLink(url)).not.toBe(INVALID_LINK_PATH);
		},
	);

	it("shows stale data with its date and time", () => {
		const props = getProps(widgetInputs.stale);

		expect(props.headline).toBe(headline);
		expect(props.footer.updateTime).toMatch(/^As of Jan 8, 09:41/);
	});

	it("schedules the stale props 30 minutes after the fetch", () => {
		expect(getWidgetTimeline(name, widgetInputs.fresh).next).toEqual({
			startAt: STALE_AT,
			props: getProps(widgetInputs.stale),
		});
	});

	it("replaces the data of a disabled service with a message", () => {
		const props = getProps(widgetInputs.disabled);

		expect(props.headline).toBe("Service disabled");
		expect(props.detail).toBeUndefined();
	});

	it("offers to add a service when none can feed it", () => {
		expect(getProps(widgetInputs.empty)).toMatchObject({
			caption: expect.stringMatching(/^Add /),
			url: "palmrack://connections/new",
		});
	});

	it("says when its service has no snapshot", () => {
		const input = createWidgetInput({ readSnapshot: () => undefined });

		expect(getProps(input).headline).toBe("No data yet");
	});

	it("has counts and no titles while the app lock is on", () => {
		const timeline = getWidgetTimeline(name, widgetInputs.locked);

		expect(timeline.current.headline).toBe(headline);
		expect(JSON.stringify(timeline)).not.toMatch(TITLE_PATTERN);
	});
});

describe("a widget with several connections", () => {
	const connections = [createConnection("sabnzbd"), createConnection("nzbget")];

	it("adds up their data and links to the combined screen", () => {
		const { current } = getWidgetTimeline(
			"DownloadQueue",
			createWidgetInput({ connections }),
		);

		expect(current).toMatchObject({
			headline: "25 MB/s",
			url: "palmrack://activity",
		});
	});

	it("omits a connection that stopped answering, and says so", () => {
		const readSnapshot = (resource) => ({
			...createSnapshotReader()(resource),
			fetchedAt: resource.connectionId === "nzbget" ? FETCHED_AT : STALE_AT,
		});

		const { current } = getWidgetTimeline(
			"DownloadQueue",
			createWidgetInput({ connections, readSnapshot, now: STALE_AT }),
		);

		expect(current).toMatchObject({
			headline: "12.5 MB/s",
			footer: { source: "1 of 2 services" },
		});
	});

	it("shows the server of the matching Home card", () => {
		const input = createWidgetInput({
			connections: [createConnection("plex"), createConnection("jellyfin")],
			dashboard: [{ cards: [{ type: "growth", connectionId: "jellyfin" }] }],
		});

		expect(getWidgetTimeline("CollectionGrowth", input).current.url).toContain(
			"services/jellyfin",
		);
	});
});

describe("palettes", () => {
	const getPalettes = (preferences, now = FETCHED_AT) =>
		getWidgetTimeline(
			"ServerStats",
			createWidgetInput({
				now,
				preferences: { ...defaultPreferences, ...preferences },
			}),
		).current.palettes;

	it("use the chosen accent until the data is stale", () => {
		expect(
			getPalettes({ accentHex: "#ff8800" }, STALE_AT - 1).dark.accentFill,
		).toBe("#ff8800");
	});

	it.each(["light", "dark"])(
		"have only greys for stale data in %s mode",
		(scheme) => {
			const colors = Object.values(getPalettes({}, STALE_AT)[scheme]).flat();

			expect(colors.filter((color) => colord(color).toHsl().s > 10)).toEqual(
				[],
			);
		},
	);

	it("follow a fixed colour scheme in both system appearances", () => {
		expect(getPalettes({ colorScheme: "dark" }).light).toEqual(
			getPalettes({}).dark,
		);
	});
});
