import { hasErrorReason } from "@palmrack/api";
import { useTranslation } from "react-i18next";
import { RefreshIcon } from "../primitives/icons";
import type { Action } from "./action";
import { useLocalAction } from "./use-local-action";

export function useSearchAgainAction(searchAgain: () => void): Action {
	const { t } = useTranslation();
	return {
		label: t("slowSearch.searchAgain"),
		icon: RefreshIcon,
		run: searchAgain,
	};
}

/** Returns an action's `onError`, which offers a new search when the server has dropped a result. */
export function useExpiredResultHandler(searchAgain: () => void) {
	const { t } = useTranslation();
	const { label, icon } = useSearchAgainAction(searchAgain);
	const offerAction = useLocalAction({
		label,
		icon,
		confirmation: {
			title: t("slowSearch.expiredTitle"),
			message: t("slowSearch.expiredMessage"),
			verb: label,
		},
		perform: searchAgain,
	});
	return (error: unknown): boolean => {
		const isExpired = hasErrorReason(error, "expired");
		if (isExpired) {
			offerAction.run();
		}
		return isExpired;
	};
}
