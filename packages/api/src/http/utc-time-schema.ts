import * as v from "valibot";

const TIME_WITHOUT_OFFSET_PATTERN = /[T ][\d:.]+$/;
const MIN_EPOCH_MS = Date.UTC(1000, 0);

/**
 * An ISO 8601 time as epoch milliseconds, read as UTC when it has no offset.
 * It rejects the year 0001, which .NET services send for an unset time.
 */
export const utcTimeSchema = v.pipe(
	v.string(),
	v.transform((text) =>
		Date.parse(TIME_WITHOUT_OFFSET_PATTERN.test(text) ? `${text}Z` : text),
	),
	v.gtValue(MIN_EPOCH_MS),
);
