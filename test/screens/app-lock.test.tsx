import { preferencesAtom } from "@palmrack/state";
import { screen, waitFor } from "@testing-library/react-native";
import { changeAppState, leaveAppFor } from "../support/app-state";
import { createTestDependencies, renderApp } from "../support/render-app";
import { enterText, pressButton, pressRole } from "../support/user-actions";

const MINUTE_MS = 60_000;
const LOCKED_TITLE = "Palmrack is locked";

async function renderWithLock({
	path = "/settings",
	appLock = true,
	...deviceState
} = {}) {
	const dependencies = createTestDependencies();
	const device = Object.assign(dependencies.deviceLock.state, deviceState);
	// The picker stays open for the whole test.
	dependencies.fileAccess.pickFile = () => new Promise(() => undefined);
	const { runtime, remountRoot } = await renderApp({
		path,
		dependencies,
		prepare: ({ store }) => store.set(preferencesAtom, { appLock }),
	});
	return {
		device,
		remountRoot,
		isLockOn: () => runtime.store.get(preferencesAtom).appLock,
	};
}

/** Launches with the lock on, passes it, and then makes every later authentication fail. */
async function renderUnlocked(path?) {
	const app = await renderWithLock({ path });
	await waitFor(() => expect(screen.queryByText(LOCKED_TITLE)).toBeNull());
	app.device.isOwnerPresent = false;
	return app;
}

it("hides the screen that a link opens until authentication succeeds", async () => {
	await renderWithLock({ isOwnerPresent: false });

	await pressButton("Unlock");

	expect(screen.getByText(LOCKED_TITLE)).toBeVisible();
	expect(screen.queryByText("Look & Feel")).toBeNull();
});

it("lets the owner in after the device passcode was removed", async () => {
	await renderWithLock({ hasPasscode: false });

	expect(await screen.findByText("Look & Feel")).toBeVisible();
});

it.each([
	["after the delay", 2 * MINUTE_MS],
	["when the clock was set back", -MINUTE_MS],
])("locks on return %s", async (_description, absenceMs) => {
	await renderUnlocked();

	await leaveAppFor(absenceMs);

	expect(screen.getByText(LOCKED_TITLE)).toBeVisible();
});

it("locks when the activity is recreated after the delay", async () => {
	const { remountRoot } = await renderUnlocked();
	await changeAppState("background");
	const clock = jest
		.spyOn(Date, "now")
		.mockReturnValue(Date.now() + 2 * MINUTE_MS);

	await remountRoot();
	clock.mockRestore();

	expect(screen.getByText(LOCKED_TITLE)).toBeVisible();
});

it("stays unlocked on return within the delay", async () => {
	await renderUnlocked();

	await leaveAppFor(MINUTE_MS / 2);

	expect(screen.getByText("Look & Feel")).toBeVisible();
});

it("is not triggered by the system file picker", async () => {
	await renderUnlocked();
	await pressButton(/^Import settings/);

	await leaveAppFor(2 * MINUTE_MS);

	expect(screen.getByText("Look & Feel")).toBeVisible();
});

it("covers an open dialog in the app switcher", async () => {
	await renderUnlocked();
	await pressButton("Delete all data");
	await screen.findByText("Delete all data?");

	await changeAppState("inactive");

	expect(screen.queryByText("Delete all data?")).toBeNull();
});

it("keeps typed text while locked", async () => {
	const { device } = await renderUnlocked("/connections/new/sonarr");
	await enterText("Primary URL", "nas.local");
	await leaveAppFor(2 * MINUTE_MS);
	await screen.findByRole("button", { name: "Unlock", disabled: false });

	device.isOwnerPresent = true;
	await pressButton("Unlock");

	expect(await screen.findByLabelText("Primary URL")).toHaveDisplayValue(
		"nas.local",
	);
});

it("turns on after one authentication", async () => {
	const { device } = await renderWithLock({ appLock: false });

	await pressRole("switch", "App lock");

	expect(await screen.findByText("After 1 minute")).toBeVisible();
	expect(device).toMatchObject({ promptCount: 1, isPreviewHidden: true });
});

it("cannot be turned on without a device passcode", async () => {
	const { isLockOn } = await renderWithLock({
		appLock: false,
		hasPasscode: false,
	});

	await pressRole("switch", "App lock");

	expect(await screen.findByText(/^Set a passcode/)).toBeOnTheScreen();
	expect(isLockOn()).toBe(false);
});

it("cannot be turned off without authentication", async () => {
	const { device, isLockOn } = await renderUnlocked();

	await pressRole("switch", "App lock");
	await waitFor(() => expect(device.promptCount).toBe(2));

	expect(isLockOn()).toBe(true);
});
