import type { LibraryTarget } from "@palmrack/models";
import { useTranslation } from "react-i18next";
import { useMediaTraits } from "../../hooks/use-media-traits";
import { SearchIcon } from "../../primitives/icons";
import type { Action } from "../action";
import { useServiceAction } from "../use-service-action";

/** The automatic search. `title` names the target in the toast. */
export function useSearchAction(
	connectionId: string,
	target: LibraryTarget,
	title: string,
): Action {
	const { t } = useTranslation();
	return useServiceAction({
		connectionId,
		key: ["search", JSON.stringify(target)],
		label: t("common.search"),
		icon: SearchIcon,
		mutate: ({ getCapability }) => getCapability("library").startSearch(target),
		successMessage: t("library.searchStarted", { title }),
	});
}

export function useSearchAllMissingAction(
	connectionId: string,
	missingCount: number,
): Action {
	const { t } = useTranslation();
	const { mediaType } = useMediaTraits(connectionId);
	return useServiceAction({
		connectionId,
		key: ["search-all-missing"],
		label: t("library.missing.searchAll"),
		icon: SearchIcon,
		isDisabled: missingCount === 0,
		getConfirmation: () => ({
			title: t("library.missing.confirmTitle", {
				missing: t(`library.${mediaType}.missingCount`, {
					count: missingCount,
				}),
			}),
			message: t("library.missing.confirmMessage"),
			verb: t("library.missing.searchAll"),
		}),
		mutate: ({ getCapability }) =>
			getCapability("library").startMissingSearch(),
		successMessage: t("library.missing.started"),
	});
}
