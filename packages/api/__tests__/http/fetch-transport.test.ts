import { once } from "node:events";
import { describe, expect, it } from "vitest";
import { startServer } from "../../../../test/support/test-server";
import { createFetchTransport } from "../../src/http/fetch-transport";
import {
	MAX_RESPONSE_BYTES,
	type TransportRequest,
} from "../../src/http/transport";

const EXAMPLE_URL = "https://nas.example.test";

function createRequest(
	url: string,
	overrides?: Partial<TransportRequest>,
): TransportRequest {
	return {
		url,
		method: "GET",
		headers: {},
		allowSelfSigned: false,
		signal: new AbortController().signal,
		...overrides,
	};
}

describe("createFetchTransport", () => {
	const transport = createFetchTransport(fetch);

	it("follows no redirect", async () => {
		const target = await startServer((_request, response) => response.end());
		const server = await startServer((_request, response) =>
			response.redirect(target.url),
		);

		const response = await transport.send(createRequest(server.url));

		expect(response).toMatchObject({
			status: 302,
			headers: { location: target.url },
		});
		expect(target.requests).toEqual([]);
	});

	it("joins repeated Set-Cookie headers", async () => {
		const server = await startServer((_request, response) =>
			response.set("Set-Cookie", ["a=1", "b=2"]).end(),
		);

		const response = await transport.send(createRequest(server.url));

		expect(response.headers["set-cookie"]).toBe("a=1, b=2");
	});

	it("reports the headers before the body has arrived", async () => {
		const headersArrival = Promise.withResolvers<void>();
		const server = await startServer(async (_request, response) => {
			response.flushHeaders();
			await headersArrival.promise;
			response.end("body");
		});

		const response = await transport.send(
			createRequest(server.url, { onHeaders: headersArrival.resolve }),
		);

		expect(new TextDecoder().decode(response.body)).toBe("body");
	});

	it("closes the socket when the signal aborts", async () => {
		const controller = new AbortController();
		const socketClosure = Promise.withResolvers<unknown>();
		const server = await startServer((_request, response) => {
			socketClosure.resolve(once(response, "close"));
			controller.abort();
		});

		await expect(
			transport.send(createRequest(server.url, { signal: controller.signal })),
		).rejects.toThrow();

		await expect(socketClosure.promise).resolves.toBeDefined();
	});

	it("refuses a declared size over the limit without waiting for the body", async () => {
		const server = await startServer((_request, response) =>
			response
				.set("Content-Length", String(MAX_RESPONSE_BYTES + 1))
				.flushHeaders(),
		);

		await expect(
			transport.send(createRequest(server.url)),
		).rejects.toMatchObject({ code: "responseTooLarge" });
	});

	it("stops reading an endless body at the limit", async () => {
		const chunk = new Uint8Array(1024 * 1024);
		const body = new ReadableStream({
			pull: (controller) => controller.enqueue(chunk),
		});
		const endlessTransport = createFetchTransport(
			async () => new Response(body),
		);

		await expect(
			endlessTransport.send(createRequest(EXAMPLE_URL)),
		).rejects.toMatchObject({ code: "responseTooLarge" });
	});

	it.each([
		[
			"tls",
			new TypeError("fetch failed", {
				cause: new Error("self-signed certificate"),
			}),
		],
		["tls", new Error("The certificate for this server is invalid.")],
		[
			"tls",
			new Error(
				"java.security.cert.CertPathValidatorException: Trust anchor for certification path not found.",
			),
		],
		[
			"unreachable",
			new Error(
				"javax.net.ssl.SSLException: Read error: Software caused connection abort",
			),
		],
		["unreachable", new Error(`Failed to connect to ${EXAMPLE_URL}`)],
	])("reports only the code %s for %s", async (code, error) => {
		const failingTransport = createFetchTransport(() => Promise.reject(error));

		await expect(
			failingTransport.send(createRequest(EXAMPLE_URL)),
		).rejects.toMatchObject({ code, message: code });
	});
});
