import { type SubtitleMediaType, subtitleMediaTypes } from "@palmrack/models";
import { describe, expect, it } from "vitest";
import {
	getFirstItem,
	startBazarr,
} from "../../../../test/support/indexer-services";

async function startWithSearchResults(mediaType: SubtitleMediaType = "movie") {
	const { fake, subtitles } = await startBazarr();
	const { target, languages } = getFirstItem(
		await subtitles.listMissing(mediaType),
	);
	const candidates = await subtitles.searchCandidates(target);
	return {
		fake,
		subtitles,
		target,
		candidates,
		candidate: getFirstItem(candidates),
		language: getFirstItem({ items: languages }),
	};
}

describe("Bazarr manual search", () => {
	it('reads "True" and "False" as booleans', async () => {
		const { candidates } = await startWithSearchResults();

		const candidate = candidates.items.find(
			({ language }) => language.code === "de",
		);

		expect(candidate?.language).toEqual({
			code: "de",
			name: "German",
			isForced: true,
			isHearingImpaired: false,
		});
	});

	it("names the language of a result with a regional tag", async () => {
		const { fake, subtitles, target } = await startWithSearchResults();
		const name = "Portuguese (Brazil)";
		fake.state.languages = [
			{ name, code2: "pb", code3: "pob", forced: false, hi: false },
		];

		const { language } = getFirstItem(await subtitles.searchCandidates(target));

		expect(language).toMatchObject({ code: "pb", name });
	});

	it("reports an error body that is a bare string", async () => {
		const { subtitles } = await startBazarr();

		await expect(
			subtitles.searchCandidates({ mediaType: "movie", itemId: "999" }),
		).rejects.toMatchObject({ status: 404, detail: "Movie not found" });
	});
});

describe("Bazarr manual download", () => {
	it.each(subtitleMediaTypes)(
		"saves the chosen subtitles of a %s",
		async (mediaType) => {
			const { fake, subtitles, target, candidate } =
				await startWithSearchResults(mediaType);

			const outcome = await subtitles.downloadCandidate(target, candidate);

			expect(outcome).toBe("downloaded");
			expect(fake.state.history[0]).toMatchObject({
				action: 2,
				provider: candidate.providerId,
				timestamp: "now",
			});
		},
	);

	it("reports a download that fails after its 204", async () => {
		const { fake, subtitles, target, candidate } =
			await startWithSearchResults();
		fake.state.downloadError = "All providers are throttled";
		fake.state.pendingPollCount = 1;

		await expect(
			subtitles.downloadCandidate(target, candidate),
		).rejects.toMatchObject({
			code: "rejected",
			detail: "All providers are throttled",
		});
	});

	it("reports a failed download that 1.6.2 lists as completed", async () => {
		const { fake, subtitles, target, candidate } =
			await startWithSearchResults();
		fake.state.version = "1.6.2";
		fake.state.downloadError = "All providers are throttled";

		await expect(
			subtitles.downloadCandidate(target, candidate),
		).rejects.toMatchObject({ code: "rejected" });
	});

	it("ignores the failure of an earlier download", async () => {
		const { subtitles, target, candidate } = await startWithSearchResults();
		await expect(
			subtitles.downloadCandidate(target, { ...candidate, id: "unknown" }),
		).rejects.toThrow();

		expect(await subtitles.downloadCandidate(target, candidate)).toBe(
			"downloaded",
		);
	});

	it("reports a dropped search result as expired", async () => {
		const { fake, subtitles, target, candidate } =
			await startWithSearchResults();
		fake.state.candidateCache.clear();

		await expect(
			subtitles.downloadCandidate(target, candidate),
		).rejects.toMatchObject({ reason: "expired" });
	});

	it.each([
		["downloaded", 200],
		["downloaded", 404],
		["queued", 500],
	])(
		"returns %s when the job list answers with a page of status %i",
		async (outcome, status) => {
			const { fake, subtitles, target, candidate } =
				await startWithSearchResults();
			fake.intercept((request, response, next) =>
				request.path === "/api/system/jobs"
					? response.status(status).send("<html></html>")
					: next(),
			);

			expect(await subtitles.downloadCandidate(target, candidate)).toBe(
				outcome,
			);
		},
	);
});

describe("Bazarr automatic search", () => {
	it.each(subtitleMediaTypes)(
		"downloads one language of a %s",
		async (mediaType) => {
			const { subtitles, target, language } =
				await startWithSearchResults(mediaType);

			expect(await subtitles.downloadBestMatch(target, language)).toBe(
				"downloaded",
			);
		},
	);

	it("reports a job that completed without finding subtitles", async () => {
		const { fake, subtitles, target, language } =
			await startWithSearchResults();
		fake.state.providers = [];

		expect(await subtitles.downloadBestMatch(target, language)).toBe(
			"notFound",
		);
	});

	it("finds nothing for a movie that was removed after it was listed", async () => {
		const { fake, subtitles, target, language } =
			await startWithSearchResults();
		fake.state.videos = [];

		expect(await subtitles.downloadBestMatch(target, language)).toBe(
			"notFound",
		);
	});

	it.each([
		["series", "wanted_search_missing_subtitles_series"],
		["movie", "wanted_search_missing_subtitles_movies"],
	] as const)(
		"starts the %s search as the task %s",
		async (mediaType, taskId) => {
			const { fake, subtitles } = await startBazarr();

			await subtitles.startMissingSearch(mediaType);

			expect(fake.state.startedTaskIds).toEqual([taskId]);
		},
	);

	it("reports a search for a library manager that is turned off", async () => {
		const { fake, subtitles } = await startBazarr();
		fake.state.taskIds = [];

		await expect(subtitles.startMissingSearch("movie")).rejects.toMatchObject({
			code: "rejected",
			reason: "featureDisabled",
		});
	});
});
