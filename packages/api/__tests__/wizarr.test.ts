import assert from "node:assert";
import type { InviteStatus, NewInvite } from "@palmrack/models";
import { createWizarrFake } from "@palmrack/test/fake-server/wizarr";
import {
	DAY_MS,
	type WizarrFakeOptions,
	type WizarrInvitation,
} from "@palmrack/test/fake-server/wizarr/state";
import {
	CELLULAR_NETWORK,
	createTestClient,
} from "@palmrack/test/support/test-client";
import { startFake } from "@palmrack/test/support/test-server";
import { Router } from "express";
import { describe, expect, it } from "vitest";

const ONE_USE_INVITE: NewInvite = {
	expiresInDays: 7,
	usageLimit: 1,
	libraryIds: ["1"],
};
const YESTERDAY = Date.now() - DAY_MS;
const TOMORROW = Date.now() + DAY_MS;

async function startWizarr(options?: WizarrFakeOptions) {
	const fake = await startFake((login) => createWizarrFake(login, options));
	const client = createTestClient(fake);
	assert(client.invites);
	return { fake, client, invites: client.invites };
}

describe.each([
	["2027.1.0", "2027.1.0"],
	["2026.4.0", ""],
])("status of %s", (version, expectedVersion) => {
	it("connects on an unlisted network", async () => {
		const { fake } = await startWizarr({ version });
		const client = createTestClient(fake, {
			getNetworkState: async () => CELLULAR_NETWORK,
		});

		expect(await client.getStatus()).toEqual({ version: expectedVersion });
	});

	it("rejects a wrong key", async () => {
		const { fake } = await startWizarr({ version });
		const client = createTestClient(fake, {
			credentials: { authType: "apiKey", apiKey: "wrong" },
		});

		await expect(client.getStatus()).rejects.toMatchObject({
			code: "authentication",
		});
	});
});

describe("listInvites", () => {
	it("sorts the newest first", async () => {
		const { invites } = await startWizarr({ inviteCount: 3 });

		const { items } = await invites.listInvites();

		expect(items.map(({ id }) => id)).toEqual(["3", "2", "1"]);
	});

	it.each<[string, InviteStatus, Partial<WizarrInvitation>]>([
		[
			"an unused invite",
			"active",
			{ isUnlimited: false, useCount: 0, expiresAt: TOMORROW },
		],
		[
			"an unused invite past its expiry",
			"expired",
			{ isUnlimited: false, useCount: 0, expiresAt: YESTERDAY },
		],
		[
			"a used invite past its expiry",
			"used",
			{ isUnlimited: false, useCount: 1, expiresAt: YESTERDAY },
		],
		[
			"a used reusable invite",
			"active",
			{ isUnlimited: true, useCount: 1, expiresAt: TOMORROW },
		],
		[
			"a used reusable invite past its expiry",
			"expired",
			{ isUnlimited: true, useCount: 1, expiresAt: YESTERDAY },
		],
	])("reports %s as %s", async (_description, status, changes) => {
		const { fake, invites } = await startWizarr({ inviteCount: 1 });
		fake.state.invitations = fake.state.invitations.map((invitation) => ({
			...invitation,
			...changes,
		}));

		expect(await invites.listInvites()).toMatchObject({ items: [{ status }] });
	});

	it("ignores the LAN URL that an old version reports", async () => {
		const { fake, invites } = await startWizarr({
			version: "2026.4.0",
			inviteCount: 1,
		});

		expect(await invites.listInvites()).toMatchObject({
			items: [{ path: `/j/${fake.state.invitations[0]?.code}` }],
		});
	});
});

describe("getInviteOptions", () => {
	it("offers the enabled libraries of verified servers", async () => {
		const { invites } = await startWizarr();

		const { servers } = await invites.getInviteOptions();

		expect(
			servers.flatMap(({ libraries }) => libraries.map(({ name }) => name)),
		).toEqual(["Movies", "Series", "Music", "4K Movies"]);
	});

	it.each([
		["2027.1.0", 1000],
		["2026.10.0", 1],
		["2026.4.0", 1],
	])("gives %s a usage limit of up to %i", async (version, maxUsageLimit) => {
		const { invites } = await startWizarr({ version });

		expect(await invites.getInviteOptions()).toMatchObject({ maxUsageLimit });
	});
});

describe("createInvite", () => {
	it.each([1, 5, "unlimited"] as const)(
		"creates an invite with the usage limit %s",
		async (usageLimit) => {
			const { invites } = await startWizarr();

			expect(
				await invites.createInvite({ ...ONE_USE_INVITE, usageLimit }),
			).toMatchObject({ status: "active", usageLimit });
		},
	);

	it("creates an invite that never expires", async () => {
		const { invites } = await startWizarr();

		const invite = await invites.createInvite({
			...ONE_USE_INVITE,
			expiresInDays: undefined,
		});

		expect(invite.expiresAt).toBeUndefined();
	});

	it("grants nothing on a server without a selected library", async () => {
		const { fake, invites } = await startWizarr({ inviteCount: 0 });

		await invites.createInvite({ ...ONE_USE_INVITE, libraryIds: ["5"] });

		expect(fake.state.invitations).toMatchObject([{ grantedLibraryIds: [5] }]);
	});

	it.each<[string, Partial<NewInvite>]>([
		["an empty library selection", { libraryIds: [] }],
		["an unknown library", { libraryIds: ["1", "99"] }],
		["an unsupported expiry", { expiresInDays: 14 }],
		["a usage limit that the version ignores", { usageLimit: 5 }],
	])("refuses %s", async (_description, changes) => {
		const { fake, invites } = await startWizarr({
			version: "2026.10.0",
			inviteCount: 0,
		});

		await expect(
			invites.createInvite({ ...ONE_USE_INVITE, ...changes }),
		).rejects.toMatchObject({ reason: "invalidInput" });
		expect(fake.state.invitations).toEqual([]);
	});

	it("reports a refusal's error field before its message field", async () => {
		const { fake, invites } = await startWizarr();
		fake.intercept(
			Router().post("/api/invitations", (_request, response) =>
				response
					.status(400)
					.json({ error: "Server is not verified", message: "Bad request" }),
			),
		);

		await expect(invites.createInvite(ONE_USE_INVITE)).rejects.toMatchObject({
			code: "rejected",
			detail: "Server is not verified",
		});
	});
});

describe("deleteInvite", () => {
	it("deletes one invite", async () => {
		const { fake, invites } = await startWizarr({ inviteCount: 2 });

		await invites.deleteInvite("1");

		expect(fake.state.invitations).toMatchObject([{ id: 2 }]);
	});

	it("succeeds when the invite is already deleted", async () => {
		const { invites } = await startWizarr({ inviteCount: 0 });

		await expect(invites.deleteInvite("1")).resolves.toBeUndefined();
	});
});
