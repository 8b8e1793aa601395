import { afterEach, describe, expect, it, vi } from "vitest";
import type { RecordedRequest } from "../support/test-server";
import { findContractViolations } from "./openapi-contract";

const PROWLARR = "prowlarr.openapi.json";

function createRequest(
	requestLine: string,
	overrides?: Partial<RecordedRequest>,
): RecordedRequest {
	const [method = "", url = ""] = requestLine.split(" ");
	return {
		method,
		url,
		path: url.replace(/\?.*/, ""),
		headers: {},
		body: undefined,
		status: 200,
		...overrides,
	};
}

afterEach(() => {
	vi.unstubAllEnvs();
});

describe("findContractViolations", () => {
	it.each([
		[
			PROWLARR,
			createRequest("GET /api/v1/search?indexerIds=1&indexerIds=2&apikey=a", {
				responseJson: [{ title: null }],
			}),
		],
		[
			"bazarr.openapi.json",
			createRequest("GET /api/episodes?seriesid%5B%5D=1"),
		],
		[
			"seerr.openapi.yml",
			createRequest("GET /api/v1/request?take=5", {
				responseJson: { results: [{ id: 1, status: 1, modifiedBy: null }] },
			}),
		],
		[
			"jellyfin.openapi.json",
			createRequest("GET /Sessions", {
				responseJson: [{ NowPlayingItem: { Name: "a" }, PlayState: null }],
			}),
		],
		[
			"emby.openapi.json",
			createRequest("GET /emby/Sessions", {
				responseJson: [{ NowPlayingItem: { Name: "a" } }],
			}),
		],
		[
			"plex.openapi.yml",
			createRequest("GET /status/sessions", {
				responseJson: { MediaContainer: { size: 0, Metadata: [] } },
			}),
		],
		[
			"tdarr.openapi.json",
			createRequest("GET /api/v2/status", { responseJson: {} }),
		],
		[
			"jellystat.openapi.json",
			createRequest("POST /auth/login", { body: { username: "a" } }),
		],
	])("accepts a valid request of %s", (fileName, request) => {
		expect(findContractViolations(fileName, [request])).toEqual([]);
	});

	it.each([
		[
			"GET /api/v1/unknown: unknown route or method",
			createRequest("GET /api/v1/unknown"),
		],
		[
			"PATCH /api/v1/health: unknown route or method",
			createRequest("PATCH /api/v1/health"),
		],
		[
			"GET /api/v1/search: unknown query parameter term",
			createRequest("GET /api/v1/search?term=a"),
		],
		[
			"GET /api/v1/search: invalid query parameter limit must be integer",
			createRequest("GET /api/v1/search?limit=all"),
		],
		[
			"POST /api/v1/search: invalid request body /indexerId must be integer",
			createRequest("POST /api/v1/search", { body: { indexerId: "1" } }),
		],
		[
			"GET /api/v1/indexer/{id}: undeclared status 202",
			createRequest("GET /api/v1/indexer/1", { status: 202 }),
		],
		[
			"GET /api/v1/search: invalid response body /*/size must be integer",
			createRequest("GET /api/v1/search", { responseJson: [{ size: "1" }] }),
		],
		[
			"GET /api/v1/search: undeclared response property /*/quality",
			createRequest("GET /api/v1/search", {
				responseJson: [{ quality: "HD" }],
			}),
		],
	])("reports %s", (violation, request) => {
		expect(findContractViolations(PROWLARR, [request])).toEqual([violation]);
	});

	it("omits a violation that an exception covers", () => {
		const requests = [createRequest("GET /api/v1/health", { status: 202 })];
		const exceptions = [{ violation: /status 202/, reason: "Example" }];

		expect(findContractViolations(PROWLARR, requests, { exceptions })).toEqual(
			[],
		);
	});

	it("reports an exception that matched nothing", () => {
		const requests = [createRequest("GET /api/v1/health")];
		const exceptions = [{ violation: /status 202/, reason: "Example" }];

		expect(findContractViolations(PROWLARR, requests, { exceptions })).toEqual([
			"unused exception: /status 202/",
		]);
	});

	it("fails without API_SPEC_DIRECTORY", () => {
		vi.stubEnv("API_SPEC_DIRECTORY", undefined);

		expect(() => findContractViolations("lidarr.openapi.json", [])).toThrow(
			"API_SPEC_DIRECTORY is not set",
		);
	});
});
