// The server side of XML-RPC, written apart from the adapter's so that each checks the other.
import { XMLBuilder, XMLParser } from "fast-xml-parser";

/** The content of a `<value>` element. */
interface ValueElement {
	string?: string;
	i8?: string;
	base64?: string;
	array?: { data: { value?: ValueElement[] } };
	struct?: { member: { name: string; value: ValueElement }[] };
}

export class Fault extends Error {
	readonly code: number;

	constructor(code: number, message: string) {
		super(message);
		this.code = code;
	}
}

const parser = new XMLParser({
	parseTagValue: false,
	htmlEntities: true,
	isArray: (_tagName, path) =>
		/\.(param|member|data\.value)$/.test(String(path)),
});
const builder = new XMLBuilder();

function readElement({
	string,
	i8,
	base64,
	array,
	struct,
}: ValueElement): unknown {
	if (array) {
		return array.data.value?.map(readElement) ?? [];
	}
	if (struct) {
		return Object.fromEntries(
			struct.member.map((member) => [member.name, readElement(member.value)]),
		);
	}
	return base64 === undefined
		? (string ?? Number(i8))
		: Buffer.from(base64, "base64");
}

function createElement(value: unknown): ValueElement {
	if (value instanceof Fault) {
		return {
			struct: {
				member: [
					{ name: "faultCode", value: createElement(value.code) },
					{ name: "faultString", value: createElement(value.message) },
				],
			},
		};
	}
	if (Array.isArray(value)) {
		return { array: { data: { value: value.map(createElement) } } };
	}
	return typeof value === "number"
		? { i8: String(value) }
		: { string: String(value) };
}

export function parseCall(xml: Buffer): {
	methodName: string;
	params: unknown[];
} {
	const { methodName, params } = parser.parse(xml.toString()).methodCall;
	const paramElements: { value: ValueElement }[] = params.param ?? [];
	return {
		methodName,
		params: paramElements.map(({ value }) => readElement(value)),
	};
}

export function formatResponse(result: unknown): string {
	const value = createElement(result);
	const methodResponse =
		result instanceof Fault
			? { fault: { value } }
			: { params: { param: { value } } };
	return `<?xml version="1.0" encoding="UTF-8"?>${builder.build({ methodResponse })}`;
}
