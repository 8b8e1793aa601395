import type { AccountUrls } from "@palmrack/api";
import type { Credentials, ServiceKind } from "@palmrack/models";

/** The login of every fake service in development. */
export const DEV_LOGIN = { username: "admin", secret: "palmrack-dev-secret" };

export interface DevService {
	kind: ServiceKind;
	url: string;
	credentials: Credentials;
}

/** What `npm run dev` passes to the dev entry, as JSON in EXPO_PUBLIC_DEV_ENVIRONMENT. */
export interface DevEnvironment {
	runId: string;
	isEmpty: boolean;
	services: DevService[];
	accountUrls: AccountUrls;
	/** The address of the webhook inbox. */
	relayUrl: string;
}
