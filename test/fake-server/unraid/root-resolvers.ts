import { mapValues, pull } from "es-toolkit";
import { GraphQLError } from "graphql";
import {
	resolveArray,
	resolveParityHistory,
	resolveParityMutations,
	resolveVars,
} from "./array-resolvers";
import {
	resolveDocker,
	resolveDockerMutations,
	resolveVmMutations,
	resolveVms,
} from "./compute-resolvers";
import { getById } from "./ids";
import type { UnraidState } from "./state";

const MEMORY_TOTAL_BYTES = 64 * 1024 ** 3;

interface NotificationFilter {
	importance?: string;
	offset: number;
	limit: number;
}

function resolveMetrics({ elapsedSeconds }: UnraidState) {
	const memoryUsage = 0.375 + 0.02 * Math.sin(elapsedSeconds / 23);
	return {
		cpu: {
			percentTotal:
				24 +
				11 * Math.sin(elapsedSeconds / 9) +
				6 * Math.sin(elapsedSeconds / 2),
		},
		memory: {
			total: MEMORY_TOTAL_BYTES,
			available: Math.round(MEMORY_TOTAL_BYTES * (1 - memoryUsage)),
		},
	};
}

function resolveNotifications({ notifications }: UnraidState) {
	return {
		// As upstream, `offset` and `limit` apply before `importance`.
		list: ({ filter }: { filter: NotificationFilter }) =>
			notifications
				.slice(filter.offset, filter.offset + filter.limit)
				.filter(
					({ importance }) => importance === (filter.importance ?? importance),
				),
	};
}

function throwForbidden(): never {
	throw new GraphQLError("Forbidden resource", {
		extensions: { code: "FORBIDDEN" },
	});
}

export function createQueryRoot(state: UnraidState) {
	const resolvers = {
		array: () => resolveArray(state),
		vars: () => resolveVars(state),
		parityHistory: () => resolveParityHistory(state),
		shares: () => state.shares,
		notifications: () => resolveNotifications(state),
		metrics: () => resolveMetrics(state),
		docker: () => resolveDocker(state),
		vms: () => resolveVms(state),
		info: () => ({
			os: { hostname: "Tower", uptime: state.bootTimestamp },
			versions: { core: { unraid: state.osVersion, api: state.apiVersion } },
		}),
	};
	return mapValues(resolvers, (resolver, field) =>
		state.forbiddenFields.includes(field) ? throwForbidden : resolver,
	);
}

export function createMutationRoot(state: UnraidState) {
	const resolvers = {
		docker: () => resolveDockerMutations(state),
		vm: () => resolveVmMutations(state),
		parityCheck: () => resolveParityMutations(state),
		archiveNotification({ id }: { id: string }) {
			const notification = getById(state.notifications, id);
			pull(state.notifications, [notification]);
			return notification;
		},
	};
	return state.canMutate
		? resolvers
		: mapValues(resolvers, () => throwForbidden);
}
