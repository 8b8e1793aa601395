import { useLocalSearchParams } from "expo-router";
import { ConnectionGate } from "../../../../../../components/services/connection-gate";
import { ItemPage } from "../../../../../../pages/library/detail/item-page";

export default function LibraryItemRoute() {
	const { connectionId, itemId } = useLocalSearchParams<{
		connectionId: string;
		itemId: string;
	}>();
	return (
		<ConnectionGate connectionId={connectionId}>
			{(connection) => <ItemPage connection={connection} itemId={itemId} />}
		</ConnectionGate>
	);
}
