import { fromByteArray } from "base64-js";
import { attempt, escape as escapeXml } from "es-toolkit";
import { XMLParser } from "fast-xml-parser";
import * as v from "valibot";
import { encodeText } from "../../http/encoding";
import type { ReadOptions, ServiceRequest } from "../../http/service-request";
import { parseValue, type ServiceResponse } from "../../http/service-response";

type XmlRpcValue =
	| string
	| number
	| Uint8Array
	| XmlRpcValue[]
	| { [name: string]: XmlRpcValue };

/** A parsed `<value>` element. An empty element is the empty string. */
type ValueNode =
	| string
	| {
			string?: string;
			i4?: string;
			i8?: string;
			int?: string;
			array?: { data?: { value?: ValueNode[] } };
			struct?: { member?: { name: string; value: ValueNode[] }[] };
	  };

interface ResponseDocument {
	methodResponse?: {
		params?: { param?: { value?: ValueNode[] } };
		fault?: { value?: ValueNode[] };
	};
}

export const faultSchema = v.object({ faultString: v.string() });

const parser = new XMLParser({
	isArray: (tagName) => tagName === "value" || tagName === "member",
	// A name or hash that looks like a number must stay text.
	parseTagValue: false,
	htmlEntities: true,
});

function encodeContent(value: XmlRpcValue): string {
	if (typeof value === "string") {
		return `<string>${escapeXml(value)}</string>`;
	}
	if (typeof value === "number") {
		return `<i8>${value}</i8>`;
	}
	if (ArrayBuffer.isView(value)) {
		return `<base64>${fromByteArray(value)}</base64>`;
	}
	if (Array.isArray(value)) {
		return `<array><data>${value.map(encodeValue).join("")}</data></array>`;
	}
	const members = Object.entries(value).map(
		([name, member]) =>
			`<member><name>${name}</name>${encodeValue(member)}</member>`,
	);
	return `<struct>${members.join("")}</struct>`;
}

function encodeValue(value: XmlRpcValue): string {
	return `<value>${encodeContent(value)}</value>`;
}

function decodeValue(node: ValueNode): unknown {
	if (typeof node === "string") {
		return node;
	}
	if (node.array !== undefined) {
		return (node.array.data?.value ?? []).map(decodeValue);
	}
	if (node.struct !== undefined) {
		return Object.fromEntries(
			(node.struct.member ?? []).map(({ name, value }) => [
				name,
				value.map(decodeValue)[0],
			]),
		);
	}
	return node.string ?? Number(node.i8 ?? node.i4 ?? node.int);
}

export function createRpcRequest(
	method: string,
	params: XmlRpcValue[] = [],
	options?: ReadOptions,
): ServiceRequest {
	const paramsXml = params
		.map((param) => `<param>${encodeValue(param)}</param>`)
		.join("");
	const xml = `<?xml version="1.0" encoding="UTF-8"?><methodCall><methodName>${method}</methodName><params>${paramsXml}</params></methodCall>`;
	return {
		path: "/RPC2",
		headers: { accept: "text/xml" },
		body: encodeText(xml, "text/xml"),
		...options,
	};
}

/** Returns the result or the fault in `xml`, and undefined when it has neither. */
function decodeResponse(xml: string): unknown {
	const { methodResponse }: ResponseDocument = parser.parse(xml);
	const nodes =
		methodResponse?.fault?.value ?? methodResponse?.params?.param?.value;
	return nodes?.map(decodeValue)[0];
}

/** Validates the result of a call. A fault, which has HTTP status 200, throws `rejected`. */
export function parseResult<Schema extends v.GenericSchema>(
	response: ServiceResponse,
	schema: Schema,
): v.InferOutput<Schema> {
	const [error, result] = attempt(() => decodeResponse(response.getText()));
	if (error || result === undefined) {
		throw response.toError("unexpectedResponse");
	}
	if (v.is(faultSchema, result)) {
		throw response.toError("rejected", { detail: result.faultString });
	}
	return parseValue(schema, result);
}
