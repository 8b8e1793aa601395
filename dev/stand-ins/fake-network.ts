import {
	getServiceDefinition,
	type HttpTransport,
	ServiceError,
} from "@palmrack/api";
import type { DevService } from "../environment";

/**
 * Confines `transport` to the fakes, so that "Find my other services" reaches no real server.
 * A kind's default port leads to its fake, and any address outside `services` and `otherUrls` is unreachable.
 */
export function confineToFakes(
	transport: HttpTransport,
	services: Pick<DevService, "kind" | "url">[],
	otherUrls: string[] = [],
): HttpTransport {
	const fakeHosts = [...services.map(({ url }) => url), ...otherUrls].map(
		(url) => new URL(url).host,
	);

	function resolveUrl(requestUrl: string): string {
		const { protocol, host, port, pathname, search } = new URL(requestUrl);
		if (fakeHosts.includes(host)) {
			return requestUrl;
		}
		const service = services.find(
			({ kind }) =>
				getServiceDefinition(kind).defaultPort === Number(port || 80),
		);
		if (!service || protocol === "https:") {
			throw new ServiceError("unreachable");
		}
		return `${protocol}//${new URL(service.url).host}${pathname}${search}`;
	}

	const { send, exchangeWebSocketMessage } = transport;
	return {
		send: async (request) => send({ ...request, url: resolveUrl(request.url) }),
		exchangeWebSocketMessage:
			exchangeWebSocketMessage &&
			(async (request) =>
				exchangeWebSocketMessage({ ...request, url: resolveUrl(request.url) })),
	};
}
