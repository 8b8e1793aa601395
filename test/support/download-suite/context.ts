import type { DownloadsCapability } from "@palmrack/api";
import { expect } from "vitest";
import type { DownloadDriver } from "../download-driver";
import type { ServiceEndpoint } from "../test-client";

/** The states of a job that has been started, but has no source for its data. */
export const RUNNING_STATES = ["downloading", "queued", "stalled"];

/** A new client for a server whose queue is empty. */
export interface SuiteContext {
	endpoint: ServiceEndpoint;
	downloads: DownloadsCapability;
	driver: DownloadDriver;
}

/** Retries the assertion, because a real server's reads lag its writes. */
export function expectPolled<Value>(readValue: () => Promise<Value>) {
	return expect.poll(readValue, { timeout: 20_000, interval: 100 });
}
