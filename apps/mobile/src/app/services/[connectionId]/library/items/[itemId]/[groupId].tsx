import { useLocalSearchParams } from "expo-router";
import { ConnectionGate } from "../../../../../../components/services/connection-gate";
import { GroupPage } from "../../../../../../pages/library/detail/group-page";

export default function LibraryGroupRoute() {
	const { connectionId, itemId, groupId } = useLocalSearchParams<{
		connectionId: string;
		itemId: string;
		groupId: string;
	}>();
	return (
		<ConnectionGate connectionId={connectionId}>
			{(connection) => (
				<GroupPage connection={connection} itemId={itemId} groupId={groupId} />
			)}
		</ConnectionGate>
	);
}
