import { useLocalSearchParams } from "expo-router";
import { ConnectionGate } from "../../../../components/services/connection-gate";
import { NewRequestPage } from "../../../../pages/requests/new-request-page";

export default function NewRequestRoute() {
	const { connectionId } = useLocalSearchParams<{ connectionId: string }>();
	return (
		<ConnectionGate connectionId={connectionId}>
			{(connection) => <NewRequestPage connection={connection} />}
		</ConnectionGate>
	);
}
