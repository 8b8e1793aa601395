import { createFetchTransport, type HttpTransport } from "@palmrack/api";

// A browser hides `Cookie` and `Set-Cookie` from scripts, so they travel under these names.
export const COOKIE_HEADER = "x-preview-cookie";
export const SET_COOKIE_HEADER = "x-preview-set-cookie";

export function createPreviewTransport(): HttpTransport {
	const transport = createFetchTransport(fetch);
	return {
		...transport,
		async send(request) {
			const { cookie, ...headers } = request.headers;
			const response = await transport.send({
				...request,
				headers: cookie ? { ...headers, [COOKIE_HEADER]: cookie } : headers,
			});
			return {
				...response,
				headers: {
					...response.headers,
					"set-cookie": response.headers[SET_COOKIE_HEADER],
				},
			};
		},
	};
}
