import { type Credentials, getSecret, getUsername } from "@palmrack/models";
import type { AnyAuthMethod, AuthenticationType, NextAuthHandler } from "ssh2";

/** ssh2's request for the next authentication method. */
export interface AuthRequest {
	/** The methods that the server accepts; null before the first attempt. */
	allowedMethods: AuthenticationType[] | null;
	attemptMethod: NextAuthHandler;
}

/** Returns a single method, so that a wrong password counts as one failed login. */
export function selectAuthMethod(
	credentials: Credentials,
	allowedMethods: AuthenticationType[],
): AnyAuthMethod | undefined {
	const username = getUsername(credentials);
	const secret = getSecret(credentials);
	if (credentials.authType === "sshKey") {
		return { type: "publickey", username, key: secret };
	}
	if (allowedMethods.includes("password")) {
		return { type: "password", username, password: secret };
	}
	if (allowedMethods.includes("keyboard-interactive")) {
		// PAM asks for the password in a prompt without echo.
		return {
			type: "keyboard-interactive",
			username,
			prompt: (_name, _instructions, _language, prompts, respond) =>
				respond(prompts.map(({ echo }) => (echo ? "" : secret))),
		};
	}
	return undefined;
}
