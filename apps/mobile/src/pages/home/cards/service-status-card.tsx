import { enabledConnectionsAtom, getHealthAtom } from "@palmrack/state";
import { partition } from "es-toolkit";
import { atom, useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { ServiceGrid } from "../../../components/services/service-grid";
import { useOpenService } from "../../../hooks/use-open-service";
import { ProgressBar } from "../../../primitives/progress-bar";
import { CardFigure, type GlobalCardProps } from "./card-parts";

const gridCellCounts = { small: 0, medium: 4, large: Infinity };

const statusAtom = atom((get) => {
	const connections = get(enabledConnectionsAtom);
	const [failing, others] = partition(
		connections,
		({ id }) => get(getHealthAtom(id)).activeHost === "none",
	);
	return {
		connections: [...failing, ...others],
		failingCount: failing.length,
		onlineCount: others.filter(({ id }) => get(getHealthAtom(id)).activeHost)
			.length,
	};
});

export function ServiceStatusCard({ size }: GlobalCardProps) {
	const { t } = useTranslation();
	const openService = useOpenService();
	const { connections, failingCount, onlineCount } = useAtomValue(statusAtom);
	return (
		<>
			<CardFigure
				value={t("home.cards.serviceStatus.value", {
					onlineCount,
					count: connections.length,
				})}
				label={t("home.cards.serviceStatus.label")}
			/>
			<ProgressBar
				progress={onlineCount / connections.length}
				tone={failingCount > 0 ? "warning" : "success"}
			/>
			{size !== "small" && (
				<ServiceGrid
					connections={connections.slice(0, gridCellCounts[size])}
					onSelect={({ id }) => openService(id)}
				/>
			)}
		</>
	);
}
