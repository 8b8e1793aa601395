import { screen, waitFor } from "@testing-library/react-native";
import { createWizarrFake } from "../fake-server/wizarr";
import { DAY_MS } from "../fake-server/wizarr/state";
import { createTestDependencies, renderApp } from "../support/render-app";
import { startFake } from "../support/test-server";
import {
	answerConfirmation,
	chooseRowAction,
	enterText,
	pressButton,
	pressRole,
	selectOption,
} from "../support/user-actions";

const PUBLIC_URL = "https://invite.example.test/wizarr";

/** Opens Wizarr on the LAN. Requests to `PUBLIC_URL` go to the same fake. */
async function openInvites(
	options = {},
	connection = { fallbackUrl: PUBLIC_URL },
) {
	const wizarr = await startFake((login) => createWizarrFake(login, options));
	const dependencies = createTestDependencies();
	const { transport } = dependencies;
	dependencies.transport = {
		send: (request) =>
			transport.send({
				...request,
				url: request.url.replace(PUBLIC_URL, wizarr.url),
			}),
	};
	await renderApp({
		services: [{ ...wizarr, connection }],
		path: "/services/wizarr",
		dependencies,
	});
	return { state: wizarr.state, dependencies };
}

function getCode(state, label) {
	return state.invitations.find((invitation) => invitation.label === label)
		.code;
}

async function submitInvite() {
	await pressButton("Create Invite");
	await screen.findByRole("img", { name: "QR code of the invite link" });
}

it("shares a new invite's public URL in three taps", async () => {
	const { state, dependencies } = await openInvites({ inviteCount: 0 });

	await pressButton("New Invite");
	await submitInvite();
	await pressButton("Share");

	await waitFor(() =>
		expect(dependencies.shareSheet.sharedUrls).toEqual([
			`${PUBLIC_URL}/j/${state.invitations[0].code}`,
		]),
	);
});

describe("list", () => {
	it.each([
		["a used reusable invite", "Active", "Family"],
		["a used one-use invite", "Used", "Grandpa"],
		["a used reusable invite past its expiry", "Expired", "Summer guests"],
	])("shows %s as %s", async (_description, status, label) => {
		await openInvites();

		expect(
			await screen.findByRole("button", {
				name: new RegExp(`${status} ${label}`),
			}),
		).toBeOnTheScreen();
	});

	it("copies an invite's link", async () => {
		const { state, dependencies } = await openInvites();
		const code = getCode(state, "Family");

		await chooseRowAction(code, "Copy Link");

		await screen.findByText("Copied");
		expect(await dependencies.clipboard.getText()).toBe(
			`${PUBLIC_URL}/j/${code}`,
		);
	});

	it("warns when the connection has only a private address", async () => {
		await openInvites({}, {});

		await pressButton(/Family/);

		expect(
			await screen.findByText("This link only works on your own network"),
		).toBeOnTheScreen();
	});

	it("deletes an invite after confirmation", async () => {
		const { state } = await openInvites({ inviteCount: 1 });

		await chooseRowAction(state.invitations[0].code, "Delete");
		await answerConfirmation("Delete Invite");

		expect(await screen.findByText("No invites yet")).toBeOnTheScreen();
		await waitFor(() => expect(state.invitations).toEqual([]));
	});
});

describe("form", () => {
	it("defaults to one use and 7 days", async () => {
		const { state } = await openInvites({ inviteCount: 0 });
		await pressButton("New Invite");

		await submitInvite();

		const [invitation] = state.invitations;
		expect(invitation).toMatchObject({
			isUnlimited: false,
			maxPeople: undefined,
		});
		expect((invitation.expiresAt - invitation.createdAt) / DAY_MS).toBeCloseTo(
			7,
		);
	});

	it("sends the chosen expiry, usage limit and libraries", async () => {
		const { state } = await openInvites({ inviteCount: 0 });
		await pressButton("New Invite");

		await selectOption("Never");
		await selectOption("Limited");
		await enterText("Number of people", "12");
		await pressRole("checkbox", "Music");
		await submitInvite();

		expect(state.invitations).toMatchObject([
			{ expiresAt: undefined, maxPeople: 12, grantedLibraryIds: [1, 2] },
		]);
	});

	it("refuses an empty library selection", async () => {
		const { state } = await openInvites({ inviteCount: 0 });
		await pressButton("New Invite");
		for (const libraryName of ["Movies", "Series", "Music"]) {
			await pressRole("checkbox", libraryName);
		}

		await pressButton("Create Invite");

		expect(
			await screen.findByText("Choose at least one library."),
		).toBeOnTheScreen();
		expect(state.invitations).toEqual([]);
	});

	it.each(["1", "2.5", "1001"])(
		"refuses %s as the number of people",
		async (groupSize) => {
			await openInvites({ inviteCount: 0 });
			await pressButton("New Invite");
			await selectOption("Limited");
			await enterText("Number of people", groupSize);

			await pressButton("Create Invite");

			expect(
				await screen.findByText("Enter a whole number from 2 to 1000."),
			).toBeOnTheScreen();
		},
	);

	it("offers no number of people on a version that ignores it", async () => {
		await openInvites({ version: "2026.10.0", inviteCount: 0 });

		await pressButton("New Invite");

		await screen.findByRole("radio", { name: "Unlimited" });
		expect(
			screen.queryByRole("radio", { name: "Limited" }),
		).not.toBeOnTheScreen();
	});

	it("says when the server has no library to share", async () => {
		const { state } = await openInvites({ inviteCount: 0 });
		state.libraries = [];

		await pressButton("New Invite");

		expect(await screen.findByText("No libraries to share")).toBeOnTheScreen();
	});
});
