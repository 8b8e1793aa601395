import { expect, it } from "vitest";
import {
	servarrKinds,
	startWebhookScenario,
} from "../support/servarr-webhooks";
import {
	type ContractException,
	findContractViolations,
} from "./openapi-contract";

const statusException: ContractException = {
	violation: /notification.*: undeclared status 20[12]$/,
	reason:
		"Every route is declared as 200; a creation answers 201 and an update 202.",
};

it.each(servarrKinds)("matches the notification routes of %s", async (kind) => {
	const { fake, webhooks, webhook } = await startWebhookScenario(kind);
	// Only Radarr describes its success statuses.
	const exceptions = kind === "radarr" ? [] : [statusException];

	await webhooks.saveWebhook(webhook, ["grab", "import"]);
	await webhooks.saveWebhook(webhook, ["healthWarning", "healthError"]);
	await webhooks.testWebhook(webhook);
	await webhooks.removeWebhook(webhook);

	expect(
		findContractViolations(`${kind}.openapi.json`, fake.requests, {
			exceptions,
		}),
	).toEqual([]);
});
