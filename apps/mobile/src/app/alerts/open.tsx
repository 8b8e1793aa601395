import { alertTargetSchema } from "@palmrack/models";
import { Redirect, useLocalSearchParams } from "expo-router";
import * as v from "valibot";
import { getAlertHref } from "../../actions/alerts";
import { ConnectionGate } from "../../components/services/connection-gate";
import { NotFoundPage } from "../../pages/shell/not-found-page";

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
			{(connection) => (
				<Redirect href={getAlertHref(connection, target.output)} />
			)}
		</ConnectionGate>
	);
}
