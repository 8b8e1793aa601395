import * as v from "valibot";
import { appendQuery, type Query } from "../../../http/encoding";
import type { HttpClient, ReadOptions } from "../../../http/service-request";
import { rowsSchema } from "../../../http/service-response";
import { numberOrZero, POSTER_SIZE, textSchema } from "../../media/fields";

const serversSchema = v.looseTuple([v.object({ id: textSchema })]);

export const pageSchema = v.object({ count: numberOrZero, data: rowsSchema });
export const trendSchema = v.array(
	v.object({
		key: v.pipe(v.string(), v.isoDate()),
		stats: v.array(
			v.object({
				legend: textSchema,
				count: numberOrZero,
				playDuration: numberOrZero,
			}),
		),
	}),
);

export type ServerScope = Awaited<ReturnType<typeof getServerScope>>;

/** Scopes requests to the first media server. Without `ServerId`, an administrator's key gets empty replies. */
export async function getServerScope(http: HttpClient, options?: ReadOptions) {
	const config = await http.read({ path: "/Auth/Config", ...options });
	const [{ id: serverId }] = config.parse(serversSchema);
	return {
		serverId,
		getPosterPath: (itemId: string) =>
			appendQuery("/Proxy/Images/Items/Primary", {
				ServerId: serverId,
				Id: itemId,
				Width: POSTER_SIZE.width,
				Quality: 90,
			}),
		async readJson<Schema extends v.GenericSchema>(
			path: string,
			query: Query,
			schema: Schema,
		) {
			const response = await http.read({
				path,
				query: { ServerId: serverId, ...query },
				...options,
			});
			return response.parse(schema);
		},
	};
}
