import type { NasWarning, ParityState } from "@palmrack/models";
import { useTranslation } from "react-i18next";
import { CloseIcon, PauseIcon, PlayIcon, StopIcon } from "../primitives/icons";
import {
	getArrayResource,
	getParityHistoryResource,
	getWarningsResource,
} from "../queries/nas";
import { createOptimisticUpdate } from "../queries/optimistic-updates";
import type { Action } from "./action";
import { useServiceAction } from "./use-service-action";

/** Unraid reports the new state only after it has reread its state files. */
function createParityUpdate(
	connectionId: string,
	changes: Partial<ParityState>,
) {
	return createOptimisticUpdate(getArrayResource(connectionId), (array) => ({
		...array,
		parity: array.parity && { ...array.parity, ...changes },
	}));
}

export function useStartParityCheckAction(connectionId: string): Action {
	const { t } = useTranslation();
	return useServiceAction({
		connectionId,
		key: ["parity"],
		label: t("nas.parity.start"),
		icon: PlayIcon,
		getConfirmation: () => ({
			title: t("nas.parity.startTitle"),
			message: t("nas.parity.startMessage"),
			verb: t("nas.parity.start"),
		}),
		getOptimisticUpdates: () => [
			createParityUpdate(connectionId, {
				status: "running",
				operation: "check",
				errorCount: 0,
				startedAt: undefined,
			}),
		],
		mutate: ({ getCapability }) => getCapability("nas").startParityCheck(),
	});
}

/** Pauses a running check, or resumes a paused one. */
export function useToggleParityPauseAction(
	connectionId: string,
	{ status }: ParityState,
): Action {
	const { t } = useTranslation();
	const isPaused = status === "paused";
	return useServiceAction({
		connectionId,
		key: ["parity"],
		label: t(isPaused ? "nas.parity.resume" : "nas.parity.pause"),
		icon: isPaused ? PlayIcon : PauseIcon,
		getOptimisticUpdates: () => [
			createParityUpdate(connectionId, {
				status: isPaused ? "running" : "paused",
			}),
		],
		mutate: ({ getCapability }) =>
			isPaused
				? getCapability("nas").resumeParityCheck()
				: getCapability("nas").pauseParityCheck(),
	});
}

export function useCancelParityCheckAction(connectionId: string): Action {
	const { t } = useTranslation();
	return useServiceAction({
		connectionId,
		key: ["parity"],
		label: t("nas.parity.cancel"),
		icon: StopIcon,
		isDestructive: true,
		getConfirmation: () => ({
			title: t("nas.parity.cancelTitle"),
			message: t("nas.parity.cancelMessage"),
			verb: t("nas.parity.cancelVerb"),
		}),
		getOptimisticUpdates: () => [
			createParityUpdate(connectionId, { status: "cancelled" }),
		],
		mutate: ({ getCapability }) => getCapability("nas").cancelParityCheck(),
		invalidates: [getParityHistoryResource(connectionId)],
	});
}

export function useDismissWarningAction(
	connectionId: string,
	warning: NasWarning,
): Action {
	const { t } = useTranslation();
	return useServiceAction({
		connectionId,
		key: ["dismissWarning", warning.id],
		label: t("nas.warnings.dismiss", { title: warning.title }),
		icon: CloseIcon,
		getOptimisticUpdates: () => [
			createOptimisticUpdate(getWarningsResource(connectionId), (warnings) => ({
				...warnings,
				items: warnings.items.filter(({ id }) => id !== warning.id),
			})),
		],
		mutate: ({ getCapability }) =>
			getCapability("nas").dismissWarning(warning.id),
	});
}
