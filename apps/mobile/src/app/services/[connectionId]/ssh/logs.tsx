import { useLocalSearchParams } from "expo-router";
import { LogsScreen } from "../../../../components/compute/logs-screen";
import { ConnectionGate } from "../../../../components/services/connection-gate";
import { getDockerSource } from "../../../../queries/ssh/resources";

export default function DockerLogsRoute() {
	const { connectionId, containerId } = useLocalSearchParams<{
		connectionId: string;
		containerId: string;
	}>();
	return (
		<ConnectionGate connectionId={connectionId}>
			{({ id }) => (
				<LogsScreen source={getDockerSource(id)} containerId={containerId} />
			)}
		</ConnectionGate>
	);
}
