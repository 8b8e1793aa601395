import type { List, ParityCheck, ParityStatus } from "@palmrack/models";
import * as v from "valibot";
import type { HttpClient, ReadOptions } from "../../http/service-request";
import { lenient, parseRows, rowsSchema } from "../../http/service-response";
import { utcTimeSchema } from "../../http/utc-time-schema";
import { hasErrorMessage, sendMutation, sendQuery } from "./graphql";
import type { UnraidContext } from "./versions";

const HISTORY_QUERY =
	"query ParityHistory { parityHistory { date duration speed status errors } }";
const MISSING_HISTORY_PATTERN = /history file not found/i;

const PARITY_STATUSES: Record<string, ParityStatus> = {
	NEVER_RUN: "neverRun",
	RUNNING: "running",
	PAUSED: "paused",
	COMPLETED: "completed",
	CANCELLED: "cancelled",
	FAILED: "failed",
	// The history before API 4.16.0.
	OK: "completed",
};

const historySchema = v.object({ parityHistory: rowsSchema });
const historyRowSchema = v.object({
	date: lenient(utcTimeSchema),
	duration: lenient(v.number()),
	speed: v.fallback(v.string(), ""),
	status: lenient(v.string()),
	errors: v.fallback(v.number(), 0),
});

export function toParityStatus(status = ""): ParityStatus {
	return PARITY_STATUSES[status.toUpperCase()] ?? "unknown";
}

/** `speed` is raw log text: bytes per second, "112.5 MB/s" in old entries, or "Unavailable". */
function parseLoggedSpeed(speed: string): number | undefined {
	const bytesPerUnit = speed.endsWith("MB/s") ? 1_000_000 : 1;
	return Number.parseFloat(speed) * bytesPerUnit || undefined;
}

async function listParityChecks(
	http: HttpClient,
	options?: ReadOptions,
): Promise<List<ParityCheck>> {
	try {
		const { parityHistory } = await sendQuery(
			http,
			HISTORY_QUERY,
			historySchema,
			options,
		);
		return parseRows(parityHistory, historyRowSchema, (row, index) => ({
			// The line number in the log, which only grows.
			id: String(parityHistory.length - index),
			status: toParityStatus(row.status),
			errorCount: row.errors,
			finishedAt: row.date,
			durationSeconds: row.duration,
			bytesPerSecond: parseLoggedSpeed(row.speed),
		}));
	} catch (error) {
		if (hasErrorMessage(error, MISSING_HISTORY_PATTERN)) {
			return { items: [], skippedCount: 0 };
		}
		throw error;
	}
}

async function sendParityCommand(
	http: HttpClient,
	field: string,
): Promise<void> {
	try {
		await sendMutation(
			http,
			`mutation ControlParityCheck { parityCheck { ${field} } }`,
		);
	} catch (error) {
		// The result is the history, which the server reads after it has executed the command.
		if (!hasErrorMessage(error, MISSING_HISTORY_PATTERN)) {
			throw error;
		}
	}
}

export function createParityOperations({ http, assertFeature }: UnraidContext) {
	return {
		listParityChecks: (options?: ReadOptions) =>
			listParityChecks(http, options),
		startParityCheck: () => sendParityCommand(http, "start(correct: false)"),
		cancelParityCheck: () => sendParityCommand(http, "cancel"),
		async pauseParityCheck() {
			await assertFeature("parityResume");
			await sendParityCommand(http, "pause");
		},
		async resumeParityCheck() {
			await assertFeature("parityResume");
			await sendParityCommand(http, "resume");
		},
	};
}
