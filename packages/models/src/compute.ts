import type { List } from "./list";

export type ComputeType = "container" | "vm";

export type ComputeState =
	| "running"
	| "paused"
	| "restarting"
	| "stopping"
	| "stopped"
	| "crashed"
	| "unknown";

/** A Docker container or a virtual machine. */
export interface ComputeItem {
	id: string;
	type: ComputeType;
	name: string;
	state: ComputeState;
	/** The image reference of a container. */
	image?: string;
	/** Docker's own summary, such as "Up 3 days (healthy)". */
	statusText?: string;
	/** True when the host starts the item at boot. */
	isAutoStart?: boolean;
}

export type ComputeTarget = Pick<ComputeItem, "id" | "type" | "state">;

/** A type whose items could not be listed. */
export interface UnavailableComputeType {
	type: ComputeType;
	cause: "disabled" | "forbidden";
}

export interface ComputeList extends List<ComputeItem> {
	unavailableTypes: UnavailableComputeType[];
}

export interface LogLine {
	message: string;
	loggedAt?: number;
}
