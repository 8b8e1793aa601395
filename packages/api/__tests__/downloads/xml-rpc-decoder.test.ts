import { expect, it } from "vitest";
import { decodeResponse } from "../../src/services/rtorrent/xml-rpc-decoder";

function formatResponse(content: string): string {
	return `<methodResponse>\r\n<params>\r\n<param><value>${content}</value></param>\r\n</params>\r\n</methodResponse>\r\n`;
}

it.each([
	["a 64-bit integer", "<i8>8589934592</i8>", 2 ** 33],
	["a value without a type", "text", "text"],
	["a self-closing string", "<string/>\r\n", ""],
	["the spaces around a string", "<string> a </string>", " a "],
	["named entities, once", "<string>&lt;&apos;&amp;gt;</string>", "<'&gt;"],
	["numeric entities", "<string>&#233;&#x1F3AC;</string>", "é🎬"],
	["an empty array", "<array><data/></array>", []],
	[
		"nested arrays",
		"<array><data>\r\n<value><array><data>\r\n<value><i4>1</i4></value>\r\n</data></array></value>\r\n<value><i4>2</i4></value></data></array>",
		[[1], 2],
	],
	[
		"a struct",
		"<struct><member><name>faultCode</name>\r\n<value><i4>-501</i4></value></member></struct>",
		{ faultCode: -501 },
	],
])("decodes %s", (_description, content, expectedValue) => {
	expect(decodeResponse(formatResponse(content))).toEqual(expectedValue);
});

it("returns undefined for a truncated response", () => {
	const xml = formatResponse("<i8>1</i8>").slice(0, -20);

	expect(decodeResponse(xml)).toBeUndefined();
});
