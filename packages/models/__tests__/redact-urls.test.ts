import { expect, it } from "vitest";
import { redactUrls } from "../src";

it.each([
	["query", "https://indexer.test/api?apikey=1234"],
	["path", "https://indexer.test/rss/1234/feed"],
	["login", "https://user:1234@indexer.test/"],
])("removes a key from the %s of a URL", (_part, url) => {
	expect(redactUrls(`GET ${url} failed`)).toBe("GET indexer.test failed");
});
