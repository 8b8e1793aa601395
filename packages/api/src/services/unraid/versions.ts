import { validate } from "compare-versions";
import * as v from "valibot";
import type { HttpClient } from "../../http/service-request";
import { lenient } from "../../http/service-response";
import type { ServiceContext, ServiceStatus } from "../../service-definition";
import { hasErrorReason, ServiceError } from "../../service-error";
import { matchesVersion } from "../server-version";
import { sendQuery } from "./graphql";

/** Assumed for a server that does not report its API version. */
const OLDEST_API_VERSION = "4.8.0";

/** The API versions that have each field. One unknown field fails a whole document. */
const VERSION_RANGE_BY_FEATURE = {
	metrics: ">=4.14.0",
	parityCheckStatus: ">=4.16.0",
	diskSpinState: ">=4.21.0",
	// 4.29.1 and 4.29.2 withdrew the Docker fields of 4.29.0.
	containerLogs: "4.29.0 || >=4.30.0",
	containerUnpause: "4.29.0 || >=4.30.0",
	// Earlier versions have the mutation, but it restarts the check from zero.
	parityResume: ">=4.35.0",
	containerRestart: ">=4.36.0",
};
type Feature = keyof typeof VERSION_RANGE_BY_FEATURE;

export interface UnraidContext extends ServiceContext {
	hasFeature(feature: Feature): Promise<boolean>;
	/** Throws `unsupported` when the server lacks `feature`. */
	assertFeature(feature: Feature): Promise<void>;
}

/** Valid on every API version. */
export const OS_VERSION_QUERY = "query OsVersion { vars { version } }";
export const osVersionSchema = v.object({
	vars: v.object({ version: lenient(v.string()) }),
});

const VERSIONS_QUERY =
	"query Versions { info { versions { core { unraid api } } } }";
const versionsSchema = v.object({
	info: v.object({
		versions: v.object({
			core: v.object({
				unraid: lenient(v.string()),
				api: v.fallback(
					v.pipe(v.string(), v.check(validate)),
					OLDEST_API_VERSION,
				),
			}),
		}),
	}),
});

export async function readVersions(http: HttpClient) {
	try {
		const { info } = await sendQuery(http, VERSIONS_QUERY, versionsSchema);
		const { unraid = "", api } = info.versions.core;
		return { osVersion: unraid, apiVersion: api };
	} catch (error) {
		// `versions.core` exists from API 4.15.0.
		if (!hasErrorReason(error, "unsupported")) {
			throw error;
		}
		const { vars } = await sendQuery(http, OS_VERSION_QUERY, osVersionSchema);
		return { osVersion: vars.version ?? "", apiVersion: OLDEST_API_VERSION };
	}
}

export function createUnraidContext(context: ServiceContext): UnraidContext {
	// Read again after each probe, because an update of the server causes one.
	let cache: { status: ServiceStatus; apiVersion: string } | undefined;

	async function hasFeature(feature: Feature): Promise<boolean> {
		const status = await context.getProbedStatus();
		if (cache?.status !== status) {
			const { apiVersion } = await readVersions(context.http);
			cache = { status, apiVersion };
		}
		return matchesVersion(
			{ version: cache.apiVersion },
			VERSION_RANGE_BY_FEATURE[feature],
		);
	}

	return {
		...context,
		hasFeature,
		async assertFeature(feature) {
			if (!(await hasFeature(feature))) {
				throw new ServiceError("rejected", { reason: "unsupported" });
			}
		},
	};
}
