import { describe, expect, it } from "vitest";
import { isPrivateUrl, parseServiceUrl } from "../../src/hosts/service-url";
import { getServiceDefinition } from "../../src/services/registry";

const sonarr = getServiceDefinition("sonarr");

const NORMALIZED_URLS = [
	[" 192.168.1.10:8989 ", "http://192.168.1.10:8989"],
	["HTTP://NAS.local:8989/", "http://nas.local:8989"],
	["https://example.test/sonarr/", "https://example.test/sonarr"],
	["https://example.test//sonarr/api/v3", "https://example.test/sonarr"],
	["https://example.test/api/v3/series?apikey=abc#top", "https://example.test"],
	["http://nas:8989/settings/general", "http://nas:8989"],
	["nas", "http://nas:8989"],
	["nas:80", "http://nas"],
	["nas.local/sonarr", "http://nas.local/sonarr"],
	["nas.local.", "http://nas.local.:8989"],
	["[fd00::1]", "http://[fd00::1]:8989"],
	["100.101.102.103", "http://100.101.102.103:8989"],
	["sonarr.example.test", "https://sonarr.example.test"],
	["sonarr.example.test:8443", "https://sonarr.example.test:8443"],
	["192.168.1.10:443", "https://192.168.1.10"],
];

describe("parseServiceUrl", () => {
	it.each(NORMALIZED_URLS)('normalises "%s" to %s', (input, url) => {
		expect(parseServiceUrl(input, sonarr)).toEqual({ url });
	});

	it("leaves a normalised URL unchanged", () => {
		const urls = NORMALIZED_URLS.map(([, url = ""]) => url);

		expect(urls.map((url) => parseServiceUrl(url, sonarr)?.url)).toEqual(urls);
	});

	it.each([
		["p%40ss", "p@ss"],
		["p@ss", "p@ss"],
		["100%", "100%"],
		["a:b", "a:b"],
		["pässwörd", "pässwörd"],
		["50%@home", "50%@home"],
	])('extracts the typed password "%s" as "%s"', (typedPassword, password) => {
		expect(
			parseServiceUrl(
				`https://user:${typedPassword}@example.test/sonarr`,
				sonarr,
			),
		).toEqual({
			url: "https://example.test/sonarr",
			login: { username: "user", password },
		});
	});

	it.each([
		"",
		"http://",
		"ftp://example.test",
		"my nas",
		"nas:99999",
		"http://https://example.test",
		"http:/example.test",
		"https://user:12#34@example.test",
	])('rejects "%s"', (input) => {
		expect(parseServiceUrl(input, sonarr)).toBeUndefined();
	});

	it.each([
		["nas", "ssh://nas:22"],
		["sftp://nas:2222/home", "ssh://nas:2222"],
		["nas:80", "ssh://nas:80"],
	])('normalises the SSH address "%s" to %s', (input, url) => {
		expect(parseServiceUrl(input, getServiceDefinition("ssh"))).toEqual({
			url,
		});
	});
});

describe("isPrivateUrl", () => {
	it.each([
		"10.0.0.2",
		"[fe80::1]",
		"tower",
		"nas.home.arpa",
		"nas.tail1234.ts.net",
	])("is true for %s", (host) => {
		expect(isPrivateUrl(`http://${host}`)).toBe(true);
	});

	it.each(["example.test", "local.example.test", "172.32.0.1"])(
		"is false for %s",
		(host) => {
			expect(isPrivateUrl(`http://${host}`)).toBe(false);
		},
	);
});
