import {
	createJellyseerrFake,
	createOverseerrFake,
	createSeerrFake,
} from "@palmrack/test/fake-server/seerr";
import type {
	SeerrRequest,
	SeerrState,
} from "@palmrack/test/fake-server/seerr/state";
import {
	getRequestByTitle,
	getTmdbRef,
	listRequestsByTitle,
	startRequestManager,
} from "@palmrack/test/support/request-managers";
import { noop } from "es-toolkit";
import { Router } from "express";
import { expect, it, vi } from "vitest";

function updateEveryRequest(
	state: SeerrState,
	changes: Partial<SeerrRequest>,
): void {
	state.requests = state.requests.map((request) => ({
		...request,
		...changes,
	}));
}

it("connects without a version while the status route waits for GitHub", async () => {
	const { fake, client } = await startRequestManager(createSeerrFake);
	fake.intercept(Router().get("/api/v1/status", noop));

	expect(await client.getStatus()).toEqual({ version: "" });
});

it("reports a key that was revoked after the probe as an authentication failure", async () => {
	const { fake, mediaRequests } = await startRequestManager(createSeerrFake);
	fake.intercept(
		Router().use("/api/v1/request", (_request, response) =>
			response.status(403).json({
				status: 403,
				error: "You do not have permission to access this endpoint",
			}),
		),
	);

	await expect(mediaRequests.approveRequest("1")).rejects.toMatchObject({
		code: "authentication",
	});
});

it("reports CSRF protection instead of a wrong key", async () => {
	const { fake, mediaRequests } = await startRequestManager(createSeerrFake);
	fake.state.isCsrfProtected = true;
	const { id } = await getRequestByTitle(mediaRequests, "Aurora Freight");

	await expect(mediaRequests.approveRequest(id)).rejects.toMatchObject({
		code: "rejected",
		reason: "csrfProtection",
	});
});

it("reports an exceeded quota instead of a wrong key", async () => {
	const { fake, mediaRequests } = await startRequestManager(createSeerrFake);
	fake.intercept(
		Router().post("/api/v1/request", (_request, response) =>
			response.status(403).json({ message: "Movie Quota exceeded." }),
		),
	);

	const creation = mediaRequests.createRequest({
		...getTmdbRef("Solar Wind"),
		is4k: false,
		seasonNumbers: [],
	});

	await expect(creation).rejects.toMatchObject({
		code: "rejected",
		detail: "Movie Quota exceeded.",
	});
});

it.each([
	["Seerr", "blocklisted", createSeerrFake],
	["Jellyseerr", "blocklisted", createJellyseerrFake],
	["Overseerr", "deleted", createOverseerrFake],
])(
	"reads media status 6 on %s as %s",
	async (_fork, availability, createFake) => {
		const { fake, mediaRequests } = await startRequestManager(createFake);
		updateEveryRequest(fake.state, { mediaStatusCode: 6 });

		expect(await mediaRequests.getRequest("1")).toMatchObject({ availability });
	},
);

it("reports the seasons of a declined request as declined on Overseerr", async () => {
	const { mediaRequests } = await startRequestManager(createOverseerrFake);
	const { id } = await getRequestByTitle(mediaRequests, "Deep Field");

	await mediaRequests.declineRequest(id);

	expect(await mediaRequests.getRequest(id)).toMatchObject({
		seasons: [{ status: "declined" }, { status: "declined" }],
	});
});

it("removes the domain when a requester is named by an email address", async () => {
	const { fake, mediaRequests } = await startRequestManager(createSeerrFake);
	updateEveryRequest(fake.state, { requesterName: "guest@example.test" });

	expect(await mediaRequests.getRequest("1")).toMatchObject({
		requesterName: "guest",
	});
});

it("reports a request's download progress", async () => {
	const { mediaRequests } = await startRequestManager(createSeerrFake);

	const { progress } = await getRequestByTitle(mediaRequests, "Neon Monsoon");

	expect(progress).toBeCloseTo(0.62);
});

it("keeps a row that has only an id, and counts a row without one", async () => {
	const { fake, mediaRequests } = await startRequestManager(createSeerrFake);
	fake.intercept(
		Router().get("/api/v1/request", (_request, response) =>
			response.json({ results: [{ id: 7 }, { status: 1 }] }),
		),
	);

	expect(await mediaRequests.listRequests({ filter: "all" })).toMatchObject({
		items: [{ id: "7" }],
		skippedCount: 1,
	});
});

it("keeps a failed request under the approved filter", async () => {
	const { mediaRequests } = await startRequestManager(createSeerrFake);

	expect(
		await listRequestsByTitle(mediaRequests, "Winter Circuit", "approved"),
	).toMatchObject([{ status: "failed" }]);
});

it("reads past pages that hold no approved request", async () => {
	const { fake, mediaRequests } = await startRequestManager(createSeerrFake, {
		requestCount: 45,
	});
	for (const request of fake.state.requests.slice(0, 44)) {
		request.status = "pending";
	}

	expect(
		await mediaRequests.listRequests({ filter: "approved" }),
	).toMatchObject({ items: [{ id: "1" }] });
});

it("lists the request that was approved last at the top", async () => {
	const { mediaRequests } = await startRequestManager(createSeerrFake);
	const { id } = await getRequestByTitle(mediaRequests, "Border Static");

	await mediaRequests.approveRequest(id);

	const { items } = await mediaRequests.listRequests({ filter: "approved" });
	expect(items[0]?.id).toBe(id);
});

it.each([
	["Seerr", createSeerrFake],
	["Overseerr", createOverseerrFake],
])(
	"removes a retried request from the failed filter on %s",
	async (_fork, createFake) => {
		const { mediaRequests } = await startRequestManager(createFake);
		const { id } = await getRequestByTitle(mediaRequests, "Winter Circuit");

		await mediaRequests.retryRequest?.(id);

		expect(
			await mediaRequests.listRequests({ filter: "failed" }),
		).toMatchObject({
			items: [],
		});
	},
);

it.each([
	["Seerr", createSeerrFake],
	["Overseerr", createOverseerrFake],
])(
	"does not retry a request that was declined after it failed on %s",
	async (_fork, createFake) => {
		const { fake, mediaRequests } = await startRequestManager(createFake);
		const { id } = await getRequestByTitle(mediaRequests, "Winter Circuit");
		updateEveryRequest(fake.state, { status: "declined" });

		await expect(mediaRequests.retryRequest?.(id)).rejects.toMatchObject({
			reason: "alreadyHandled",
		});
	},
);

it("reports a deleted request as already handled", async () => {
	const { fake, mediaRequests } = await startRequestManager(createSeerrFake);
	fake.state.requests = [];

	await expect(mediaRequests.approveRequest("1")).rejects.toMatchObject({
		reason: "alreadyHandled",
	});
});

it("reports a 404 for a request that still exists as a failure", async () => {
	const { fake, mediaRequests } = await startRequestManager(createSeerrFake);
	const { id } = await getRequestByTitle(mediaRequests, "Aurora Freight");
	fake.intercept(
		Router().post("/api/v1/request/:id/approve", (_request, response) =>
			response.status(404).json({ message: "Request not found." }),
		),
	);

	await expect(mediaRequests.approveRequest(id)).rejects.toMatchObject({
		code: "http",
		status: 404,
	});
});

it("hands an approved request to the library manager once", async () => {
	const onApprove = vi.fn();
	const { mediaRequests } = await startRequestManager(createSeerrFake, {
		onApprove,
	});
	const { id } = await getRequestByTitle(mediaRequests, "Aurora Freight");

	await mediaRequests.approveRequest(id);

	expect(onApprove).toHaveBeenCalledExactlyOnceWith(
		expect.objectContaining({ id: Number(id) }),
	);
});
