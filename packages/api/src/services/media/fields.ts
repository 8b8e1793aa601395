import * as v from "valibot";
import { lenient } from "../../http/service-response";
import { removeEmailDomain } from "../account-name";
import { numericSchema } from "../numeric-schema";

export const CLIENT_NAME = "Palmrack";
export const POSTER_SIZE = { width: 300, height: 450 };
export const RECENTLY_ADDED_COUNT = 20;

/** Non-empty text. Ids, and names that consist of digits, can arrive as numbers. */
export const textSchema = v.pipe(
	v.union([v.string(), v.number()]),
	v.transform(String),
	v.nonEmpty(),
);

export const userNameSchema = v.pipe(
	textSchema,
	v.transform(removeEmailDomain),
);

export const optionalText = lenient(textSchema);
export const optionalUserName = lenient(userNameSchema);
export const optionalNumber = lenient(numericSchema);
export const numberOrZero = v.fallback(numericSchema, 0);
export const booleanOrFalse = v.fallback(v.boolean(), false);

/** Converts epoch seconds to epoch milliseconds. */
export const optionalEpochTime = lenient(
	v.pipe(
		numericSchema,
		v.transform((seconds) => seconds * 1000),
	),
);
