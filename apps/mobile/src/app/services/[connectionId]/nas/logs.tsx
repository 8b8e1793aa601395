import { useLocalSearchParams } from "expo-router";
import { ConnectionGate } from "../../../../components/services/connection-gate";
import { NasLogsPage } from "../../../../pages/nas/logs-page";

export default function NasLogsRoute() {
	const { connectionId, containerId } = useLocalSearchParams<{
		connectionId: string;
		containerId: string;
	}>();
	return (
		<ConnectionGate connectionId={connectionId}>
			{(connection) => (
				<NasLogsPage connection={connection} containerId={containerId} />
			)}
		</ConnectionGate>
	);
}
