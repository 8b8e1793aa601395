import { MAX_RESPONSE_BYTES } from "@palmrack/api";
import type { ServiceFailure } from "@palmrack/models";
import type { Request, RequestHandler } from "express";
import { vi } from "vitest";
import { fakeFactories } from "../../fake-server/registry";
import { generateLogin, startServer } from "../test-server";
import type { HttpKind } from "./kind-table";

export interface Fault {
	name: string;
	expectedFailure: ServiceFailure;
	/** True when a write that ends in this fault may have been executed. */
	mayExecuteWrite?: boolean;
	usesFakeTimers?: boolean;
	/** Starts the server that receives the requests once the fault is active. */
	startServer(context: {
		kind: HttpKind;
		otherOriginUrl: string;
	}): Promise<{ url: string }>;
}

const SENSITIVE_HEADER_PATTERN =
	/^(host|cookie|authorization)$|key|token|secret/;

/** Imitates an error page that quotes the request's credentials and URL. */
function quoteRequest({ headers, originalUrl }: Request): string {
	const values = Object.entries(headers)
		.filter(([name]) => SENSITIVE_HEADER_PATTERN.test(name))
		.map(([, value]) => value);
	return [...values, originalUrl, `http://${headers.host}${originalUrl}`].join(
		" ",
	);
}

function serveHandler(handler: RequestHandler): Fault["startServer"] {
	return () => startServer(handler);
}

export const faults = {
	refusedConnection: {
		name: "a refused connection",
		expectedFailure: { code: "unreachable" },
		// A transport cannot tell a refused connection from one that dropped after the request.
		mayExecuteWrite: true,
		async startServer() {
			const server = await startServer((_request, response) => response.end());
			await server.stop();
			return server;
		},
	},
	hang: {
		name: "a hang",
		expectedFailure: { code: "timeout" },
		mayExecuteWrite: true,
		usesFakeTimers: true,
		// Sends no response, and expires the client's timeout.
		startServer: serveHandler(
			() => vi.isFakeTimers() && vi.runOnlyPendingTimers(),
		),
	},
	resetInBody: {
		name: "a reset in mid-body",
		expectedFailure: { code: "unreachable" },
		mayExecuteWrite: true,
		startServer: serveHandler((request, response) => {
			response
				.type("json")
				.set("content-length", "1000")
				.write('{"items":[', () => request.socket.resetAndDestroy());
		}),
	},
	wrongCredential: {
		name: "a wrong credential",
		expectedFailure: { code: "authentication" },
		// The same kind with another login, so the rejection has the kind's own form.
		startServer: ({ kind }) =>
			startServer(fakeFactories[kind](generateLogin()).router),
	},
	rateLimit: {
		name: "a 429",
		expectedFailure: { code: "http", status: 429 },
		startServer: serveHandler((request, response) =>
			response
				.status(429)
				.set("retry-after", "1")
				.type("text")
				.send(quoteRequest(request)),
		),
	},
	serverError: {
		name: "a 500",
		expectedFailure: { code: "http", status: 500 },
		startServer: serveHandler((request, response) =>
			response.status(500).json({ message: quoteRequest(request) }),
		),
	},
	badGateway: {
		name: "a proxy's HTML 502",
		expectedFailure: { code: "http", status: 502 },
		mayExecuteWrite: true,
		startServer: serveHandler((request, response) =>
			response
				.status(502)
				.send(
					`<html><title>Bad Gateway ${quoteRequest(request)}</title></html>`,
				),
		),
	},
	loginPage: {
		name: "a login page",
		expectedFailure: { code: "unexpectedResponse", reason: "signInPage" },
		startServer: serveHandler((_request, response) =>
			response.send("<!doctype html><title>Sign in</title><form></form>"),
		),
	},
	malformedJson: {
		name: "malformed JSON",
		expectedFailure: { code: "unexpectedResponse" },
		mayExecuteWrite: true,
		startServer: serveHandler((request, response) =>
			response.type("json").send(`{"request":"${quoteRequest(request)}`),
		),
	},
	crossOriginRedirect: {
		name: "a cross-origin redirect",
		expectedFailure: { code: "redirect" },
		startServer: ({ otherOriginUrl }) =>
			startServer((request, response) =>
				response.redirect(307, otherOriginUrl + request.originalUrl),
			),
	},
	oversizedBody: {
		name: "an oversized body",
		expectedFailure: { code: "responseTooLarge" },
		mayExecuteWrite: true,
		startServer: serveHandler((_request, response) =>
			response
				.type("json")
				.set("content-length", String(MAX_RESPONSE_BYTES + 1))
				.write("["),
		),
	},
} satisfies Record<string, Fault>;

export const allFaults: Fault[] = Object.values(faults);
