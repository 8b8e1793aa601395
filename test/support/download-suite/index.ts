import { createCredentials, type ServiceKind } from "@palmrack/models";
import { beforeEach } from "vitest";
import { createDownloadDriver } from "../download-driver";
import { createDownloadsClient } from "../download-fixtures";
import type { ServiceEndpoint } from "../test-client";
import { defineAddTests } from "./add-tests";
import { defineConnectionTests } from "./connection-tests";
import type { SuiteContext } from "./context";
import { definePauseTests } from "./pause-tests";
import { defineQueueTests } from "./queue-tests";

/** Defines the tests that the real server of `kind` and its fake must both pass. */
export function defineDownloadSuite(
	kind: ServiceKind,
	getEndpoint: () => Promise<ServiceEndpoint>,
): void {
	// This client sends no request. It only shows which optional operations `kind` has.
	const operations = createDownloadsClient({
		kind,
		url: "",
		credentials: createCredentials("apiKey", ""),
	});

	beforeEach<SuiteContext>(async (context) => {
		context.endpoint = await getEndpoint();
		context.downloads = createDownloadsClient(context.endpoint);
		context.driver = createDownloadDriver(context.downloads);
		await context.driver.resetServer();
	});

	defineConnectionTests();
	defineAddTests(operations);
	definePauseTests();
	defineQueueTests(operations);
}
