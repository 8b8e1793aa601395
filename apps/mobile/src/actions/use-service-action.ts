import { ServiceError } from "@palmrack/api";
import { findConnection } from "@palmrack/state";
import { delay, difference, without } from "es-toolkit";
import { atom, useAtomValue } from "jotai";
import { useMemo } from "react";
import { getIsOfflineAtom, useIsOffline } from "../hooks/use-connections";
import { showErrorToast, showSuccessToast } from "../primitives/toast";
import {
	type OptimisticUpdate,
	optimisticUpdatesAtom,
} from "../queries/optimistic-updates";
import { invalidateResource, type ResourceRef } from "../queries/resource";
import type { AppRuntime } from "../runtime/app-runtime";
import { describeError } from "../runtime/describe-error";
import { type Confirmation, requestConfirmation } from "../runtime/overlays";
import { useRuntime } from "../runtime/runtime-context";
import {
	createServiceAccess,
	type ServiceAccess,
} from "../runtime/service-access";
import type { Action } from "./action";

/** Download clients report a change up to 1.3 s after accepting it. */
const SERVER_LAG_MS = 2_000;

const pendingActionIdsAtom = atom<string[]>([]);

export interface ServiceActionOptions<Input, Result>
	extends Pick<Action, "label" | "icon" | "isDisabled" | "isDestructive"> {
	connectionId: string;
	/** Names the operation and its target, such as ["pause", item.id]. One action per key runs at a time. */
	key: (string | number)[];
	getConfirmation?(input: Input): Confirmation | undefined;
	getOptimisticUpdates?(input: Input): OptimisticUpdate[];
	mutate(
		context: ServiceAccess & { checkedOptionIds: string[] },
		input: Input,
	): Promise<Result>;
	/** Refetched when the request ends, whatever its outcome. */
	invalidates?: ResourceRef[];
	successMessage?: string;
	onSuccess?(result: Result, input: Input): void;
	/** Returns true when it has handled `error`, which suppresses the toast. */
	onError?(error: unknown, input: Input): boolean;
}

async function sendMutation<Input, Result>(
	runtime: AppRuntime,
	options: ServiceActionOptions<Input, Result>,
	input: Input,
	checkedOptionIds: string[],
): Promise<boolean> {
	const { connectionId } = options;
	try {
		const result = await options.mutate(
			{ ...createServiceAccess(runtime, connectionId), checkedOptionIds },
			input,
		);
		if (options.successMessage) {
			showSuccessToast(options.successMessage);
		}
		options.onSuccess?.(result, input);
		return true;
	} catch (error) {
		if (!options.onError?.(error, input)) {
			runtime.reportError(error, connectionId);
			showErrorToast(
				describeError(
					error,
					findConnection(runtime.store, connectionId)?.authType,
				),
			);
		}
		if (error instanceof ServiceError && error.isResultUnknown) {
			void invalidateResource(runtime, { connectionId, key: [] });
		}
		return false;
	}
}

async function runServiceAction<Input, Result>(
	runtime: AppRuntime,
	options: ServiceActionOptions<Input, Result>,
	actionId: string,
	input: Input,
): Promise<void> {
	const { store } = runtime;
	if (
		store.get(pendingActionIdsAtom).includes(actionId) ||
		store.get(getIsOfflineAtom(options.connectionId))
	) {
		return;
	}
	const confirmation = options.getConfirmation?.(input);
	const checkedOptionIds = confirmation
		? await requestConfirmation(store, {
				isDestructive: options.isDestructive,
				...confirmation,
			})
		: [];
	if (!checkedOptionIds) {
		return;
	}
	const updates = options.getOptimisticUpdates?.(input) ?? [];
	store.set(pendingActionIdsAtom, (actionIds) => [...actionIds, actionId]);
	store.set(optimisticUpdatesAtom, (activeUpdates) => [
		...activeUpdates,
		...updates,
	]);

	const isAccepted = await sendMutation(
		runtime,
		options,
		input,
		checkedOptionIds,
	);

	store.set(pendingActionIdsAtom, (actionIds) => without(actionIds, actionId));
	for (const ref of options.invalidates ?? []) {
		void invalidateResource(runtime, ref);
	}
	if (isAccepted && updates.length > 0) {
		await delay(SERVER_LAG_MS);
		await Promise.all(updates.map((update) => update.settle(runtime)));
	}
	store.set(optimisticUpdatesAtom, (activeUpdates) =>
		difference(activeUpdates, updates),
	);
}

/**
 * Wraps a write with confirmation, disabling while offline, protection from a
 * double tap, the optimistic update, and rollback with a toast. A running
 * action continues after its component unmounts.
 */
export function useServiceAction<Input = void, Result = unknown>(
	options: ServiceActionOptions<Input, Result>,
): Action<Input> {
	const runtime = useRuntime();
	const isOffline = useIsOffline(options.connectionId);
	const actionId = JSON.stringify([options.connectionId, ...options.key]);
	const isPendingAtom = useMemo(
		() => atom((get) => get(pendingActionIdsAtom).includes(actionId)),
		[actionId],
	);
	return {
		label: options.label,
		icon: options.icon,
		isDestructive: options.isDestructive,
		isDisabled: isOffline || options.isDisabled,
		isPending: useAtomValue(isPendingAtom),
		run: (input) => void runServiceAction(runtime, options, actionId, input),
	};
}
