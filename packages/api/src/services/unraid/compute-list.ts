import type {
	ComputeItem,
	ComputeList,
	ComputeState,
	ComputeType,
	List,
} from "@palmrack/models";
import * as v from "valibot";
import type { HttpClient, ReadOptions } from "../../http/service-request";
import { lenient, parseRows, rowsSchema } from "../../http/service-response";
import { hasErrorReason } from "../../service-error";
import { hasErrorMessage, sendQuery } from "./graphql";

// `skipCache` bypasses a 60 s cache before API 4.30.0.
const CONTAINERS_QUERY =
	"query Containers { docker { containers(skipCache: true) { id names image state status autoStart } } }";
const VMS_QUERY = "query Vms { vms { domains { id name state } } }";

const SERVICE_OFF_PATTERN = /docker.sock|VM domains|VMs are not available/i;

const VM_STATES: Record<string, ComputeState> = {
	RUNNING: "running",
	IDLE: "running",
	PAUSED: "paused",
	PMSUSPENDED: "paused",
	SHUTDOWN: "stopping",
	SHUTOFF: "stopped",
	CRASHED: "crashed",
};

const containersSchema = v.object({
	docker: v.object({ containers: rowsSchema }),
});
const containerSchema = v.object({
	id: v.string(),
	names: v.looseTuple([v.string()]),
	image: lenient(v.string()),
	state: lenient(v.string()),
	status: lenient(v.string()),
	autoStart: lenient(v.boolean()),
});
const vmsSchema = v.object({ vms: v.object({ domains: rowsSchema }) });
const vmSchema = v.object({
	id: v.string(),
	name: v.string(),
	state: v.fallback(v.string(), ""),
});

function toContainerState({
	state,
	status = "",
}: v.InferOutput<typeof containerSchema>): ComputeState {
	// Unraid maps each Docker state that its enum lacks to EXITED, but `status` still names it.
	if (status.startsWith("Restarting")) {
		return "restarting";
	}
	if (state === "PAUSED" || status.endsWith("(Paused)")) {
		return "paused";
	}
	if (state === "RUNNING") {
		return "running";
	}
	return state === "EXITED" ? "stopped" : "unknown";
}

async function listContainers(
	http: HttpClient,
	options?: ReadOptions,
): Promise<List<ComputeItem>> {
	const { docker } = await sendQuery(
		http,
		CONTAINERS_QUERY,
		containersSchema,
		options,
	);
	return parseRows(docker.containers, containerSchema, (container) => ({
		id: container.id,
		type: "container",
		name: container.names[0].replace(/^\//, ""),
		state: toContainerState(container),
		image: container.image,
		statusText: container.status,
		isAutoStart: container.autoStart,
	}));
}

async function listVms(
	http: HttpClient,
	options?: ReadOptions,
): Promise<List<ComputeItem>> {
	const { vms } = await sendQuery(http, VMS_QUERY, vmsSchema, options);
	return parseRows(vms.domains, vmSchema, ({ id, name, state }) => ({
		id,
		type: "vm",
		name,
		state: VM_STATES[state] ?? "unknown",
	}));
}

/** Converts the failure of a service that is off, or forbidden to the key, into an empty list. */
async function toComputeList(
	type: ComputeType,
	pendingList: Promise<List<ComputeItem>>,
): Promise<ComputeList> {
	try {
		return { ...(await pendingList), unavailableTypes: [] };
	} catch (error) {
		const isForbidden = hasErrorReason(error, "forbidden");
		if (!isForbidden && !hasErrorMessage(error, SERVICE_OFF_PATTERN)) {
			throw error;
		}
		const cause = isForbidden ? "forbidden" : "disabled";
		return { items: [], skippedCount: 0, unavailableTypes: [{ type, cause }] };
	}
}

/** Sends two documents, because Docker being off nulls all of `data` before API 4.37.8. */
export async function listComputeItems(
	http: HttpClient,
	options?: ReadOptions,
): Promise<ComputeList> {
	const [containers, vms] = await Promise.all([
		toComputeList("container", listContainers(http, options)),
		toComputeList("vm", listVms(http, options)),
	]);
	return {
		items: [...containers.items, ...vms.items],
		skippedCount: containers.skippedCount + vms.skippedCount,
		unavailableTypes: [...containers.unavailableTypes, ...vms.unavailableTypes],
	};
}
