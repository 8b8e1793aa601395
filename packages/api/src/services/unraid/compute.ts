import type { ComputeTarget } from "@palmrack/models";
import * as v from "valibot";
import { type ComputeOperations, LOG_LINE_LIMIT } from "../../capabilities/nas";
import { lenient, parseRows, rowsSchema } from "../../http/service-response";
import { utcTimeSchema } from "../../http/utc-time-schema";
import { listComputeItems } from "./compute-list";
import { sendMutation, sendQuery } from "./graphql";
import type { UnraidContext } from "./versions";

type ContainerCommand = "start" | "stop" | "restart" | "unpause";
type VmCommand = "start" | "stop" | "resume" | "forceStop";

const LOGS_QUERY = `query ContainerLogs($id: PrefixedID!, $tail: Int) {
	docker { logs(id: $id, tail: $tail) { lines { timestamp message } } }
}`;

const logsSchema = v.object({
	docker: v.object({ logs: v.object({ lines: rowsSchema }) }),
});
const logLineSchema = v.object({
	message: v.string(),
	timestamp: lenient(utcTimeSchema),
});

export function createComputeOperations({
	http,
	hasFeature,
	assertFeature,
}: UnraidContext): ComputeOperations {
	function controlContainer(command: ContainerCommand, id: string) {
		return sendMutation(
			http,
			`mutation ControlContainer($id: PrefixedID!) { docker { ${command}(id: $id) { id state } } }`,
			{ id },
		);
	}

	function controlVm(command: VmCommand, id: string) {
		return sendMutation(
			http,
			`mutation ControlVm($id: PrefixedID!) { vm { ${command}(id: $id) } }`,
			{ id },
		);
	}

	async function startContainer({ id, state }: ComputeTarget) {
		if (state !== "paused") {
			return controlContainer("start", id);
		}
		await assertFeature("containerUnpause");
		return controlContainer("unpause", id);
	}

	async function startVm({ id, state }: ComputeTarget) {
		// The only transition that Unraid allows from CRASHED is to SHUTOFF.
		if (state === "crashed") {
			await controlVm("forceStop", id);
		}
		return controlVm(state === "paused" ? "resume" : "start", id);
	}

	function startItem(target: ComputeTarget) {
		return target.type === "vm" ? startVm(target) : startContainer(target);
	}

	function stopItem({ id, type }: ComputeTarget) {
		return type === "vm" ? controlVm("stop", id) : controlContainer("stop", id);
	}

	return {
		listItems: (options) => listComputeItems(http, options),
		startItem,
		stopItem,
		async restartItem(target) {
			if (
				target.type === "container" &&
				(await hasFeature("containerRestart"))
			) {
				return controlContainer("restart", target.id);
			}
			// Also for a VM: `vm.reboot` leaves it off when its shutdown exceeds 10 s.
			await stopItem(target);
			return startItem({ ...target, state: "stopped" });
		},
		async listLogLines(containerId, options) {
			await assertFeature("containerLogs");
			const { docker } = await sendQuery(http, LOGS_QUERY, logsSchema, {
				...options,
				variables: { id: containerId, tail: LOG_LINE_LIMIT },
			});
			return parseRows(
				docker.logs.lines,
				logLineSchema,
				({ message, timestamp }) => ({ message, loggedAt: timestamp }),
			);
		},
	};
}
