import * as v from "valibot";
import { createBasicAuthenticator } from "../../http/authenticator";
import { defineDownloadClient } from "../download-client/definition";
import { createRtorrentDownloads } from "./downloads";
import { createRpcRequest, parseResult } from "./xml-rpc";

export const rtorrentDefinition = defineDownloadClient({
	kind: "rtorrent",
	displayName: "rTorrent",
	defaultPort: 8000,
	authTypes: ["basic"],
	isCredentialOptional: true,
	requiresAuthorizationHeader: true,
	// The web server decides where XML-RPC is mounted. ruTorrent's httprpc and rpc plugins forward it.
	endpointPathPattern: /\/(RPC\d+|xmlrpc|(plugins\/\w+\/)?\w+\.php)$/i,
	createAuthenticator: createBasicAuthenticator,
	async checkIdentity(send) {
		const response = await send(createRpcRequest("system.client_version"));
		// rTorrent has no authentication, so the rejection is that of the proxy in front of it.
		return (
			response.status === 401 || response.getText().includes("<methodResponse>")
		);
	},
	async getStatus(http) {
		const response = await http.read(createRpcRequest("system.client_version"));
		return { version: parseResult(response, v.string()) };
	},
	createDownloads: createRtorrentDownloads,
});
