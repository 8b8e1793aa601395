import * as v from "valibot";
import type { HttpClient, SendRequest } from "../../http/service-request";
import { lenient } from "../../http/service-response";
import type { ServiceContext, ServiceStatus } from "../../service-definition";
import { ignoreServiceError } from "../request-managers/request-guards";

const PUBLIC_SETTINGS_PATH = "/api/v1/settings/public";
/** The status route waits for GitHub without a timeout, and must not use up the probe's 4 s. */
const VERSION_TIMEOUT_MS = 1500;

const identitySchema = v.object({ initialized: v.boolean() });
const userSchema = v.object({ id: v.number() });
const versionSchema = v.object({ version: v.string() });
const settingsSchema = v.object({
	mediaServerType: lenient(v.number()),
	cacheImages: v.fallback(v.boolean(), false),
	movie4kEnabled: v.fallback(v.boolean(), false),
	series4kEnabled: v.fallback(v.boolean(), false),
});

export async function checkSeerrIdentity(send: SendRequest): Promise<boolean> {
	const response = await send({ path: PUBLIC_SETTINGS_PATH });
	return v.is(identitySchema, response.getJson());
}

/** The status route accepts any key, so this route tests it. */
async function verifyApiKey(http: HttpClient): Promise<void> {
	const response = await http.read({
		path: "/api/v1/auth/me",
		acceptedStatuses: [403],
	});
	if (response.status === 403) {
		throw response.toError("authentication");
	}
	response.parse(userSchema);
}

async function readVersion(http: HttpClient): Promise<string> {
	const response = await http.read({
		path: "/api/v1/status",
		timeoutMs: VERSION_TIMEOUT_MS,
	});
	return response.parse(versionSchema).version;
}

async function readFlags(http: HttpClient): Promise<ServiceStatus["flags"]> {
	const response = await http.read({ path: PUBLIC_SETTINGS_PATH });
	const { mediaServerType, ...flags } = response.parse(settingsSchema);
	return { ...flags, isOverseerr: mediaServerType === undefined };
}

export async function getSeerrStatus(http: HttpClient): Promise<ServiceStatus> {
	const [version = "", flags] = await Promise.all([
		readVersion(http).catch(ignoreServiceError),
		readFlags(http).catch(ignoreServiceError),
		verifyApiKey(http),
	]);
	return { version, flags };
}

async function readMissingFields(
	http: HttpClient,
	status: ServiceStatus,
): Promise<ServiceStatus> {
	const [version = "", flags] = await Promise.all([
		status.version || readVersion(http).catch(ignoreServiceError),
		status.flags ?? readFlags(http),
	]);
	return { version, flags };
}

/**
 * Returns a function that repeats the reads that the probe gave up on, once per probe.
 * It fails while the settings cannot be read, because a title is stored for weeks with
 * the poster address that they decide.
 */
export function createStatusReader({
	http,
	getProbedStatus,
}: ServiceContext): () => Promise<ServiceStatus> {
	const readsByProbe = new WeakMap<ServiceStatus, Promise<ServiceStatus>>();
	return async () => {
		const probedStatus = await getProbedStatus();
		const read =
			readsByProbe.get(probedStatus) ??
			readMissingFields(http, probedStatus).catch((error) => {
				readsByProbe.delete(probedStatus);
				throw error;
			});
		readsByProbe.set(probedStatus, read);
		return read;
	};
}
