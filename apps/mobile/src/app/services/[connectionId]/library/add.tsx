import { useLocalSearchParams } from "expo-router";
import { ConnectionGate } from "../../../../components/services/connection-gate";
import { AddMediaPage } from "../../../../pages/library/add-media-page";

export default function AddMediaRoute() {
	const { connectionId, term } = useLocalSearchParams<{
		connectionId: string;
		term?: string;
	}>();
	return (
		<ConnectionGate connectionId={connectionId}>
			{(connection) => (
				<AddMediaPage connection={connection} initialTerm={term} />
			)}
		</ConnectionGate>
	);
}
