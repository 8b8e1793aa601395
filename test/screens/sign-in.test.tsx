import { getSecret } from "@palmrack/models";
import { act, screen, waitFor } from "@testing-library/react-native";
import { mediaFakes } from "../fake-server/groups/media";
import {
	createPlexAccountFake,
	toAccountUrls,
} from "../fake-server/plex/account";
import { createTestDependencies, renderApp } from "../support/render-app";
import { generateLogin, startFake, startServer } from "../support/test-server";
import { enterText, pressButton, selectOption } from "../support/user-actions";

describe("Plex web sign-in", () => {
	async function openEditor({ owned = true } = {}) {
		const plex = await startFake(mediaFakes.plex);
		const remote = await startServer(plex.router);
		const account = createPlexAccountFake([
			{
				name: "Tower",
				owned,
				accessToken: getSecret(plex.credentials),
				connections: [
					{ uri: plex.url, local: true },
					{ uri: remote.url, local: false },
				],
			},
		]);
		const accountServer = await startServer(account.router);
		const dependencies = {
			...createTestDependencies(),
			accountUrls: toAccountUrls(accountServer.url),
		};
		await renderApp({ path: "/connections/new/plex", dependencies });
		return {
			plex,
			remote,
			account,
			accountServer,
			browser: dependencies.browser,
		};
	}

	async function openSignInPage(browser) {
		await pressButton("Sign in with Plex");
		await waitFor(() => expect(browser.openedUrls).toHaveLength(1));
	}

	it("fills in both hosts and the token of the chosen server", async () => {
		const { plex, remote, account, browser } = await openEditor();
		await openSignInPage(browser);

		account.approvePins();
		await pressButton("Tower");
		await pressButton("Test");

		expect(await screen.findAllByText(/^Connected/)).toHaveLength(2);
		expect(screen.getByLabelText("Primary URL")).toHaveDisplayValue(plex.url);
		expect(screen.getByLabelText("Fallback URL")).toHaveDisplayValue(
			remote.url,
		);
	});

	it("sends no custom header to the account service", async () => {
		const { account, accountServer, browser } = await openEditor();
		const { secret } = generateLogin();
		await pressButton("Add Header");
		await enterText("Header name", "CF-Access-Client-Secret");
		await enterText("Header value", secret);

		await openSignInPage(browser);
		account.approvePins();
		await screen.findByText("Choose your server");

		expect(JSON.stringify(accountServer.requests)).not.toContain(secret);
	});

	it("finds an approval that was given just before the browser closed", async () => {
		const { account, browser } = await openEditor();
		await openSignInPage(browser);

		account.approvePins();
		await act(() => browser.dismiss());

		expect(await screen.findByText("Choose your server")).toBeVisible();
	});

	it("keeps the input when the user closes the browser", async () => {
		const { browser } = await openEditor();
		await enterText("Name", "Attic Plex");
		await openSignInPage(browser);

		await act(() => browser.dismiss());

		await screen.findByRole("button", {
			name: "Sign in with Plex",
			disabled: false,
		});
		expect(screen.getByLabelText("Name")).toHaveDisplayValue("Attic Plex");
	});

	it("keeps the input when the PIN expires", async () => {
		const { account, browser } = await openEditor();
		await enterText("Name", "Attic Plex");
		await openSignInPage(browser);

		account.expirePins();

		await screen.findByText("The sign-in expired. Try again.");
		expect(screen.getByLabelText("Name")).toHaveDisplayValue("Attic Plex");
	});

	it("says when the account owns no server", async () => {
		const { account, browser } = await openEditor({ owned: false });
		await openSignInPage(browser);

		account.approvePins();

		expect(
			await screen.findByText(/^This account owns no server/),
		).toBeVisible();
	});
});

describe("Jellyfin Quick Connect", () => {
	async function openEditor() {
		const jellyfin = await startFake(mediaFakes.jellyfin);
		await renderApp({ path: "/connections/new/jellyfin" });
		await enterText("Primary URL", jellyfin.url);
		return jellyfin;
	}

	async function requestCode() {
		await pressButton("Use Quick Connect");
		await screen.findByText(/^\d{6}$/);
	}

	it("connects once the code is entered elsewhere", async () => {
		const jellyfin = await openEditor();
		await requestCode();

		jellyfin.advanceTime(60);
		await screen.findByText(/^Signed in/);
		await pressButton("Test");

		expect(await screen.findByText(/^Connected/)).toBeVisible();
	});

	it("keeps the input when the user cancels", async () => {
		const jellyfin = await openEditor();
		await requestCode();

		await pressButton("Cancel");

		await screen.findByRole("button", {
			name: "Use Quick Connect",
			disabled: false,
		});
		expect(screen.getByLabelText("Primary URL")).toHaveDisplayValue(
			jellyfin.url,
		);
	});

	it("keeps the input when the code expires", async () => {
		const jellyfin = await openEditor();
		await requestCode();

		jellyfin.state.quickConnectRequests = [];

		await screen.findByText("The sign-in expired. Try again.");
		expect(screen.getByLabelText("Primary URL")).toHaveDisplayValue(
			jellyfin.url,
		);
	});

	it("says when it is turned off", async () => {
		const jellyfin = await openEditor();
		jellyfin.state.isQuickConnectEnabled = false;

		await pressButton("Use Quick Connect");

		expect(
			await screen.findByText(/^Quick Connect is turned off/),
		).toBeVisible();
	});

	it("asks for the address first", async () => {
		await renderApp({ path: "/connections/new/jellyfin" });

		await pressButton("Use Quick Connect");

		expect(await screen.findByText("Required")).toBeVisible();
	});
});

it.each(["jellyfin", "emby"])(
	"%s connects with a username and password",
	async (kind) => {
		const login = generateLogin();
		const fake = await startFake(() => mediaFakes[kind](login));
		await renderApp({ path: `/connections/new/${kind}` });
		await enterText("Primary URL", fake.url);

		await selectOption("Password");
		await enterText("Username", login.username);
		await enterText("Password", login.secret);
		await pressButton("Test");

		expect(await screen.findByText(/^Connected/)).toBeVisible();
	},
);
