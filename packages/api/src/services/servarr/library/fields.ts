// Servarr omits null properties, so every field but a row's identity is optional.
import type { LibraryFile } from "@palmrack/models";
import * as v from "valibot";
import { lenient } from "../../../http/service-response";

export const idSchema = v.pipe(v.number(), v.transform(String));
export const optionalText = lenient(v.pipe(v.string(), v.nonEmpty()));
export const optionalNumber = lenient(v.number());
/** Servarr reports an unknown year, size or external id as 0. */
export const positiveNumber = lenient(v.pipe(v.number(), v.gtValue(0)));
export const countSchema = v.fallback(v.number(), 0);
export const flagSchema = v.fallback(v.boolean(), false);
export const textListSchema = v.fallback(v.array(v.string()), () => []);

/** Lidarr can report a disk path as a remote image, which would be taken for a path on the service. */
export const optionalRemoteUrl = lenient(
	v.pipe(v.string(), v.regex(/^https?:\/\//)),
);

export const optionalQualityName = lenient(
	v.pipe(
		v.object({ quality: v.object({ name: v.string() }) }),
		v.transform(({ quality }) => quality.name),
	),
);

export const optionalFile = lenient(
	v.pipe(
		v.object({ quality: optionalQualityName, size: positiveNumber }),
		v.transform(
			({ quality, size }): LibraryFile => ({ quality, sizeBytes: size }),
		),
	),
);

/** The managers report a torrent hash in upper case, and the download clients in lower case. */
export const optionalDownloadId = lenient(
	v.pipe(
		v.string(),
		v.nonEmpty(),
		v.transform((id) => (isTorrentHash(id) ? id.toLowerCase() : id)),
	),
);

/** Reverses `optionalDownloadId`: the managers look a download up by its exact id. */
export function toManagerDownloadId(downloadId: string): string {
	return isTorrentHash(downloadId) ? downloadId.toUpperCase() : downloadId;
}

function isTorrentHash(downloadId: string): boolean {
	return /^[0-9a-f]{40}$/i.test(downloadId);
}
