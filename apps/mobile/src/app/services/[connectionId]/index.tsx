import { useLocalSearchParams } from "expo-router";
import { ConnectionGate } from "../../../components/services/connection-gate";
import { downloadsTabs } from "../../../pages/downloads/tabs";
import { indexersTabs } from "../../../pages/indexers/tabs";
import { invitesTabs } from "../../../pages/invites/tabs";
import { libraryTabs } from "../../../pages/library/tabs";
import { mediaTabs } from "../../../pages/media/tabs";
import { nasTabs } from "../../../pages/nas/tabs";
import { requestsTabs } from "../../../pages/requests/tabs";
import { ServicePage } from "../../../pages/service/service-page";
import { sshTabs } from "../../../pages/ssh/tabs";
import { subtitlesTabs } from "../../../pages/subtitles/tabs";
import { transcodesTabs } from "../../../pages/transcodes/tabs";

const allTabs = [
	libraryTabs,
	subtitlesTabs,
	requestsTabs,
	downloadsTabs,
	indexersTabs,
	nasTabs,
	sshTabs,
	transcodesTabs,
	mediaTabs,
	invitesTabs,
].flat();

export default function ServiceRoute() {
	const { connectionId, tab } = useLocalSearchParams<{
		connectionId: string;
		tab?: string;
	}>();
	return (
		<ConnectionGate connectionId={connectionId}>
			{(connection) => (
				<ServicePage
					connection={connection}
					allTabs={allTabs}
					selectedTabId={tab}
				/>
			)}
		</ConnectionGate>
	);
}
