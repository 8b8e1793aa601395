import { getSecret } from "@palmrack/models";
import * as v from "valibot";
import type { HttpServiceDefinition } from "../../service-definition";
import { createTautulliCollection } from "./collection";
import { mapTautulliError, readCommand } from "./command";
import { createTautulliPlaybackStats } from "./playback-stats";
import { createTautulliStreams } from "./streams";

const identitySchema = v.object({ result: v.literal("success") });
const infoSchema = v.object({ tautulli_version: v.string() });

export const tautulliDefinition: HttpServiceDefinition = {
	kind: "tautulli",
	displayName: "Tautulli",
	category: "stats",
	protocol: "http",
	defaultPort: 8181,
	authTypes: ["apiKey"],
	pastedPathPattern:
		/\/(api(\/v2)?|home|history|graphs|settings|auth\/login)$/i,
	// Versions before 2.18.0 ignore the key header.
	createAuthenticator: ({ credentials }) => ({
		authorize: (request) => ({
			...request,
			query: { ...request.query, apikey: getSecret(credentials) },
		}),
	}),
	async checkIdentity(send) {
		const response = await send({ path: "/status" });
		return v.is(identitySchema, response.getJson());
	},
	async getStatus(http) {
		const info = await readCommand(
			http,
			{ cmd: "get_tautulli_info" },
			infoSchema,
		);
		return { version: info.tautulli_version.replace(/^v/, "") };
	},
	mapError: mapTautulliError,
	capabilities: {
		streams: createTautulliStreams,
		playbackStats: createTautulliPlaybackStats,
		collection: createTautulliCollection,
	},
};
