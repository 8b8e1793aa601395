import { mapKeys } from "es-toolkit";
import { ServiceError } from "../service-error";
import { CookieJar } from "./cookie-jar";
import { appendQuery } from "./encoding";
import { type HostConfig, redactSecrets } from "./host-config";
import {
	findRedirectedBaseUrl,
	MAX_REDIRECT_COUNT,
	REDIRECT_STATUSES,
	resolveRedirect,
} from "./redirect";
import type { ServiceRequest } from "./service-request";
import {
	createServiceResponse,
	type ServiceResponse,
} from "./service-response";
import type {
	HttpTransport,
	TransportRequest,
	TransportResponse,
	WebSocketExchange,
} from "./transport";

export type ChannelRequest = ServiceRequest &
	Pick<TransportRequest, "signal" | "onHeaders">;

function buildHeaders(
	{ body, headers = {} }: Pick<ServiceRequest, "body" | "headers">,
	cookieJar: CookieJar,
): Record<string, string> {
	const lowerCaseHeaders = mapKeys(headers, (_value, name) =>
		name.toLowerCase(),
	);
	const cookie = cookieJar.getHeader(lowerCaseHeaders.cookie);
	return {
		accept: "application/json",
		...(body && { "content-type": body.contentType }),
		...lowerCaseHeaders,
		...(cookie && { cookie }),
	};
}

/** Sends requests to one host, with its custom headers, cookies and redirect rules. */
export class HostChannel {
	private readonly config: HostConfig;
	private readonly transport: HttpTransport;
	private readonly cookieJar = new CookieJar();
	/** Follows a redirect that moves the whole service, so later requests skip that hop. */
	private baseUrl: string;

	constructor(config: HostConfig, transport: HttpTransport) {
		this.config = config;
		this.transport = transport;
		this.baseUrl = config.baseUrl;
	}

	resetBaseUrl(): void {
		this.baseUrl = this.config.baseUrl;
	}

	send(request: ChannelRequest): Promise<ServiceResponse> {
		const headers = { ...this.config.headers, ...request.headers };
		return this.sendWithRedirects({ ...request, headers }, this.cookieJar);
	}

	/** Sends `request` without custom headers or the session's cookies. */
	sendAnonymously(request: ChannelRequest): Promise<ServiceResponse> {
		return this.sendWithRedirects(request, new CookieJar());
	}

	private async sendWithRedirects(
		{
			path: requestPath,
			query,
			method,
			body,
			headers,
			signal,
			onHeaders,
			webSocket,
			isWrite,
			sessionToken = "",
		}: ChannelRequest,
		cookieJar: CookieJar,
	): Promise<ServiceResponse> {
		const path = this.config.endpointPath ?? requestPath;
		let url = this.baseUrl + appendQuery(path, query);
		let baseUrl: string | undefined;
		for (
			let redirectCount = 0;
			redirectCount <= MAX_REDIRECT_COUNT;
			redirectCount++
		) {
			const transportRequest: TransportRequest = {
				url,
				method: method ?? (body ? "POST" : "GET"),
				headers: buildHeaders({ body, headers }, cookieJar),
				body: body?.content,
				allowSelfSigned: this.config.allowSelfSigned,
				isWrite,
				signal,
				onHeaders,
			};
			const response = await this.transport.send(transportRequest);
			cookieJar.storeCookies(response.headers["set-cookie"]);
			if (response.status === 303) {
				throw new ServiceError("redirect", { status: response.status });
			}
			if (!REDIRECT_STATUSES.includes(response.status)) {
				this.baseUrl = baseUrl ?? this.baseUrl;
				const finalResponse = webSocket
					? await this.upgradeRequest(transportRequest, response, webSocket)
					: response;
				return createServiceResponse(finalResponse, (text) =>
					redactSecrets(
						this.config,
						[sessionToken, ...cookieJar.listValues()],
						text,
					),
				);
			}
			const target = resolveRedirect(url, response.headers.location);
			baseUrl = findRedirectedBaseUrl(target, path);
			url = target.href;
		}
		throw new ServiceError("redirect");
	}

	/**
	 * Repeats `request` as a WebSocket. A native WebSocket hides the status of a
	 * refused handshake, and Android's follows redirects with every header, so
	 * the plain request has resolved the URL and `plainResponse` has the status.
	 */
	private async upgradeRequest(
		request: TransportRequest,
		plainResponse: TransportResponse,
		exchange: WebSocketExchange,
	): Promise<TransportResponse> {
		if (plainResponse.status === 401 || plainResponse.status >= 500) {
			return plainResponse;
		}
		if (!this.transport.exchangeWebSocketMessage) {
			throw new ServiceError("rejected", { reason: "unsupported" });
		}
		const reply = await this.transport.exchangeWebSocketMessage({
			...request,
			...exchange,
			url: request.url.replace(/^http/, "ws"),
		});
		return { status: 200, headers: {}, body: new TextEncoder().encode(reply) };
	}
}
