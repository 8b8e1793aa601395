import { persistenceAtom } from "@palmrack/state";
import { useRouter } from "expo-router";
import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import {
	useDeleteAllDataAction,
	useExportSettingsAction,
	useImportSettingsAction,
} from "../../../actions/settings";
import { Notice } from "../../../components/notice";
import { RowGroup, Section } from "../../../components/section";
import { useSheet } from "../../../hooks/use-sheet";
import { InfoIcon } from "../../../primitives/icons";
import { ImportSummary } from "../import-summary";
import { SettingsRow } from "../settings-row";

export function DataSection() {
	const { t } = useTranslation();
	const router = useRouter();
	const { openSheet } = useSheet();
	const unreadableCount =
		useAtomValue(persistenceAtom).records.countUnreadable();
	const exportAction = useExportSettingsAction();
	const importAction = useImportSettingsAction((addedCount) =>
		openSheet(<ImportSummary addedCount={addedCount} />),
	);
	const deleteAction = useDeleteAllDataAction();
	return (
		<Section title={t("settings.data.title")}>
			{unreadableCount > 0 && (
				<Notice
					tone="warning"
					message={t("settings.data.unreadable", { count: unreadableCount })}
				/>
			)}
			<RowGroup>
				<SettingsRow
					{...exportAction}
					subtitle={t("settings.data.exportHint")}
				/>
				<SettingsRow
					{...importAction}
					subtitle={t("settings.data.importHint")}
				/>
				<SettingsRow
					label={t("settings.about.title")}
					subtitle={t("settings.about.hint")}
					icon={InfoIcon}
					run={() => router.push("/settings/about")}
				/>
				<SettingsRow {...deleteAction} />
			</RowGroup>
		</Section>
	);
}
