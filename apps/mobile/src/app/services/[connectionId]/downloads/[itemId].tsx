import { useLocalSearchParams } from "expo-router";
import { ConnectionGate } from "../../../../components/services/connection-gate";
import { DownloadPage } from "../../../../pages/downloads/download-page";

export default function DownloadRoute() {
	const { connectionId, itemId } = useLocalSearchParams<{
		connectionId: string;
		itemId: string;
	}>();
	return (
		<ConnectionGate connectionId={connectionId}>
			{(connection) => <DownloadPage connection={connection} itemId={itemId} />}
		</ConnectionGate>
	);
}
