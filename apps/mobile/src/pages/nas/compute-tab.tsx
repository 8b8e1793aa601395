import { useRouter } from "expo-router";
import { ComputeList } from "../../components/compute/compute-list";
import type { ConnectionProps } from "../../components/services/service-tab";
import { getNasComputeSource } from "../../queries/nas";

export function ComputeTab({ connection }: ConnectionProps) {
	const router = useRouter();
	const openLogs = (containerId: string) =>
		router.push({
			pathname: "/services/[connectionId]/nas/logs",
			params: { connectionId: connection.id, containerId },
		});
	return (
		<ComputeList
			source={getNasComputeSource(connection.id)}
			onOpenLogs={openLogs}
		/>
	);
}
