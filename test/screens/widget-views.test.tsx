import {
	publishIosWidget,
	renderAndroidWidget,
	renderIosWidget,
} from "../support/render-widget";
import {
	createSnapshotReader,
	createWidgetInput,
	STALE_AT,
	TITLE_PATTERN,
	widgetCases,
	widgetInputs,
} from "../support/widget-fixtures";

describe.each([
	// Black at 62%, as #RRGGBBAA and as #AARRGGBB.
	{ platform: "iOS", renderWidget: renderIosWidget, staleColor: "#0000009e" },
	{
		platform: "Android",
		renderWidget: renderAndroidWidget,
		staleColor: "#9e000000",
	},
])("on $platform", ({ renderWidget, staleColor }) => {
	describe.each(widgetCases)(
		"$name",
		({ name, headline, detailPattern, path }) => {
			it.each(["small", "medium"])(
				"shows fresh data and its time at the %s size",
				async (size) => {
					const { texts } = await renderWidget(name, widgetInputs.fresh, {
						size,
					});

					expect(texts).toEqual(
						expect.arrayContaining([
							headline,
							expect.stringMatching(detailPattern),
							expect.stringMatching(/^Updated 09:41/),
						]),
					);
				},
			);

			it("opens the matching screen", async () => {
				const { url } = await renderWidget(name, widgetInputs.fresh);

				expect(url).toBe(`palmrack://${path}`);
			});

			it("shows stale data in grey with its date", async () => {
				const { texts, titleColor } = await renderWidget(
					name,
					widgetInputs.stale,
				);

				expect(titleColor).toBe(staleColor);
				expect(texts.join()).toContain("As of Jan 8");
			});

			it("says that its service is disabled", async () => {
				const { texts } = await renderWidget(name, widgetInputs.disabled);

				expect(texts).toContain("Service disabled");
				expect(texts).not.toContain(headline);
			});

			it("says which service to add", async () => {
				const { texts } = await renderWidget(name, widgetInputs.empty);

				expect(texts).toContainEqual(expect.stringMatching(/^Add /));
			});

			it("shows counts and no titles while the app lock is on", async () => {
				const view = await renderWidget(name, widgetInputs.locked);

				expect(view.texts).toContain(headline);
				expect(JSON.stringify(view)).not.toMatch(TITLE_PATTERN);
			});
		},
	);

	it("uses the dark palette in the dark appearance", async () => {
		const { titleColor } = await renderWidget(
			"ServerStats",
			widgetInputs.fresh,
			{ scheme: "dark" },
		);

		expect(titleColor).toBe("#14b8a6");
	});

	it.each([
		["small", 1],
		["large", 3],
	])(
		"fits the number of rows to the %s size",
		async (size, expectedRowCount) => {
			const { texts } = await renderWidget(
				"DownloadQueue",
				widgetInputs.fresh,
				{ size },
			);

			expect(texts.filter((text) => TITLE_PATTERN.test(text))).toHaveLength(
				expectedRowCount,
			);
		},
	);
});

it("gives iOS a stale entry for 30 minutes after the fetch", async () => {
	const { entries } = await publishIosWidget(
		"DownloadQueue",
		widgetInputs.fresh,
	);

	expect(entries[1].date).toEqual(new Date(STALE_AT));
	expect(entries[1].props.footer.updateTime).toMatch(/^As of/);
});

it("gives iOS no undefined value, which UserDefaults cannot store", async () => {
	const readSnapshot = createSnapshotReader({
		"library/upcoming": { items: [] },
	});

	const { entries } = await publishIosWidget(
		"UpcomingReleases",
		createWidgetInput({ readSnapshot }),
	);

	expect(Object.keys(entries[0].props)).not.toContain("detail");
});

it("gives TalkBack the text of an Android widget", async () => {
	const { accessibilityLabel } = await renderAndroidWidget(
		"ServerStats",
		widgetInputs.fresh,
	);

	expect(accessibilityLabel).toContain("12 TB · free storage · CPU 23%");
});
