import { encodeJson } from "../../http/encoding";
import { readErrorMessage } from "../../http/response-error";
import {
	type HttpClient,
	RELEASE_SEARCH_TIMEOUT_MS,
} from "../../http/service-request";
import { ServiceError } from "../../service-error";

/** Several searches' worth. The server itself drops a result after 30 minutes. */
const MAX_RELEASE_COUNT = 10_000;

interface GrabKey {
	guid: string;
	indexerId: number;
}

/** Grabs search results by an opaque id, because a `guid` is often a download link with a passkey. */
export function createReleaseGrabber(
	http: Pick<HttpClient, "write">,
	path: string,
) {
	const grabKeys = new Map<string, GrabKey>();
	// Saving a connection replaces its client, and an old result's id must not name a new result.
	const idPrefix = Math.random().toString(36).slice(2);
	let releaseCount = 0;
	return {
		/** Returns the id that `grabRelease` takes. */
		registerRelease({ guid, indexerId }: GrabKey): string {
			releaseCount++;
			const releaseId = `${idPrefix}-${releaseCount}`;
			grabKeys.set(releaseId, { guid, indexerId });
			grabKeys.delete(`${idPrefix}-${releaseCount - MAX_RELEASE_COUNT}`);
			return releaseId;
		},
		/** `fields` are added to the request body. */
		async grabRelease(releaseId: string, fields?: object): Promise<void> {
			const grabKey = grabKeys.get(releaseId);
			if (!grabKey) {
				throw new ServiceError("rejected", { reason: "expired" });
			}
			const response = await http.write({
				path,
				body: encodeJson({ ...grabKey, ...fields }),
				timeoutMs: RELEASE_SEARCH_TIMEOUT_MS,
				acceptedStatuses: [404],
			});
			if (response.status === 404) {
				// The same status reports a release that cannot be assigned to any episode or album.
				const detail = readErrorMessage(response);
				const isUnmatched = detail?.startsWith("Unable to");
				throw response.toError(
					"rejected",
					isUnmatched ? { detail } : { reason: "expired" },
				);
			}
		},
	};
}
