import { REINSTALLED_HOST_NAME } from "@palmrack/dev/stand-ins/ssh";
import { connectionsAtom, getHostKeyAtom } from "@palmrack/state";
import { screen, waitFor } from "@testing-library/react-native";
import { renderApp } from "../support/render-app";
import { renderSshApp } from "../support/render-ssh";
import {
	answerConfirmation,
	chooseRowAction,
	enterText,
	pressButton,
	selectOption,
} from "../support/user-actions";

const CONNECTED_MESSAGE = /^Connected .* OpenSSH/;
const PLAIN_KEY = "-----BEGIN OPENSSH PRIVATE KEY-----";
const ENCRYPTED_KEY = "-----BEGIN ENCRYPTED PRIVATE KEY-----";

async function openKeyField() {
	const { dependencies } = await renderSshApp("/connections/ssh");
	await selectOption("Private key");
	return dependencies;
}

async function pasteKey(keyText: string) {
	const dependencies = await openKeyField();
	await dependencies.clipboard.setText(keyText);
	await pressButton("Paste Key");
	return dependencies;
}

async function testNewHost() {
	const app = await renderApp({ path: "/connections/new/ssh" });
	const { login, state } = app.dependencies.sshConnector;
	await enterText("Primary host", "nas.test");
	await enterText("Username", login.username);
	await enterText("Password", login.secret);
	await pressButton("Test");
	return { ...app, host: state };
}

async function acceptNewHost() {
	const app = await testNewHost();
	await answerConfirmation("Trust and Connect");
	await screen.findByText(CONNECTED_MESSAGE);
	return app;
}

describe("private key", () => {
	it("passes Test when pasted", async () => {
		await pasteKey(PLAIN_KEY);
		await screen.findByText("Private key added");

		await pressButton("Test");

		expect(await screen.findByText(CONNECTED_MESSAGE)).toBeVisible();
	});

	it("is read from a file", async () => {
		const { fileAccess } = await openKeyField();
		fileAccess.pickerResults.push({
			name: "id_ed25519",
			bytes: new TextEncoder().encode(PLAIN_KEY),
		});

		await pressButton("Choose File");

		expect(await screen.findByText("Private key added")).toBeVisible();
	});

	it("is unlocked with its passphrase", async () => {
		const { sshConnector } = await pasteKey(ENCRYPTED_KEY);

		await enterText("Passphrase", sshConnector.login.secret);
		await pressButton("Unlock Key");

		expect(await screen.findByText("Private key added")).toBeVisible();
	});

	it("reports a wrong passphrase", async () => {
		await pasteKey(ENCRYPTED_KEY);

		await enterText("Passphrase", "mistyped");
		await pressButton("Unlock Key");

		expect(await screen.findByText(/doesn't unlock this key/)).toBeVisible();
	});

	it("is not confused with a public key", async () => {
		await pasteKey("ssh-ed25519 AAAA");

		expect(await screen.findByText(/^That is a public key/)).toBeVisible();
	});

	it("is required", async () => {
		await openKeyField();

		await pressButton("Save");

		expect(await screen.findByText("Required")).toBeVisible();
	});
});

describe("host key", () => {
	it("is shown by Test before any login", async () => {
		const { host } = await testNewHost();

		expect(await screen.findByText(host.hostKeyFingerprint)).toBeVisible();
		expect(host.loginHostnames).toEqual([]);
	});

	it("keeps Test from sending the login when it is declined", async () => {
		const { host } = await testNewHost();

		await answerConfirmation("Cancel");

		expect(await screen.findByText(/^The host answered/)).toBeVisible();
		expect(host.loginHostnames).toEqual([]);
	});

	it("lets Test log in and show the version once it is accepted", async () => {
		await testNewHost();

		await answerConfirmation("Trust and Connect");

		expect(await screen.findByText(CONNECTED_MESSAGE)).toBeVisible();
	});

	it("is stored on Save", async () => {
		const {
			runtime: { store },
			host,
		} = await acceptNewHost();

		await pressButton("Save");

		await waitFor(() =>
			expect(
				store
					.get(connectionsAtom)
					.map(({ id }) => store.get(getHostKeyAtom(id))?.fingerprint),
			).toEqual([host.hostKeyFingerprint]),
		);
	});

	it("is not stored when the connection is discarded", async () => {
		const { dependencies } = await acceptNewHost();

		await pressButton("Back");
		await answerConfirmation("Discard");

		expect(dependencies.recordStorage.getAllKeys()).not.toContainEqual(
			expect.stringContaining("host-key"),
		);
	});

	it("is asked about again after the address changes", async () => {
		await acceptNewHost();

		await enterText("Primary host", REINSTALLED_HOST_NAME);
		await pressButton("Test");

		expect(await screen.findByText("Trust this host?")).toBeVisible();
	});

	it("blocks Test before any login when it has changed", async () => {
		const { host } = await renderSshApp("/connections/ssh", {
			hostChanges: { hostKeyFingerprint: "SHA256:changed" },
		});

		await pressButton("Test");

		expect(await screen.findByText(/key.* changed/)).toBeVisible();
		expect(host.loginHostnames).toEqual([]);
	});

	it("can be replaced after the old one is forgotten", async () => {
		await renderSshApp("/services/ssh", {
			hostChanges: { hostKeyFingerprint: "SHA256:changed" },
		});
		await pressButton("Edit Connection");

		await pressButton("Forget Host Key");
		await answerConfirmation("Forget Host Key");
		await pressButton("Back");
		await pressButton("Trust and Connect");

		expect(await screen.findByText(/^Debian GNU/)).toBeVisible();
	});
});

it("closes the session of a connection that is disabled", async () => {
	const { runtime } = await renderSshApp("/connections");
	const terminal = await runtime.clients.getSshClient("ssh").getTerminal();
	await terminal.connect();

	await chooseRowAction("SSH", "Disable");

	await waitFor(() => expect(terminal.getStatus().state).toBe("disconnected"));
});
