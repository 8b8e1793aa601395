import { useLocalSearchParams } from "expo-router";
import { ConnectionGate } from "../../../../components/services/connection-gate";
import { HistoryPage } from "../../../../pages/library/history-page";

export default function LibraryHistoryRoute() {
	const { connectionId, itemId } = useLocalSearchParams<{
		connectionId: string;
		itemId?: string;
	}>();
	return (
		<ConnectionGate connectionId={connectionId}>
			{(connection) => <HistoryPage connection={connection} itemId={itemId} />}
		</ConnectionGate>
	);
}
