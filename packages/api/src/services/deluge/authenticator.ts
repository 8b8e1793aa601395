import { getSecret } from "@palmrack/models";
import * as v from "valibot";
import type {
	Authenticator,
	AuthenticatorOptions,
} from "../../http/authenticator";
import { mapCommonError } from "../../http/response-error";
import type { SendRequest } from "../../http/service-request";
import type { ServiceResponse } from "../../http/service-response";
import { ServiceError } from "../../service-error";
import {
	createJsonRpcClient,
	createJsonRpcRequest,
	type JsonRpcClient,
	readJsonRpcError,
} from "../download-client/json-rpc";

export const RPC_PATH = "/json";

const NOT_AUTHENTICATED_CODE = 1;
const UNKNOWN_METHOD_CODE = 2;

const hostsSchema = v.array(v.looseTuple([v.string()]));
const disconnectedUpdateSchema = v.object({
	result: v.object({ connected: v.literal(false) }),
});

export function isUnauthenticated(response: ServiceResponse): boolean {
	return readJsonRpcError(response)?.code === NOT_AUTHENTICATED_CODE;
}

/** The daemon's methods are unknown to the web server until it connects. */
export function isDaemonDisconnected(response: ServiceResponse): boolean {
	return (
		readJsonRpcError(response)?.code === UNKNOWN_METHOD_CODE ||
		v.is(disconnectedUpdateSchema, response.getJson())
	);
}

function createLoginClient(send: SendRequest): JsonRpcClient {
	const sendChecked: SendRequest = async (request) => {
		const response = await send(request);
		const error = mapCommonError(response);
		if (error) {
			throw error;
		}
		return response;
	};
	return createJsonRpcClient(
		{ read: sendChecked, write: sendChecked },
		RPC_PATH,
	);
}

async function connectDaemon(rpc: JsonRpcClient): Promise<void> {
	if (await rpc.read({ method: "web.connected" }, v.boolean())) {
		return;
	}
	const [firstHost] = await rpc.read({ method: "web.get_hosts" }, hostsSchema);
	if (firstHost) {
		await rpc.write(
			{ method: "web.connect", params: [firstHost[0]] },
			v.unknown(),
		);
	}
}

export function createDelugeAuthenticator({
	credentials,
}: AuthenticatorOptions): Authenticator {
	return {
		authorize: (request) => request,
		async openSession(send) {
			const rpc = createLoginClient(send);
			const isLoggedIn = await rpc.write(
				{ method: "auth.login", params: [getSecret(credentials)] },
				v.boolean(),
			);
			if (!isLoggedIn) {
				throw new ServiceError("authentication");
			}
			await connectDaemon(rpc);
		},
		isSessionRefusal: (response) =>
			isUnauthenticated(response) || isDaemonDisconnected(response),
		logoutRequest: createJsonRpcRequest(RPC_PATH, {
			method: "auth.delete_session",
		}),
	};
}
