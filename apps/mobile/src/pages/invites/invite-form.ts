import type { InviteOptions, NewInvite } from "@palmrack/models";
import { intersection } from "es-toolkit";
import { t } from "i18next";
import * as v from "valibot";

const NO_EXPIRY = "never";
const DEFAULT_EXPIRY_DAYS = 7;
const MIN_GROUP_SIZE = 2;

const valuesSchema = v.object({
	expiry: v.union([v.number(), v.literal(NO_EXPIRY)]),
	usage: v.picklist(["single", "limited", "unlimited"]),
	/** The typed usage limit. Only the "limited" usage reads it. */
	groupSize: v.string(),
	libraryIds: v.array(v.string()),
});
type InviteFormValues = v.InferOutput<typeof valuesSchema>;

/** Checks only the first server's libraries, because a guest signs up once per server. */
export function getDefaultInviteValues({
	servers,
}: InviteOptions): InviteFormValues {
	return {
		expiry: DEFAULT_EXPIRY_DAYS,
		usage: "single",
		groupSize: "5",
		libraryIds: servers[0]?.libraries.map(({ id }) => id) ?? [],
	};
}

function toNewInvite({
	expiry,
	usage,
	groupSize,
	libraryIds,
}: InviteFormValues): NewInvite {
	const usageLimits = {
		single: 1,
		limited: Number(groupSize),
		unlimited: "unlimited",
	} as const;
	return {
		expiresInDays: expiry === NO_EXPIRY ? undefined : expiry,
		usageLimit: usageLimits[usage],
		libraryIds,
	};
}

export function createInviteFormSchema({
	maxUsageLimit,
	servers,
}: InviteOptions) {
	const offeredLibraryIds = servers.flatMap(({ libraries }) =>
		libraries.map(({ id }) => id),
	);
	const groupSizeSchema = v.pipe(
		v.string(),
		v.trim(),
		v.digits(),
		v.transform(Number),
		v.minValue(MIN_GROUP_SIZE),
		v.maxValue(maxUsageLimit),
	);
	return v.pipe(
		v.object({
			...valuesSchema.entries,
			libraryIds: v.pipe(
				valuesSchema.entries.libraryIds,
				// A library that is removed while the form is open has no checkbox left to clear.
				v.transform((libraryIds) =>
					intersection(libraryIds, offeredLibraryIds),
				),
				v.nonEmpty(t("invites.libraryRequired")),
			),
		}),
		v.forward(
			v.check(
				({ usage, groupSize }) =>
					usage !== "limited" || v.is(groupSizeSchema, groupSize),
				t("invites.groupSizeRange", {
					min: MIN_GROUP_SIZE,
					max: maxUsageLimit,
				}),
			),
			["groupSize"],
		),
		v.transform(toNewInvite),
	);
}

/** Returns the choices of each field, limited to what the server supports. */
export function getInviteFieldOptions({
	expiryDayCounts,
	maxUsageLimit,
	servers,
}: InviteOptions) {
	const usages = valuesSchema.entries.usage.options.filter(
		(usage) => usage !== "limited" || maxUsageLimit >= MIN_GROUP_SIZE,
	);
	return {
		expiry: [
			...expiryDayCounts.map((count) => ({
				value: count,
				label: t("invites.dayCount", { count }),
			})),
			{ value: NO_EXPIRY, label: t("invites.never") },
		],
		usage: usages.map((usage) => ({
			value: usage,
			label: t(`invites.usages.${usage}`),
		})),
		libraryIds: servers.flatMap((server) =>
			server.libraries.map(({ id, name }) => ({
				value: id,
				label: name,
				description: servers.length > 1 ? server.name : undefined,
			})),
		),
	};
}
