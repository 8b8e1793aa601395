import type { LibraryQueueItem, LibraryTarget } from "@palmrack/models";
import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import { useIsOffline } from "../../hooks/use-connections";
import { useMediaTraits } from "../../hooks/use-media-traits";
import {
	AddIcon,
	DownloadIcon,
	HistoryIcon,
	InfoIcon,
	ManualSearchIcon,
} from "../../primitives/icons";
import type { Action } from "../action";

export function useOpenItemAction(
	connectionId: string,
	itemId: string | undefined,
): Action | undefined {
	const { t } = useTranslation();
	const router = useRouter();
	const { mediaType } = useMediaTraits(connectionId);
	if (itemId === undefined) {
		return undefined;
	}
	return {
		label: t(`library.${mediaType}.open`),
		icon: InfoIcon,
		run: () =>
			router.push({
				pathname: "/services/[connectionId]/library/items/[itemId]",
				params: { connectionId, itemId },
			}),
	};
}

export function useOpenAddMediaAction(connectionId: string, term = ""): Action {
	const { t } = useTranslation();
	const router = useRouter();
	const { mediaType } = useMediaTraits(connectionId);
	return {
		label: t(`library.${mediaType}.add`),
		icon: AddIcon,
		run: () =>
			router.push({
				pathname: "/services/[connectionId]/library/add",
				params: { connectionId, term },
			}),
	};
}

/** With `itemId`, opens the history of that item only. */
export function useOpenHistoryAction(
	connectionId: string,
	itemId?: string,
): Action {
	const { t } = useTranslation();
	const router = useRouter();
	return {
		label: t("library.history.title"),
		icon: HistoryIcon,
		run: () =>
			router.push({
				pathname: "/services/[connectionId]/library/history",
				params: { connectionId, itemId },
			}),
	};
}

/** Returns a function that opens the Release Browser. `title` names the target in its header. */
export function useOpenReleases(connectionId: string) {
	const router = useRouter();
	return (target: LibraryTarget, title: string) =>
		router.push({
			pathname: "/services/[connectionId]/library/releases",
			params: { connectionId, ...target, title },
		});
}

export function useManualSearchAction(
	connectionId: string,
	target: LibraryTarget,
	title: string,
): Action {
	const { t } = useTranslation();
	const openReleases = useOpenReleases(connectionId);
	const isOffline = useIsOffline(connectionId);
	return {
		label: t("library.manualSearch"),
		icon: ManualSearchIcon,
		isDisabled: isOffline,
		run: () => openReleases(target, title),
	};
}

/** Undefined unless the download is complete and waits for an import. */
export function useOpenManualImportAction(
	connectionId: string,
	{ downloadId, state }: LibraryQueueItem,
): Action | undefined {
	const { t } = useTranslation();
	const router = useRouter();
	const isOffline = useIsOffline(connectionId);
	if (downloadId === undefined || state !== "importBlocked") {
		return undefined;
	}
	return {
		label: t("library.import.title"),
		icon: DownloadIcon,
		isDisabled: isOffline,
		run: () =>
			router.push({
				pathname: "/services/[connectionId]/library/import",
				params: { connectionId, downloadId },
			}),
	};
}
