import type { ServiceResponse } from "../../http/service-response";
import { defineDownloadClient } from "../download-client/definition";
import {
	createQbittorrentAuthenticator,
	mapAccessError,
	VERSION_REQUEST,
} from "./authenticator";
import { createQbittorrentDownloads } from "./downloads";

function readVersion(response: ServiceResponse): string | undefined {
	return /^v?(\d+\.\d+\S*)\s*$/.exec(response.getText())?.[1];
}

export const qbittorrentDefinition = defineDownloadClient({
	kind: "qbittorrent",
	displayName: "qBittorrent",
	defaultPort: 8080,
	authTypes: ["password", "apiKey"],
	isCredentialOptional: true,
	pastedPathPattern: /\/api(\/v2(\/.*)?)?$/i,
	createAuthenticator: createQbittorrentAuthenticator,
	async checkIdentity(send) {
		const response = await send(VERSION_REQUEST);
		return response.status === 403
			? response.getText() === "Forbidden"
			: readVersion(response) !== undefined;
	},
	async getStatus(http) {
		const response = await http.read(VERSION_REQUEST);
		const version = readVersion(response);
		if (!version) {
			throw response.toError("unexpectedResponse");
		}
		return { version };
	},
	mapError: mapAccessError,
	createDownloads: createQbittorrentDownloads,
});
