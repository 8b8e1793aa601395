import { generateKeyPairSync, randomUUID } from "node:crypto";
import { readFileSync } from "node:fs";
import { userInfo } from "node:os";
import { join } from "node:path";
import { testSshHost } from "@palmrack/api";
import { createCredentials } from "@palmrack/models";
import { assert, describe, expect } from "vitest";
import type { FakeLogin } from "../../fake-server/fake-service";
import { findFreePort } from "../../support/free-port";
import {
	generateKey,
	nodeSshConnector,
	type OpenSshServer,
} from "../../support/openssh-server";
import { generateLogin } from "../../support/test-server";
import { it, POLL_OPTIONS } from "./fixtures";

/** sshd logs this for every authentication request, including the method "none". */
const AUTH_REQUEST_LOG_TEXT = "userauth-request";

function testPrivateKey(server: OpenSshServer, privateKey: string) {
	const credentials = {
		authType: "sshKey",
		username: userInfo().username,
		privateKey,
	} as const;
	return testSshHost(
		{ ...server.createClientOptions(), credentials },
		"primary",
	);
}

function testPassword(server: OpenSshServer, { username, secret }: FakeLogin) {
	const credentials = createCredentials("password", secret, username);
	return testSshHost(
		{ ...server.createClientOptions(), credentials },
		"primary",
	);
}

describe("host keys", () => {
	it("logs in when the fingerprint equals that of ssh-keygen", async ({
		server,
		client,
	}) => {
		const status = await client.getStatus();

		expect(status.version).toMatch(/^OpenSSH \d/);
		await expect
			.poll(server.getLog, POLL_OPTIONS)
			.toContain(AUTH_REQUEST_LOG_TEXT);
	});

	it("refuses a rotated key with no authentication attempt", async ({
		server,
		client,
	}) => {
		await server.rotateHostKey();

		await expect(client.getStatus()).rejects.toMatchObject({
			reason: "hostKeyChanged",
		});

		await expect
			.poll(server.getLog, POLL_OPTIONS)
			.toContain("Disconnected from");
		expect(server.getLog()).not.toContain(AUTH_REQUEST_LOG_TEXT);
	});
});

describe("private keys", () => {
	const passphrase = `pässword ${randomUUID()}`;
	const keyCases = [
		{ name: "Ed25519", args: [] },
		{ name: "ECDSA", args: ["-t", "ecdsa"] },
		{ name: "RSA", args: ["-t", "rsa", "-b", "2048"] },
		{ name: "PEM RSA", args: ["-t", "rsa", "-b", "2048", "-m", "PEM"] },
	].flatMap(({ name, args }) => [
		{ name, args },
		{ name: `encrypted ${name}`, args: [...args, "-N", passphrase] },
	]);

	it.for(keyCases)(
		"logs in with an imported $name key",
		async ({ args }, { server }) => {
			const keyPath = join(server.directory, "imported_key");
			const keyImport = await nodeSshConnector.importPrivateKey(
				generateKey(keyPath, args),
				passphrase,
			);
			assert(keyImport.isOk);
			server.authorizeKey(keyPath);

			const result = await testPrivateKey(server, keyImport.privateKey);

			expect(result.isOk).toBe(true);
		},
	);

	it("imports a key whose line breaks became spaces", async ({ server }) => {
		const keyText = readFileSync(server.clientKeyPath, "utf8").replaceAll(
			"\n",
			" ",
		);

		const keyImport = await nodeSshConnector.importPrivateKey(keyText, "");

		expect(keyImport.isOk).toBe(true);
	});

	it.for([
		{ typedPassphrase: "", errorCode: "passphraseRequired" },
		{ typedPassphrase: "mistyped", errorCode: "wrongPassphrase" },
	])(
		"reports $errorCode for an encrypted key",
		async ({ typedPassphrase, errorCode }, { server }) => {
			const keyText = generateKey(join(server.directory, "encrypted_key"), [
				"-N",
				passphrase,
			]);

			const keyImport = await nodeSshConnector.importPrivateKey(
				keyText,
				typedPassphrase,
			);

			expect(keyImport).toEqual({ isOk: false, errorCode });
		},
	);

	it("recognises a public key given by mistake", async ({ server }) => {
		const keyText = readFileSync(`${server.clientKeyPath}.pub`, "utf8");

		const keyImport = await nodeSshConnector.importPrivateKey(keyText, "");

		expect(keyImport).toEqual({ isOk: false, errorCode: "publicKey" });
	});

	it.each([
		["a plain", {}],
		["an encrypted", { cipher: "aes-256-cbc", passphrase: randomUUID() }],
	])("recognises %s PKCS #8 key", async (_description, encryption) => {
		const keyText = generateKeyPairSync("ed25519")
			.privateKey.export({ type: "pkcs8", format: "pem", ...encryption })
			.toString();

		const keyImport = await nodeSshConnector.importPrivateKey(keyText, "");

		expect(keyImport).toEqual({ isOk: false, errorCode: "pkcs8Format" });
	});

	it("recognises a PuTTY key", async () => {
		const keyText = "PuTTY-User-Key-File-3: ssh-ed25519\nEncryption: none\n";

		const keyImport = await nodeSshConnector.importPrivateKey(keyText, "");

		expect(keyImport).toEqual({ isOk: false, errorCode: "puttyFormat" });
	});

	it("refuses a truncated key", async ({ server }) => {
		const keyText = readFileSync(server.clientKeyPath, "utf8").slice(0, 200);

		const keyImport = await nodeSshConnector.importPrivateKey(keyText, "");

		expect(keyImport).toEqual({ isOk: false, errorCode: "unsupportedFormat" });
	});

	it("reports an unauthorised key as an authentication failure", async ({
		server,
	}) => {
		const privateKey = generateKey(join(server.directory, "other_key"));

		const result = await testPrivateKey(server, privateKey);

		expect(result).toMatchObject({ failure: { code: "authentication" } });
	});
});

describe("passwords", () => {
	it.override({ sshdSettings: ["PasswordAuthentication yes"] });

	it("sends a rejected password once", async ({ server }) => {
		const result = await testPassword(server, generateLogin());

		expect(result).toMatchObject({ failure: { code: "authentication" } });
		await expect
			.poll(server.getLog, POLL_OPTIONS)
			.toContain("Disconnected from");
		expect(server.getLog().match(/Failed password/g)).toHaveLength(1);
	});
});

// Only root can give sshd its own account files.
describe.runIf(userInfo().uid === 0).each([
	{ method: "password", sshdSettings: ["PasswordAuthentication yes"] },
	{
		method: "keyboard-interactive",
		sshdSettings: ["KbdInteractiveAuthentication yes", "UsePAM yes"],
	},
])("an account with the method $method", ({ sshdSettings }) => {
	const sshdAccount = {
		...generateLogin(),
		secret: `pässword €🔑 ${randomUUID()}`,
	};
	it.override({ sshdSettings, sshdAccount });

	it("logs in with a non-ASCII password", async ({ server }) => {
		const result = await testPassword(server, sshdAccount);

		expect(result).toMatchObject({ isOk: true });
	});

	it("reports a wrong password as an authentication failure", async ({
		server,
	}) => {
		const result = await testPassword(server, {
			...sshdAccount,
			secret: randomUUID(),
		});

		expect(result).toMatchObject({ failure: { code: "authentication" } });
	});
});

describe("connection loss", () => {
	it("reports a closed port as unreachable", async ({ server }) => {
		const options = server.createClientOptions(await findFreePort());

		const result = await testSshHost(options, "primary");

		expect(result).toMatchObject({ failure: { code: "unreachable" } });
	});

	it("repeats a read in a new session", async ({ proxy, client }) => {
		await client.getStatus();
		proxy.dropConnections();

		const vitals = await client.getVitals();

		expect(vitals.uptimeSeconds).toBeGreaterThan(0);
	});

	it("replaces a session that stopped answering", async ({
		server,
		proxy,
		client,
	}) => {
		await client.getStatus();
		proxy.stallConnections();

		await client.getStatus();

		await expect
			.poll(() => server.getLog().match(/Accepted publickey/g), POLL_OPTIONS)
			.toHaveLength(2);
	});
});
