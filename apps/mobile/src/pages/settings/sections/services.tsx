import { MIN_REFRESH_SECONDS, preferencesSchema } from "@palmrack/models";
import {
	connectionsAtom,
	hasAlertEventsAtom,
	preferencesAtom,
} from "@palmrack/state";
import { useRouter } from "expo-router";
import { useAtom, useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import * as v from "valibot";
import { RowGroup, Section } from "../../../components/section";
import { useSheet } from "../../../hooks/use-sheet";
import {
	AlertIcon,
	RefreshIcon,
	ServicesIcon,
} from "../../../primitives/icons";
import { SettingsRow } from "../settings-row";
import { ValueSheet } from "../value-sheet";

export function ServicesSection() {
	const { t } = useTranslation();
	const router = useRouter();
	const { openSheet } = useSheet();
	const connectionCount = useAtomValue(connectionsAtom).length;
	const hasAlerts = useAtomValue(hasAlertEventsAtom);
	const [{ refreshSeconds }, updatePreferences] = useAtom(preferencesAtom);
	const rule = t("settings.refresh.rule", { minimum: MIN_REFRESH_SECONDS });
	const editRefreshInterval = () =>
		openSheet(
			<ValueSheet
				title={t("settings.refresh.title")}
				label={t("settings.refresh.seconds")}
				hint={t("settings.refresh.hint")}
				keyboardType="number-pad"
				initialText={String(refreshSeconds)}
				schema={v.pipe(
					v.string(),
					v.trim(),
					v.digits(rule),
					v.check(
						(text) =>
							v.is(preferencesSchema.entries.refreshSeconds, Number(text)),
						rule,
					),
				)}
				onSave={(text) => updatePreferences({ refreshSeconds: Number(text) })}
			/>,
		);
	return (
		<Section title={t("navigation.services")}>
			<RowGroup>
				<SettingsRow
					label={t("services.connections")}
					subtitle={t("settings.connectionCount", { count: connectionCount })}
					icon={ServicesIcon}
					run={() => router.push("/connections")}
				/>
				<SettingsRow
					label={t("alerts.title")}
					subtitle={t(hasAlerts ? "alerts.on" : "alerts.off")}
					icon={AlertIcon}
					run={() => router.push("/settings/alerts")}
				/>
				<SettingsRow
					label={t("settings.refresh.title")}
					subtitle={t("settings.refresh.value", { count: refreshSeconds })}
					icon={RefreshIcon}
					run={editRefreshInterval}
				/>
			</RowGroup>
		</Section>
	);
}
