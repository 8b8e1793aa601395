import { useLocalSearchParams } from "expo-router";
import { ConnectionGate } from "../../../../components/services/connection-gate";
import { ReleasesPage } from "../../../../pages/library/releases-page";

export default function LibraryReleasesRoute() {
	const { connectionId, itemId, groupId, entryId, title } =
		useLocalSearchParams<{
			connectionId: string;
			itemId: string;
			groupId?: string;
			entryId?: string;
			title?: string;
		}>();
	return (
		<ConnectionGate connectionId={connectionId}>
			{(connection) => (
				<ReleasesPage
					connection={connection}
					target={{ itemId, groupId, entryId }}
					targetTitle={title}
				/>
			)}
		</ConnectionGate>
	);
}
