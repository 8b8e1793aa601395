import {
	type MediaRequest,
	type MediaRequestPage,
	matchesRequestFilter,
} from "@palmrack/models";
import * as v from "valibot";
import type { MediaRequestsCapability } from "../../capabilities";
import { encodeComponent } from "../../http/encoding";
import {
	DEFAULT_TIMEOUT_MS,
	type ReadOptions,
} from "../../http/service-request";
import { lenient, parseRows, rowsSchema } from "../../http/service-response";
import type { ServiceContext } from "../../service-definition";
import { REQUEST_PAGE_SIZE } from "../request-managers/fields";
import { requestRowSchema, toMediaRequest } from "./request-row";

const pageSchema = v.object({
	pageInfo: lenient(v.object({ results: v.number() })),
	results: rowsSchema,
});

/** Only parameters that every fork knows, because an unknown one is a 400. */
interface PageQuery {
	filter: "all" | "pending" | "failed";
	sort: "added" | "modified";
	skip: number;
}

async function readPage(
	{ http, getProbedStatus }: ServiceContext,
	query: PageQuery,
	options?: ReadOptions,
): Promise<MediaRequestPage> {
	const response = await http.read({
		path: "/api/v1/request",
		query: { take: REQUEST_PAGE_SIZE, ...query },
		// An unreachable Sonarr or Radarr delays the list by 10 s, which must not start a host selection.
		timeoutMs: DEFAULT_TIMEOUT_MS,
		...options,
	});
	const server = await getProbedStatus();
	const { pageInfo, results } = response.parse(pageSchema);
	const nextOffset = query.skip + results.length;
	const totalCount = pageInfo?.results ?? nextOffset;
	return {
		...parseRows(results, requestRowSchema, (row) =>
			toMediaRequest(row, server),
		),
		totalCount,
		nextCursor:
			results.length > 0 && nextOffset < totalCount ? [nextOffset] : undefined,
	};
}

/** The server's "approved" filter omits completed and failed requests, so "all" is filtered here. */
async function readApprovedPage(
	context: ServiceContext,
	skip: number,
	options?: ReadOptions,
): Promise<MediaRequestPage> {
	const { items, skippedCount, nextCursor } = await readPage(
		context,
		{ filter: "all", sort: "modified", skip },
		options,
	);
	const approvedItems = items.filter((request) =>
		matchesRequestFilter(request, "approved"),
	);
	const [nextOffset] = nextCursor ?? [];
	return approvedItems.length === 0 && nextOffset !== undefined
		? readApprovedPage(context, nextOffset, options)
		: { items: approvedItems, skippedCount, nextCursor };
}

export function getRequestPath(requestId: string): string {
	return `/api/v1/request/${encodeComponent(requestId)}`;
}

export async function readRequest(
	{ http, getProbedStatus }: ServiceContext,
	requestId: string,
	options?: ReadOptions,
): Promise<MediaRequest> {
	const response = await http.read({
		path: getRequestPath(requestId),
		acceptedStatuses: [404],
		...options,
	});
	if (response.status === 404) {
		throw response.toError("rejected", { reason: "notFound" });
	}
	return toMediaRequest(
		response.parse(requestRowSchema),
		await getProbedStatus(),
	);
}

export function createRequestReads(
	context: ServiceContext,
): Pick<MediaRequestsCapability, "listRequests" | "getRequest"> {
	return {
		listRequests({ filter, cursor = [] }, options) {
			const [skip = 0] = cursor;
			return filter === "approved"
				? readApprovedPage(context, skip, options)
				: readPage(context, { filter, sort: "added", skip }, options);
		},
		getRequest: (requestId, options) =>
			readRequest(context, requestId, options),
	};
}
