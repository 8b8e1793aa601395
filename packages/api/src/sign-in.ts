import { delay } from "es-toolkit";
import type { HttpClientOptions } from "./http/connection-http-client";
import type { HttpTransport } from "./http/transport";
import { ServiceError } from "./service-error";

const POLL_INTERVAL_MS = 1_000;

/** The addresses of a vendor's account service. */
export interface AccountUrls {
	pinsBaseUrl: string;
	resourcesBaseUrl: string;
	signInPageUrl: string;
}

/** It has no connection, so no custom header can reach the account service. */
export interface WebSignInOptions {
	accountUrls: AccountUrls;
	transport: HttpTransport;
	deviceId?: string;
}

export type CodeSignInOptions = Omit<HttpClientOptions, "credentials">;

export interface OwnedServer {
	id: string;
	name: string;
	token: string;
	primaryUrl: string;
	fallbackUrl?: string;
}

/** Resolves to undefined until the user approves. Fails with `expired` once they no longer can. */
export type CheckApproval<Result> = () => Promise<Result | undefined>;

/** The user approves on the vendor's web page, and the account lists their servers. */
export interface WebSignInMethod {
	type: "web";
	startSignIn(
		options: WebSignInOptions,
	): Promise<{ pageUrl: string; checkApproval: CheckApproval<OwnedServer[]> }>;
}

/** The user enters a code in a client that is signed in, and the server issues a token. */
export interface CodeSignInMethod {
	type: "code";
	startSignIn(
		options: CodeSignInOptions,
	): Promise<{ code: string; checkApproval: CheckApproval<string> }>;
}

export type SignInMethod = WebSignInMethod | CodeSignInMethod;

/** The system can drop a request while the user is in another app to approve. */
function ignoreNetworkError(error: unknown): undefined {
	if (
		error instanceof ServiceError &&
		["unreachable", "timeout"].includes(error.code)
	) {
		return undefined;
	}
	throw error;
}

/** Calls `checkApproval` each second until it has a result, fails or `signal` aborts. */
export async function waitForApproval<Result>(
	checkApproval: CheckApproval<Result>,
	signal: AbortSignal,
): Promise<Result> {
	while (true) {
		const result = await checkApproval().catch(ignoreNetworkError);
		if (result !== undefined && !signal.aborted) {
			return result;
		}
		await delay(POLL_INTERVAL_MS, { signal });
	}
}
