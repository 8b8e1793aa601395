import { useLocalSearchParams } from "expo-router";
import { ConnectionGate } from "../../../../components/services/connection-gate";
import { ManualImportPage } from "../../../../pages/library/import/manual-import-page";

export default function ManualImportRoute() {
	const { connectionId, downloadId } = useLocalSearchParams<{
		connectionId: string;
		downloadId: string;
	}>();
	return (
		<ConnectionGate connectionId={connectionId}>
			{(connection) => (
				<ManualImportPage connection={connection} downloadId={downloadId} />
			)}
		</ConnectionGate>
	);
}
