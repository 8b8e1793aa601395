import type { InviteOptions, NewInvite } from "@palmrack/models";
import { isSubset } from "es-toolkit";
import * as v from "valibot";
import type { InvitesCapability } from "../../capabilities";
import { encodeComponent, encodeJson } from "../../http/encoding";
import { parseRows, rowsSchema } from "../../http/service-response";
import type { ServiceContext } from "../../service-definition";
import { ServiceError } from "../../service-error";
import { readInviteOptions } from "./invite-options";
import { inviteRowSchema, toInvite } from "./invite-row";

const INVITATIONS_PATH = "/api/invitations";

const listSchema = v.object({ invitations: rowsSchema });
const createdSchema = v.object({ invitation: inviteRowSchema });

/** Wizarr does not refuse these values: empty or unknown library ids, for one, grant every library. */
function assertValidInvite(
	{ expiresInDays, usageLimit, libraryIds }: NewInvite,
	options: InviteOptions,
): void {
	const knownLibraryIds = options.servers.flatMap(({ libraries }) =>
		libraries.map(({ id }) => id),
	);
	const hasValidLibraries =
		libraryIds.length > 0 && isSubset(knownLibraryIds, libraryIds);
	const hasValidExpiry =
		expiresInDays === undefined ||
		options.expiryDayCounts.includes(expiresInDays);
	const hasValidLimit =
		usageLimit === "unlimited" ||
		(usageLimit >= 1 && usageLimit <= options.maxUsageLimit);
	if (!hasValidLibraries || !hasValidExpiry || !hasValidLimit) {
		throw new ServiceError("rejected", { reason: "invalidInput" });
	}
}

function toCreateBody(
	{ expiresInDays, usageLimit, libraryIds }: NewInvite,
	{ servers }: InviteOptions,
) {
	// A server without a selected library would grant all of its libraries.
	const selectedServers = servers.filter(({ libraries }) =>
		libraries.some(({ id }) => libraryIds.includes(id)),
	);
	return {
		server_ids: selectedServers.map(({ id }) => Number(id)),
		library_ids: libraryIds.map(Number),
		expires_in_days: expiresInDays,
		// The server's default is true, which makes the invite reusable.
		unlimited: usageLimit === "unlimited",
		max_people:
			usageLimit === "unlimited" || usageLimit === 1 ? undefined : usageLimit,
	};
}

export function createInvites(context: ServiceContext): InvitesCapability {
	const { http } = context;
	return {
		async listInvites(options) {
			const response = await http.read({ path: INVITATIONS_PATH, ...options });
			const { items, skippedCount } = parseRows(
				response.parse(listSchema).invitations,
				inviteRowSchema,
				toInvite,
			);
			return {
				items: items.sort(
					(left, right) => (right.createdAt ?? 0) - (left.createdAt ?? 0),
				),
				skippedCount,
			};
		},
		getInviteOptions: (options) => readInviteOptions(context, options),
		async createInvite(invite) {
			const options = await readInviteOptions(context);
			assertValidInvite(invite, options);
			const response = await http.write({
				path: INVITATIONS_PATH,
				body: encodeJson(toCreateBody(invite, options)),
			});
			return {
				...toInvite(response.parse(createdSchema).invitation),
				createdAt: Date.now(),
			};
		},
		async deleteInvite(inviteId) {
			// 404 means that another client has already deleted the invite.
			await http.write({
				method: "DELETE",
				path: `${INVITATIONS_PATH}/${encodeComponent(inviteId)}`,
				acceptedStatuses: [404],
			});
		},
	};
}
