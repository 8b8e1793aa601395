import { once } from "node:events";
import busboy from "busboy";
import { sumBy } from "es-toolkit";
import type { Request } from "express";

interface MultipartForm {
	fields: Record<string, string>;
	files: Record<string, { name: string; content: Buffer }>;
}

export async function parseMultipart(request: Request): Promise<MultipartForm> {
	const form: MultipartForm = { fields: {}, files: {} };
	const parser = busboy({ headers: request.headers, defParamCharset: "utf8" });
	parser.on("field", (name, value) => {
		form.fields[name] = value;
	});
	parser.on("file", (name, stream, { filename = "" }) => {
		const chunks: Buffer[] = [];
		stream.on("data", (chunk) => chunks.push(chunk));
		stream.on("end", () => {
			form.files[name] = { name: filename, content: Buffer.concat(chunks) };
		});
	});
	await once(parser.end(request.body), "close");
	return form;
}

/** Returns the total size of the segments in an NZB file, which is 0 for any other content. */
export function readNzbSize(content: Buffer): number {
	return sumBy(
		[...content.toString().matchAll(/<segment[^>]* bytes="(\d+)"/g)],
		(match) => Number(match[1]),
	);
}

/** Returns the last segment of a file name or URL, without its query and extension. */
export function toJobName(path: string): string {
	return path.replace(/\?.*/, "").replace(/^.*\/|\.(nzb|torrent)$/gi, "");
}
