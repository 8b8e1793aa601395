import { delay } from "es-toolkit";
import * as v from "valibot";
import { encodeJson } from "../../../http/encoding";
import type { ServiceResponse } from "../../../http/service-response";
import { ServiceError } from "../../../service-error";
import { optionalText } from "./fields";
import type { ManagerApi } from "./manager-api";

const POLL_INTERVAL_MS = 500;
const COMPLETION_TIMEOUT_MS = 20_000;
const ACTIVE_STATUSES = ["queued", "started"];

export interface Command {
	name: string;
	[argumentName: string]: unknown;
}

const commandSchema = v.object({
	id: v.number(),
	status: v.string(),
	message: optionalText,
});
type CommandState = v.InferOutput<typeof commandSchema>;

export function startCommand(
	api: ManagerApi,
	command: Command,
): Promise<ServiceResponse> {
	return api.write({ path: "/command", body: encodeJson(command) });
}

/** Returns the final state, or undefined when the command outlasts the timeout or cannot be read. */
async function pollCommand(
	api: ManagerApi,
	commandId: number,
): Promise<CommandState | undefined> {
	const deadline = Date.now() + COMPLETION_TIMEOUT_MS;
	try {
		while (Date.now() < deadline) {
			const state = await api.read(commandSchema, {
				path: `/command/${commandId}`,
			});
			if (!ACTIVE_STATUSES.includes(state.status)) {
				return state;
			}
			await delay(POLL_INTERVAL_MS);
		}
	} catch (error) {
		// The server has accepted the command, so a failed poll is not its failure.
		if (!(error instanceof ServiceError)) {
			throw error;
		}
	}
	return undefined;
}

/** Starts `command` and waits for it. Throws `rejected` when it ends without completing. */
export async function runCommand(
	api: ManagerApi,
	command: Command,
): Promise<{ isComplete: boolean }> {
	const response = await startCommand(api, command);
	const finalState = await pollCommand(api, response.parse(commandSchema).id);
	if (finalState && finalState.status !== "completed") {
		throw response.toError("rejected", {
			status: undefined,
			detail: finalState.message,
		});
	}
	return { isComplete: finalState !== undefined };
}
