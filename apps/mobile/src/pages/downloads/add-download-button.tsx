import type { Connection } from "@palmrack/models";
import { useTranslation } from "react-i18next";
import type { Action } from "../../actions/action";
import { ActionIconButton } from "../../components/action-button";
import { AddDownloadSheet } from "../../components/downloads/add-download-sheet";
import type { ConnectionProps } from "../../components/services/service-tab";
import { useIsOffline } from "../../hooks/use-connections";
import { useSheet } from "../../hooks/use-sheet";
import { AddIcon } from "../../primitives/icons";

export function useOpenAddSheetAction(connection: Connection): Action {
	const { t } = useTranslation();
	const { openSheet } = useSheet();
	return {
		label: t("downloads.add.title"),
		icon: AddIcon,
		isDisabled: useIsOffline(connection.id),
		run: () => openSheet(<AddDownloadSheet connection={connection} />),
	};
}

export function AddDownloadButton({ connection }: ConnectionProps) {
	return <ActionIconButton action={useOpenAddSheetAction(connection)} />;
}
