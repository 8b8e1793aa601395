import type { List, NasShare } from "@palmrack/models";
import * as v from "valibot";
import type { HttpClient, ReadOptions } from "../../http/service-request";
import { lenient, parseRows, rowsSchema } from "../../http/service-response";
import { sendQuery } from "./graphql";
import { kilobytesSchema } from "./scalars";

// An exported disk share has no `id`, which fails the query, and `size` can be 0.
const SHARES_QUERY = "query Shares { shares { name comment used free } }";

const sharesSchema = v.object({ shares: rowsSchema });
const shareSchema = v.object({
	name: v.string(),
	comment: lenient(v.string()),
	used: lenient(kilobytesSchema),
	free: lenient(kilobytesSchema),
});

export async function listShares(
	http: HttpClient,
	options?: ReadOptions,
): Promise<List<NasShare>> {
	const { shares } = await sendQuery(http, SHARES_QUERY, sharesSchema, options);
	return parseRows(shares, shareSchema, ({ name, comment, used, free }) => ({
		id: name,
		name,
		comment: comment || undefined,
		usedBytes: used,
		freeBytes: free,
	}));
}
