import type { Problem } from "./problems";

/** The problems in one resource of one connection. A resource that has not loaded has no report. */
export interface ProblemReport {
	connectionId: string;
	/** Names the resource within its connection. */
	source: string;
	problems: Problem[];
}

/** One connection's dismissed fingerprints, by `source`. */
export type Dismissals = Record<string, string[]>;

export interface AttentionItem {
	id: string;
	connectionId: string;
	source: string;
	problem: Problem;
}

/** Drops the reports that a connection made before it went offline, because none of their fixes can run. */
function dropOfflineReports(reports: ProblemReport[]): ProblemReport[] {
	const hasConnectionProblem = ({ problems }: ProblemReport) =>
		problems.some(({ type }) => type === "connection");
	const offlineIds = new Set(
		reports
			.filter(hasConnectionProblem)
			.map(({ connectionId }) => connectionId),
	);
	return reports.filter(
		(report) =>
			hasConnectionProblem(report) || !offlineIds.has(report.connectionId),
	);
}

/** Lists the problems that are not dismissed, errors first. Of duplicates, the first in `reports` is kept. */
export function listAttentionItems(
	reports: ProblemReport[],
	dismissalsByConnectionId: Record<string, Dismissals>,
): AttentionItem[] {
	const itemsByKey = new Map<string, AttentionItem>();
	for (const { connectionId, source, problems } of dropOfflineReports(
		reports,
	)) {
		for (const problem of problems) {
			const id = `${connectionId}/${source}/${problem.fingerprint}`;
			const key = problem.deduplicationKey ?? id;
			if (!itemsByKey.has(key)) {
				itemsByKey.set(key, { id, connectionId, source, problem });
			}
		}
	}
	const items = [...itemsByKey.values()].filter(
		({ connectionId, source, problem }) =>
			!dismissalsByConnectionId[connectionId]?.[source]?.includes(
				problem.fingerprint,
			),
	);
	return ["error", "warning"].flatMap((severity) =>
		items.filter(({ problem }) => problem.severity === severity),
	);
}
