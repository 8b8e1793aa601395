import { useLocalSearchParams } from "expo-router";
import { ConnectionGate } from "../../components/services/connection-gate";
import { AfterUnlock } from "../../pages/links/after-unlock";
import { ServiceRedirect } from "../../pages/links/redirects";

export default function ServiceLinkRoute() {
	const { connectionId, tab } = useLocalSearchParams<{
		connectionId: string;
		tab?: string;
	}>();
	return (
		<AfterUnlock>
			<ConnectionGate connectionId={connectionId}>
				{(connection) => <ServiceRedirect connection={connection} tab={tab} />}
			</ConnectionGate>
		</AfterUnlock>
	);
}
