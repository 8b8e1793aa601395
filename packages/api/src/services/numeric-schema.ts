import * as v from "valibot";

/** A number that the server may send as a string. */
export const numericSchema = v.pipe(
	v.union([v.number(), v.pipe(v.string(), v.nonEmpty())]),
	v.transform(Number),
	v.finite(),
);

/** Converts a numeric value, in units of `bytesPerUnit`, to whole bytes. */
export function createByteCountSchema(bytesPerUnit: number) {
	return v.pipe(
		numericSchema,
		v.transform((value) => Math.round(value * bytesPerUnit)),
	);
}
