import type { List, Page } from "@palmrack/models";
import * as v from "valibot";
import type { HttpClient, ServiceRequest } from "../../../http/service-request";
import {
	parseRows,
	rowsSchema,
	type ServiceResponse,
} from "../../../http/service-response";
import type { ServarrApiPath } from "../definition";

const DEFAULT_PAGE_SIZE = 50;

const pageSchema = v.object({ totalRecords: v.number(), records: rowsSchema });

interface PageRequest extends ServiceRequest {
	/** Starts at 1. */
	page?: number;
	pageSize?: number;
}

/** Sends requests below a manager's API prefix, and validates their rows. */
export class ManagerApi {
	private readonly http: HttpClient;
	private readonly apiPath: ServarrApiPath;

	constructor(http: HttpClient, apiPath: ServarrApiPath) {
		this.http = http;
		this.apiPath = apiPath;
	}

	write(request: ServiceRequest): Promise<ServiceResponse> {
		return this.http.write({ ...request, path: this.apiPath + request.path });
	}

	async read<Model>(
		schema: v.GenericSchema<unknown, Model>,
		request: ServiceRequest,
	): Promise<Model> {
		const response = await this.http.read({
			...request,
			path: this.apiPath + request.path,
		});
		return response.parse(schema);
	}

	async readList<Model>(
		rowSchema: v.GenericSchema<unknown, Model>,
		request: ServiceRequest,
	): Promise<List<Model>> {
		return parseRows(
			await this.read(rowsSchema, request),
			rowSchema,
			(model) => model,
		);
	}

	async readPage<Model>(
		rowSchema: v.GenericSchema<unknown, Model>,
		{ page = 1, pageSize = DEFAULT_PAGE_SIZE, ...request }: PageRequest,
	): Promise<Page<Model>> {
		const { records, totalRecords } = await this.read(pageSchema, {
			...request,
			query: { ...request.query, page, pageSize },
		});
		// A queue page past the end repeats an earlier page, so `totalRecords` marks the end.
		const hasNextPage = records.length > 0 && page * pageSize < totalRecords;
		return {
			...parseRows(records, rowSchema, (model) => model),
			nextCursor: hasNextPage ? page + 1 : undefined,
			totalCount: totalRecords,
		};
	}
}
