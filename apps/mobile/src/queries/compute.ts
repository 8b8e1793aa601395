import type { ComputeOperations } from "@palmrack/api";
import type { ComputeList, List, LogLine } from "@palmrack/models";
import stripAnsi from "strip-ansi";
import type { ServiceAccess } from "../runtime/service-access";
import type { Resource } from "./resource";

/** A connection that has containers or VMs, whatever its protocol. */
export interface ComputeSource {
	connectionId: string;
	getOperations(access: ServiceAccess): ComputeOperations;
}

export interface LogRow extends LogLine {
	id: string;
}

export function getComputeResource({
	connectionId,
	getOperations,
}: ComputeSource): Resource<ComputeList> {
	return {
		connectionId,
		key: ["compute", "items"],
		refresh: "standard",
		hasSnapshot: true,
		fetch: ({ signal, ...access }) =>
			getOperations(access).listItems({ signal }),
	};
}

/** Derives each id from the timestamp, so it is stable while older lines leave the tail. */
function toLogRows(lines: LogLine[]): LogRow[] {
	const countByTime = new Map<number | undefined, number>();
	return lines.map(({ loggedAt, message }) => {
		const occurrenceIndex = countByTime.get(loggedAt) ?? 0;
		countByTime.set(loggedAt, occurrenceIndex + 1);
		return {
			id: `${loggedAt}:${occurrenceIndex}`,
			loggedAt,
			message: stripAnsi(message),
		};
	});
}

export function getLogsResource(
	{ connectionId, getOperations }: ComputeSource,
	containerId: string,
): Resource<List<LogRow>> {
	return {
		connectionId,
		key: ["compute", "logs", containerId],
		refresh: "live",
		async fetch({ signal, ...access }) {
			const lines = await getOperations(access).listLogLines(containerId, {
				signal,
			});
			return { ...lines, items: toLogRows(lines.items) };
		},
	};
}
