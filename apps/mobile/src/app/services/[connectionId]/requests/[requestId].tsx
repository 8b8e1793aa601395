import { useLocalSearchParams } from "expo-router";
import { ConnectionGate } from "../../../../components/services/connection-gate";
import { RequestPage } from "../../../../pages/requests/request-page";

export default function RequestRoute() {
	const { connectionId, requestId } = useLocalSearchParams<{
		connectionId: string;
		requestId: string;
	}>();
	return (
		<ConnectionGate connectionId={connectionId}>
			{(connection) => (
				<RequestPage connection={connection} requestId={requestId} />
			)}
		</ConnectionGate>
	);
}
