import {
	getHostUrl,
	getServiceDefinition,
	splitEndpointUrl,
} from "@palmrack/api";
import type { Connection } from "@palmrack/models";
import { getHealthAtom } from "@palmrack/state";
import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import {
	DeleteIcon,
	ExternalLinkIcon,
	PauseIcon,
	PlayIcon,
} from "../primitives/icons";
import {
	deleteConnection,
	setConnectionEnabled,
} from "../runtime/connection-lifecycle";
import { useDependencies } from "../runtime/runtime-context";
import type { Action } from "./action";
import { useLocalAction } from "./use-local-action";

export function useOpenWebAppAction(
	connection: Connection,
): Action | undefined {
	const { t } = useTranslation();
	const { browser } = useDependencies();
	const { activeHost } = useAtomValue(getHealthAtom(connection.id));
	const definition = getServiceDefinition(connection.kind);
	if (definition.protocol !== "http") {
		return undefined;
	}
	const { baseUrl } = splitEndpointUrl(
		getHostUrl(connection, activeHost === "fallback" ? "fallback" : "primary"),
		definition,
	);
	return {
		label: t("navigation.openWebApp"),
		icon: ExternalLinkIcon,
		run: () => void browser.openUrl(baseUrl + (definition.webAppPath ?? "/")),
	};
}

export function useToggleConnectionAction(connection: Connection): Action {
	const { t } = useTranslation();
	return useLocalAction({
		label: t(connection.enabled ? "services.disable" : "services.enable"),
		icon: connection.enabled ? PauseIcon : PlayIcon,
		perform: (runtime) =>
			setConnectionEnabled(runtime, connection, !connection.enabled),
	});
}

/** `onConfirmed` runs before the deletion, so a screen of that connection can close first. */
export function useDeleteConnectionAction(
	{ id, name }: Connection,
	onConfirmed?: () => void,
): Action {
	const { t } = useTranslation();
	return useLocalAction({
		label: t("services.delete"),
		icon: DeleteIcon,
		isDestructive: true,
		confirmation: {
			title: t("services.deleteTitle", { name }),
			message: t("services.deleteMessage"),
			verb: t("services.deleteVerb", { name }),
		},
		perform: (runtime) => {
			onConfirmed?.();
			return deleteConnection(runtime, id);
		},
	});
}
