import { fromByteArray } from "base64-js";
import { escape as escapeXml } from "es-toolkit";
import * as v from "valibot";
import { encodeText } from "../../http/encoding";
import type { ReadOptions, ServiceRequest } from "../../http/service-request";
import { parseValue, type ServiceResponse } from "../../http/service-response";
import { decodeResponse } from "./xml-rpc-decoder";

type XmlRpcValue =
	| string
	| number
	| Uint8Array
	| XmlRpcValue[]
	| { [name: string]: XmlRpcValue };

export const faultSchema = v.object({ faultString: v.string() });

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

/** Validates the result of a call. A fault, which has HTTP status 200, throws `rejected`. */
export function parseResult<Schema extends v.GenericSchema>(
	response: ServiceResponse,
	schema: Schema,
): v.InferOutput<Schema> {
	const result = decodeResponse(response.getText());
	if (result === undefined) {
		throw response.toError("unexpectedResponse");
	}
	if (v.is(faultSchema, result)) {
		throw response.toError("rejected", { detail: result.faultString });
	}
	return parseValue(schema, result);
}
