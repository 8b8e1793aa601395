import * as v from "valibot";

const UTC_OFFSET_PATTERN = /(Z|[+-]\d\d:\d\d)$/;

/**
 * An ISO 8601 time as epoch milliseconds, read as UTC when it has no offset.
 * It rejects the year 0001, which .NET services send for an unset time.
 */
export const utcTimeSchema = v.pipe(
	v.string(),
	v.transform((text) =>
		Date.parse(UTC_OFFSET_PATTERN.test(text) ? text : `${text}Z`),
	),
	v.gtValue(0),
);
