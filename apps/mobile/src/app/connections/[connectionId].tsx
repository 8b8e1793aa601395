import { useLocalSearchParams } from "expo-router";
import { ConnectionGate } from "../../components/services/connection-gate";
import { EditorPage } from "../../pages/connections/editor-page";

export default function EditConnectionRoute() {
	const { connectionId } = useLocalSearchParams<{ connectionId: string }>();
	return (
		<ConnectionGate connectionId={connectionId} allowsDisabled>
			{(connection) => (
				<EditorPage kind={connection.kind} connection={connection} />
			)}
		</ConnectionGate>
	);
}
