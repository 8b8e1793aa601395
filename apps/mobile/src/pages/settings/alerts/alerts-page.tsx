import { enabledConnectionsAtom, hasAlertEventsAtom } from "@palmrack/state";
import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { useOpenAlertSettingsAction } from "../../../actions/alerts";
import { useAddServiceAction } from "../../../actions/navigation";
import { EmptyState } from "../../../components/empty-state";
import { RowGroup, Section } from "../../../components/section";
import type { ConnectionProps } from "../../../components/services/service-tab";
import { ServicesIcon } from "../../../primitives/icons";
import { supportsAlerts } from "../../../runtime/alerts/alert-events";
import { AlertsScreen } from "./alerts-screen";
import { DeviceNotices } from "./notices";
import { RecentAlertsSection } from "./recent-alerts";
import { RelaySection } from "./relay-address";
import { StatusRow } from "./status-row";

function ConnectionRow({ connection }: ConnectionProps) {
	const openAction = useOpenAlertSettingsAction(connection);
	return <StatusRow connection={connection} onPress={openAction?.run} />;
}

function ConnectionsSection() {
	const { t } = useTranslation();
	const addServiceAction = useAddServiceAction();
	const connections = useAtomValue(enabledConnectionsAtom).filter(
		supportsAlerts,
	);
	if (connections.length === 0) {
		return (
			<EmptyState
				icon={ServicesIcon}
				title={t("alerts.noServices.title")}
				message={t("alerts.noServices.message")}
				action={addServiceAction}
			/>
		);
	}
	return (
		<Section title={t("navigation.services")}>
			<RowGroup>
				{connections.map((connection) => (
					<ConnectionRow key={connection.id} connection={connection} />
				))}
			</RowGroup>
		</Section>
	);
}

export function AlertsPage() {
	const { t } = useTranslation();
	const hasEvents = useAtomValue(hasAlertEventsAtom);
	return (
		<AlertsScreen title={t("alerts.title")}>
			{hasEvents && <DeviceNotices />}
			<RecentAlertsSection />
			<ConnectionsSection />
			<RelaySection />
		</AlertsScreen>
	);
}
