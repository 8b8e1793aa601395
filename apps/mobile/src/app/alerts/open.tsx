import { alertTargetSchema } from "@palmrack/models";
import { Redirect, useLocalSearchParams } from "expo-router";
import * as v from "valibot";
import { getAlertHref } from "../../actions/alerts";
import { ConnectionGate } from "../../components/services/connection-gate";
import { NotFoundPage } from "../../pages/shell/not-found-page";
import { supportsAlerts } from "../../runtime/alerts/alert-events";

/** The route of the links that `createAlertUrl` returns. */
export default function OpenAlertRoute() {
	const { connectionId, ...params } = useLocalSearchParams<{
		connectionId?: string;
	}>();
	const target = v.safeParse(alertTargetSchema, params);
	if (!connectionId || !target.success) {
		return <NotFoundPage />;
	}
	return (
		<ConnectionGate connectionId={connectionId}>
			{(connection) =>
				// A link can name any connection, and the screen of an SSH connection opens a shell.
				supportsAlerts(connection) ? (
					<Redirect href={getAlertHref(connection, target.output)} />
				) : (
					<NotFoundPage />
				)
			}
		</ConnectionGate>
	);
}
