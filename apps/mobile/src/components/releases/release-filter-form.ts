import {
	downloadProtocols,
	type ReleaseFilters,
	releaseFiltersSchema,
} from "@palmrack/models";
import { round } from "es-toolkit";
import { t } from "i18next";
import * as v from "valibot";

const GIGABYTE = 1024 ** 3;

/** The decimal keypad has only a comma in many regions. An empty field or 0 is no limit. */
const gigabytesSchema = v.pipe(
	v.string(),
	v.trim(),
	v.regex(/^(\d*[.,]?\d+)?$/, () => t("releases.invalidSize")),
	v.transform(
		(text) =>
			Math.round(Number(text.replace(",", ".")) * GIGABYTE) || undefined,
	),
);

export const releaseFilterFormSchema = v.pipe(
	v.object({
		...releaseFiltersSchema.entries,
		protocol: v.pipe(
			v.string(),
			v.transform((value) =>
				downloadProtocols.find((protocol) => protocol === value),
			),
		),
		minSizeBytes: gigabytesSchema,
		maxSizeBytes: gigabytesSchema,
		minSeeders: v.pipe(
			v.string(),
			v.trim(),
			v.regex(/^\d*$/, () => t("releases.invalidSeeders")),
			v.transform((text) => Number(text) || undefined),
		),
	}),
	v.forward(
		v.check(
			({ minSizeBytes = 0, maxSizeBytes = Infinity }) =>
				minSizeBytes <= maxSizeBytes,
			() => t("releases.invalidSizeRange"),
		),
		["maxSizeBytes"],
	),
);

export type ReleaseFilterFormValues = v.InferInput<
	typeof releaseFilterFormSchema
>;

function formatGigabytes(byteCount: number | undefined): string {
	return byteCount ? String(round(byteCount / GIGABYTE, 3)) : "";
}

export function toFormValues(filters: ReleaseFilters): ReleaseFilterFormValues {
	return {
		...filters,
		protocol: filters.protocol ?? "all",
		minSizeBytes: formatGigabytes(filters.minSizeBytes),
		maxSizeBytes: formatGigabytes(filters.maxSizeBytes),
		minSeeders: String(filters.minSeeders ?? ""),
	};
}
