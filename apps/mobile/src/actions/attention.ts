import type { AttentionItem } from "@palmrack/models";
import { dismissAttentionItem } from "@palmrack/state";
import { useTranslation } from "react-i18next";
import { CloseIcon, RefreshIcon } from "../primitives/icons";
import { repeatProbe } from "../queries/connection-monitor";
import type { Action } from "./action";
import { useLocalAction } from "./use-local-action";

export function useDismissAttentionAction(item: AttentionItem): Action {
	const { t } = useTranslation();
	return useLocalAction({
		label: t("attention.dismiss"),
		icon: CloseIcon,
		perform: ({ store }) => dismissAttentionItem(store, item),
	});
}

export function useRetryConnectionAction(connectionId: string): Action {
	const { t } = useTranslation();
	return useLocalAction({
		label: t("common.retry"),
		icon: RefreshIcon,
		perform: (runtime) => repeatProbe(runtime, connectionId),
	});
}
