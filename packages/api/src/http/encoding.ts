import base64 from "react-native-base64";

type QueryValue = string | number | boolean;

/** An array repeats its parameter; `undefined` omits it. */
export type Query = Record<
	string,
	QueryValue | readonly QueryValue[] | undefined
>;

export interface RequestBody {
	contentType: string;
	/** Bytes, because a native HTTP layer can append a charset to a text body's type. */
	content: Uint8Array<ArrayBuffer>;
}

export interface FileContent {
	name: string;
	bytes: Uint8Array;
}

function encodeUtf8(text: string): Uint8Array<ArrayBuffer> {
	return new TextEncoder().encode(text);
}

export function concatBytes(chunks: Uint8Array[]): Uint8Array<ArrayBuffer> {
	const bytes = new Uint8Array(
		chunks.reduce((byteCount, chunk) => byteCount + chunk.length, 0),
	);
	let offset = 0;
	for (const chunk of chunks) {
		bytes.set(chunk, offset);
		offset += chunk.length;
	}
	return bytes;
}

/** Encodes a path segment or query value. Seerr rejects the five characters that `encodeURIComponent` keeps. */
export function encodeComponent(value: QueryValue): string {
	// `encodeURIComponent` throws on half of a surrogate pair.
	const text = String(value).replace(
		/[\ud800-\udbff][\udc00-\udfff]|[\ud800-\udfff]/g,
		(surrogates) => (surrogates.length === 2 ? surrogates : "\ufffd"),
	);
	return encodeURIComponent(text).replace(
		/[!'()*]/g,
		(character) => `%${character.charCodeAt(0).toString(16).toUpperCase()}`,
	);
}

export function encodeQuery(query: Query): string {
	return Object.entries(query)
		.flatMap(([name, values = []]) =>
			[values]
				.flat()
				.map((value) => `${encodeComponent(name)}=${encodeComponent(value)}`),
		)
		.join("&");
}

export function appendQuery(path: string, query: Query = {}): string {
	const queryString = encodeQuery(query);
	const separator = path.includes("?") ? "&" : "?";
	return queryString ? path + separator + queryString : path;
}

export function encodeBasicAuthorization(
	username: string,
	password: string,
): string {
	// `base64.encode` treats text as Latin-1, so it gets UTF-8 bytes instead.
	return `Basic ${base64.encodeFromByteArray(encodeUtf8(`${username}:${password}`))}`;
}

export function encodeText(text: string, contentType: string): RequestBody {
	return { contentType, content: encodeUtf8(text) };
}

export function encodeJson(value: unknown): RequestBody {
	return encodeText(JSON.stringify(value), "application/json");
}

export function encodeForm(fields: Query): RequestBody {
	return encodeText(encodeQuery(fields), "application/x-www-form-urlencoded");
}

/** React Native's `FormData` cannot hold bytes from memory, so the parts are encoded here. */
export function encodeMultipart(
	fields: Record<string, string | FileContent | undefined>,
): RequestBody {
	const boundary = `palmrack-${Math.random().toString(36).slice(2)}`;
	const parts = Object.entries(fields).flatMap(([name, value]) => {
		const partStart = `--${boundary}\r\nContent-Disposition: form-data; name="${name}"`;
		if (value === undefined) {
			return [];
		}
		if (typeof value === "string") {
			return [encodeUtf8(`${partStart}\r\n\r\n${value}\r\n`)];
		}
		const fileName = value.name.replace(/["\\\r\n]/g, "_");
		return [
			encodeUtf8(
				`${partStart}; filename="${fileName}"\r\nContent-Type: application/octet-stream\r\n\r\n`,
			),
			value.bytes,
			encodeUtf8("\r\n"),
		];
	});
	return {
		contentType: `multipart/form-data; boundary=${boundary}`,
		content: concatBytes([...parts, encodeUtf8(`--${boundary}--\r\n`)]),
	};
}
