import { useTranslation } from "react-i18next";
import { LogsScreen } from "../../components/compute/logs-screen";
import type { ConnectionProps } from "../../components/services/service-tab";
import { getNasComputeSource } from "../../queries/nas";

export function NasLogsPage({
	connection,
	containerId,
}: ConnectionProps & { containerId: string }) {
	const { t } = useTranslation();
	return (
		<LogsScreen
			source={getNasComputeSource(connection.id)}
			containerId={containerId}
			subtitle={t("nas.logsSubtitle")}
		/>
	);
}
