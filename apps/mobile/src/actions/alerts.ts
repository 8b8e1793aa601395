import { hasCapability } from "@palmrack/api";
import type { AlertEvent, AlertTarget, Connection } from "@palmrack/models";
import { getAlertEventsAtom } from "@palmrack/state";
import { difference, union } from "es-toolkit";
import { type Href, useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import {
	AlertIcon,
	RefreshIcon,
	SettingsIcon,
	TestIcon,
} from "../primitives/icons";
import { showSuccessToast } from "../primitives/toast";
import { supportsAlerts } from "../runtime/alerts/alert-events";
import { isPermissionDeniedAtom } from "../runtime/alerts/status";
import { sendTestAlert, syncAlerts } from "../runtime/alerts/sync-alerts";
import { exemptFromLock } from "../runtime/app-lock";
import type { AppRuntime } from "../runtime/app-runtime";
import type { Action } from "./action";
import { useLocalAction } from "./use-local-action";
import { useServiceAction } from "./use-service-action";

const libraryTabIds: Partial<Record<AlertTarget["type"], string>> = {
	queue: "queue",
	health: "more",
};

/** Returns the screen that an alert of `connection` opens. */
export function getAlertHref(
	{ id: connectionId, kind }: Connection,
	target: AlertTarget,
): Href {
	const hasLibrary = hasCapability(kind, "library");
	if (target.type === "libraryItem" && hasLibrary) {
		return {
			pathname: "/services/[connectionId]/library/items/[itemId]",
			params: { connectionId, itemId: target.id },
		};
	}
	if (target.type === "request" && hasCapability(kind, "mediaRequests")) {
		return {
			pathname: "/services/[connectionId]/requests/[requestId]",
			params: { connectionId, requestId: target.id },
		};
	}
	const tab = hasLibrary && libraryTabIds[target.type];
	return {
		pathname: "/services/[connectionId]",
		params: { connectionId, ...(tab && { tab }) },
	};
}

async function requestPermission({
	store,
	dependencies,
}: AppRuntime): Promise<boolean> {
	const showPrompt = exemptFromLock(
		store,
		dependencies.notifier.requestPermission,
	);
	const isGranted = await showPrompt();
	store.set(isPermissionDeniedAtom, !isGranted);
	return isGranted;
}

/** Undefined for a kind that sends no alerts. */
export function useOpenAlertSettingsAction(
	connection: Connection,
): Action | undefined {
	const { t } = useTranslation();
	const router = useRouter();
	if (!supportsAlerts(connection)) {
		return undefined;
	}
	return {
		label: t("alerts.title"),
		icon: AlertIcon,
		run: () =>
			router.push({
				pathname: "/services/[connectionId]/alerts",
				params: { connectionId: connection.id },
			}),
	};
}

export function useSetEventsAction(
	connectionId: string,
): Action<{ events: AlertEvent[]; isEnabled: boolean }> {
	const { t } = useTranslation();
	return useLocalAction({
		label: t("alerts.events.title"),
		icon: AlertIcon,
		perform: async (runtime, { events, isEnabled }) => {
			if (isEnabled) {
				// A denial does not stop the subscription, because Recent Alerts needs no permission.
				await requestPermission(runtime);
			}
			const eventsAtom = getAlertEventsAtom(connectionId);
			const currentEvents = runtime.store.get(eventsAtom);
			runtime.store.set(
				eventsAtom,
				isEnabled
					? union(currentEvents, events)
					: difference(currentEvents, events),
			);
			await syncAlerts(runtime);
		},
	});
}

export function useAllowNotificationsAction(): Action {
	const { t } = useTranslation();
	return useLocalAction({
		label: t("alerts.permission.action"),
		icon: SettingsIcon,
		perform: async (runtime) => {
			// iOS has no notification settings for an app that has never asked, as after a restore from backup.
			if (!(await requestPermission(runtime))) {
				await runtime.dependencies.notifier.openSystemSettings();
			}
		},
	});
}

export function useRetrySyncAction(): Action {
	const { t } = useTranslation();
	return useLocalAction({
		label: t("common.retry"),
		icon: RefreshIcon,
		perform: syncAlerts,
	});
}

export function useSendTestAlertAction(connectionId: string): Action {
	const { t } = useTranslation();
	return useServiceAction({
		connectionId,
		key: ["test-alert"],
		label: t("alerts.test.action"),
		icon: TestIcon,
		mutate: ({ runtime }) => sendTestAlert(runtime, connectionId),
		onSuccess: (isSent) => isSent && showSuccessToast(t("alerts.test.sent")),
	});
}
