import type { Invite } from "@palmrack/models";
import { formatDate, joinFacts } from "@palmrack/utils";
import { t } from "i18next";

function describeUsage({ usageLimit, useCount = 0 }: Invite): string {
	if (usageLimit === "unlimited") {
		return t("invites.usages.unlimited");
	}
	return usageLimit === 1
		? t("invites.usages.single")
		: t("invites.useCount", { useCount, usageLimit });
}

function describeValidity({
	status,
	expiresAt,
	usedAt,
}: Invite): string | undefined {
	if (status === "used") {
		return usedAt === undefined
			? undefined
			: t("invites.usedOn", { date: formatDate(usedAt) });
	}
	if (expiresAt === undefined) {
		return t("invites.neverExpires");
	}
	return t(status === "expired" ? "invites.expiredOn" : "invites.expiresOn", {
		date: formatDate(expiresAt),
	});
}

export function describeInviteLimits(invite: Invite): string {
	return joinFacts(describeUsage(invite), describeValidity(invite));
}

export function describeInviteAccess({
	label,
	serverNames,
	accessDays,
}: Invite): string {
	return joinFacts(
		label,
		serverNames.join(", "),
		accessDays && t("invites.accessDays", { count: accessDays }),
	);
}
