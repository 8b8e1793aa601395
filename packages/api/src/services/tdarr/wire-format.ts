import * as v from "valibot";
import { encodeJson } from "../../http/encoding";
import type { ServiceRequest } from "../../http/service-request";
import { createByteCountSchema } from "../numeric-schema";

// Tdarr does not document its units. Powers of 1024 make the app show the same figures as its web interface.
export const megabytesSchema = createByteCountSchema(1024 ** 2);
export const gigabytesSchema = createByteCountSchema(1024 ** 3);

/** Reduces a POSIX or Windows path to its last segment. */
export const fileNameSchema = v.pipe(
	v.string(),
	v.transform((path) => path.replace(/^.*[/\\]/, "")),
);

export function createPostRequest(route: string, data: object): ServiceRequest {
	return { path: `/api/v2/${route}`, body: encodeJson({ data }) };
}
