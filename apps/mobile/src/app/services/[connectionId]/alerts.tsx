import { useLocalSearchParams } from "expo-router";
import { ConnectionGate } from "../../../components/services/connection-gate";
import { ConnectionAlertsPage } from "../../../pages/settings/alerts/connection-alerts-page";
import { NotFoundPage } from "../../../pages/shell/not-found-page";
import { supportsAlerts } from "../../../runtime/alerts/alert-events";

export default function ConnectionAlertsRoute() {
	const { connectionId } = useLocalSearchParams<{ connectionId: string }>();
	return (
		<ConnectionGate connectionId={connectionId}>
			{(connection) =>
				supportsAlerts(connection) ? (
					<ConnectionAlertsPage connection={connection} />
				) : (
					<NotFoundPage />
				)
			}
		</ConnectionGate>
	);
}
