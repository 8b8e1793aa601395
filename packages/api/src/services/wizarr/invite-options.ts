import type { InviteOptions } from "@palmrack/models";
import * as v from "valibot";
import type { ReadOptions } from "../../http/service-request";
import { parseRows, rowsSchema } from "../../http/service-response";
import type { ServiceContext } from "../../service-definition";
import { matchesVersion } from "../server-version";

/** Wizarr turns any other value into an invite that never expires. */
const EXPIRY_DAY_COUNTS = [1, 7, 30];
const MAX_PEOPLE = 1000;

const serversSchema = v.object({ servers: rowsSchema });
const librariesSchema = v.object({ libraries: rowsSchema });
const serverRowSchema = v.object({
	id: v.number(),
	name: v.string(),
	verified: v.fallback(v.boolean(), false),
});
const libraryRowSchema = v.object({
	id: v.number(),
	name: v.string(),
	server_id: v.number(),
	enabled: v.fallback(v.boolean(), true),
});

export async function readInviteOptions(
	{ http, getProbedStatus }: ServiceContext,
	options?: ReadOptions,
): Promise<InviteOptions> {
	const [serversResponse, librariesResponse] = await Promise.all([
		http.read({ path: "/api/servers", ...options }),
		http.read({ path: "/api/libraries", ...options }),
	]);
	const serverRows = parseRows(
		serversResponse.parse(serversSchema).servers,
		serverRowSchema,
		(row) => row,
	).items;
	const libraryRows = parseRows(
		librariesResponse.parse(librariesSchema).libraries,
		libraryRowSchema,
		(row) => row,
	).items;
	const servers = serverRows
		.filter(({ verified }) => verified)
		.map((server) => ({
			id: String(server.id),
			name: server.name,
			libraries: libraryRows
				.filter((library) => library.enabled && library.server_id === server.id)
				.map(({ id, name }) => ({ id: String(id), name })),
		}));
	// Earlier versions ignore `max_people`.
	const hasMaxPeople = matchesVersion(await getProbedStatus(), ">=2027.1.0");
	return {
		expiryDayCounts: EXPIRY_DAY_COUNTS,
		maxUsageLimit: hasMaxPeople ? MAX_PEOPLE : 1,
		servers: servers.filter(({ libraries }) => libraries.length > 0),
	};
}
