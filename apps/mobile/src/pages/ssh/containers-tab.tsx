import { useRouter } from "expo-router";
import { ComputeList } from "../../components/compute/compute-list";
import type { ConnectionProps } from "../../components/services/service-tab";
import { getDockerSource } from "../../queries/ssh/resources";

export function ContainersTab({ connection }: ConnectionProps) {
	const router = useRouter();
	return (
		<ComputeList
			source={getDockerSource(connection.id)}
			onOpenLogs={(containerId) =>
				router.push({
					pathname: "/services/[connectionId]/ssh/logs",
					params: { connectionId: connection.id, containerId },
				})
			}
		/>
	);
}
