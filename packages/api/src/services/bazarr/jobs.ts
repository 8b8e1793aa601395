import { delay, maxBy } from "es-toolkit";
import * as v from "valibot";
import type { HttpClient } from "../../http/service-request";
import type { ServiceResponse } from "../../http/service-response";
import { jobsResponseSchema } from "./schemas";

const POLL_INTERVAL_MS = 1_000;
const MAX_POLL_COUNT = 45;
const ACTIVE_STATUSES = ["pending", "running"];

/** A version without a job queue answers 404 or its web page, and finishes the work before its 204. */
function parseJobs(response: ServiceResponse) {
	const result = v.safeParse(jobsResponseSchema, response.getJson());
	return result.success ? result.output.data : [];
}

/** The cause of a failure is only in the job's name: "Failed to … for <title>: <cause>". */
function toJobError(response: ServiceResponse, jobName: string) {
	if (jobName.includes("not found in cache")) {
		return response.toError("rejected", { reason: "expired" });
	}
	return response.toError("rejected", {
		detail: /^Failed.*: (.*)$/.exec(jobName)?.[1],
	});
}

/**
 * Waits for the job that the preceding write queued. The 204 has no job id, so
 * it is the newest job that matches `namePattern`. Returns whether the job has
 * finished, and throws `rejected` when it failed.
 */
export async function waitForJob(
	http: HttpClient,
	namePattern: RegExp,
): Promise<boolean> {
	let jobId: number | undefined;
	for (let pollCount = 0; pollCount < MAX_POLL_COUNT; pollCount++) {
		// The write succeeded, so a failed poll must not report it as failed.
		const response = await http
			.read({ path: "/api/system/jobs", acceptedStatuses: [200, 404] })
			.catch(() => undefined);
		if (!response) {
			return false;
		}
		const jobs = parseJobs(response);
		jobId ??= maxBy(
			jobs.filter(({ job_name }) => namePattern.test(job_name)),
			({ job_id }) => job_id,
		)?.job_id;
		const job = jobs.find(({ job_id }) => job_id === jobId);
		if (!job || job.status === "completed") {
			return true;
		}
		if (!ACTIVE_STATUSES.includes(job.status)) {
			throw toJobError(response, job.job_name);
		}
		await delay(POLL_INTERVAL_MS);
	}
	return false;
}
