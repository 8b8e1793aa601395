import { PROPERTY_PARAMETERS } from "@palmrack/test/support/property-parameters";
import * as fc from "fast-check";
import { expect, it } from "vitest";
import { INVALID_LINK_PATH, resolveLink } from "../src/runtime/link-routing";

const SAFE_PATHNAMES = [
	"/",
	"/activity",
	"/calendar",
	"/settings",
	"/connections/new",
	"/alerts/open",
	"/links/shortcut",
	"/links/service",
	"/links/download",
	INVALID_LINK_PATH,
];

const textArbitrary = fc.string({ unit: "binary", minLength: 1 });
const routeArbitrary = fc.constantFrom(
	"",
	"search",
	"settings",
	"services/sonarr",
	"connections/new",
	"alerts/open",
	"shortcuts",
	"links/download",
);
const suffixArbitrary = fc.oneof(
	fc.constant(""),
	fc.constantFrom(
		"/..",
		"/%2e%2e/settings",
		"/library/releases",
		"%2Flibrary%2Freleases",
		"/requests",
		"#",
	),
	textArbitrary,
);
const paramArbitrary = fc.tuple(
	fc.oneof(
		fc.constantFrom("tab", "term", "screen", "params", "%73creen"),
		textArbitrary,
	),
	fc.oneof(fc.constantFrom("x%26screen=y", "%", "\ud83d"), textArbitrary),
);
const linkArbitrary = fc
	.tuple(
		fc.constantFrom(
			"palmrack://",
			"palmrack:///",
			"/",
			"//",
			"magnet:",
			"content://",
		),
		routeArbitrary,
		suffixArbitrary,
		fc.array(paramArbitrary),
	)
	.map(
		([prefix, route, suffix, params]) =>
			`${prefix}${route}${suffix}?${params.map((param) => param.join("=")).join("&")}`,
	);

function resolveToUrl(link: string): URL {
	return new URL(resolveLink(link), "app://root");
}

it.each([
	["palmrack://", "/"],
	["http://metro.test:8081", "/"],
	["palmrack-dev:///calendar/", "/calendar"],
	[
		"palmrack://connections/new?primaryUrl=http://other.test",
		"/connections/new",
	],
	["palmrack://alerts/open?alertId=7", "/alerts/open?alertId=7"],
	[
		"palmrack://services/a-1?tab=queue&term=x",
		"/links/service?connectionId=a-1&tab=queue",
	],
	["palmrack://services/a-1/library/releases?itemId=1", INVALID_LINK_PATH],
	["/services/a-1/subtitles/search", INVALID_LINK_PATH],
	["palmrack://connections/discovery", INVALID_LINK_PATH],
	["palmrack://shortcuts/constructor", INVALID_LINK_PATH],
	["magnet:?xt=urn:btih:123", INVALID_LINK_PATH],
])("resolves %s to %s", (link, expectedPath) => {
	expect(resolveLink(link)).toBe(expectedPath);
});

it("resolves any link to a safe route", async () => {
	const property = fc.asyncProperty(
		fc.oneof(linkArbitrary, textArbitrary),
		async (link) => {
			expect(SAFE_PATHNAMES).toContain(resolveToUrl(link).pathname);
		},
	);

	await fc.assert(property, PROPERTY_PARAMETERS);
});

it("passes on no parameter that selects another screen", async () => {
	const property = fc.asyncProperty(linkArbitrary, async (link) => {
		expect(resolveLink(link)).not.toMatch(/[?&](screen|params)=/);
	});

	await fc.assert(property, PROPERTY_PARAMETERS);
});

it("preserves any search term", async () => {
	const property = fc.asyncProperty(textArbitrary, async (term) => {
		const { searchParams } = resolveToUrl(
			`palmrack://search?term=${encodeURIComponent(term)}`,
		);

		expect(searchParams.get("term")).toBe(term);
	});

	await fc.assert(property, PROPERTY_PARAMETERS);
});
