import { listen } from "@palmrack/test/fake-server/listen";
import { Router } from "express";
import { previewMiddleware } from "./preview/middleware";

/**
 * Starts the server that the fakes post their webhooks to, and returns its URL.
 * The relay stand-in runs inside the app and cannot listen, so this server
 * buffers each payload until `forwardWebhooks` collects it.
 */
export async function startWebhookInbox(host: string): Promise<string> {
	const payloadsBySecret = new Map<string, unknown[]>();
	const router = Router();
	router
		.route("/v1/webhooks/:secret")
		.post(({ params: { secret }, body }, response) => {
			payloadsBySecret.set(secret, [
				...(payloadsBySecret.get(secret) ?? []),
				body,
			]);
			response.sendStatus(202);
		})
		.get(({ params: { secret } }, response) => {
			response.json(payloadsBySecret.get(secret) ?? []);
			payloadsBySecret.delete(secret);
		});
	const { url } = await listen(
		{ router },
		{ host, middleware: previewMiddleware },
	);
	return url;
}
