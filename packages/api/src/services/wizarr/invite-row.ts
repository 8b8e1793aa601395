import type { Invite, InviteStatus } from "@palmrack/models";
import * as v from "valibot";
import { encodeComponent } from "../../http/encoding";
import { lenient } from "../../http/service-response";
import { utcTimeSchema } from "../../http/utc-time-schema";

export const inviteRowSchema = v.object({
	id: v.number(),
	code: v.string(),
	label: lenient(v.string()),
	status: lenient(v.picklist(["used", "expired"])),
	created: lenient(utcTimeSchema),
	expires: lenient(utcTimeSchema),
	used_at: lenient(utcTimeSchema),
	duration: lenient(v.pipe(v.string(), v.digits(), v.transform(Number))),
	unlimited: lenient(v.boolean()),
	max_people: lenient(v.number()),
	places_used: lenient(v.number()),
	server_names: v.fallback(v.array(v.string()), []),
});
type InviteRow = v.InferOutput<typeof inviteRowSchema>;

/** Wizarr reports a reusable invite as "used" from its first use on, even after it expires. */
function getStatus({ status, expires, unlimited }: InviteRow): InviteStatus {
	if (status === "used" && !unlimited) {
		return "used";
	}
	const hasExpired =
		status === "expired" || (expires !== undefined && expires <= Date.now());
	return hasExpired ? "expired" : "active";
}

export function toInvite(row: InviteRow): Invite {
	return {
		id: String(row.id),
		code: row.code,
		// Before 2026.7.0, the row's `url` has the host that the request used, which can be the LAN address.
		path: `/j/${encodeComponent(row.code)}`,
		status: getStatus(row),
		label: row.label,
		usageLimit: row.unlimited ? "unlimited" : (row.max_people ?? 1),
		useCount: row.places_used,
		accessDays: row.duration,
		serverNames: row.server_names,
		createdAt: row.created,
		expiresAt: row.expires,
		usedAt: row.used_at,
	};
}
