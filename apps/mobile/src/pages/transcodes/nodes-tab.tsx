import type { TranscodeNode } from "@palmrack/models";
import { formatCount } from "@palmrack/utils";
import { sumBy } from "es-toolkit";
import { useTranslation } from "react-i18next";
import { useToggleAllNodesPauseAction } from "../../actions/transcodes";
import { ActionIconButton } from "../../components/action-button";
import { FigureRow } from "../../components/facts";
import { Notice } from "../../components/notice";
import { GroupedList } from "../../components/resource/grouped-list";
import type { ConnectionProps } from "../../components/services/service-tab";
import { Card } from "../../primitives/card";
import { CpuIcon, PauseIcon } from "../../primitives/icons";
import {
	getNodesResource,
	getTranscodeStatisticsResource,
} from "../../queries/transcodes";
import { useResource } from "../../queries/use-resource";
import { NodeRow } from "./node-row";
import { WorkerRow } from "./worker-row";

function WorkSummary({
	connectionId,
	nodes,
}: {
	connectionId: string;
	nodes: TranscodeNode[];
}) {
	const { t } = useTranslation();
	const { data: statistics } = useResource(
		getTranscodeStatisticsResource(connectionId),
	);
	const workers = nodes.flatMap((node) => node.workers);
	const framesPerSecond = sumBy(
		workers.filter(({ task }) => task === "transcode"),
		(worker) => worker.framesPerSecond ?? 0,
	);
	return (
		<Card>
			<FigureRow
				figures={[
					{
						label: t("transcodes.summary.jobs"),
						value: formatCount(workers.length),
					},
					{
						label: t("transcodes.summary.framesPerSecond"),
						value: formatCount(Math.round(framesPerSecond)),
					},
					{
						label: t("transcodes.summary.queued"),
						value:
							statistics && formatCount(statistics.fileCountByFilter.queued),
					},
					{
						label: t("transcodes.files.filters.failed"),
						value:
							statistics && formatCount(statistics.fileCountByFilter.failed),
					},
				]}
			/>
		</Card>
	);
}

export function PauseAllButton({ connection }: ConnectionProps) {
	const { data: nodes } = useResource(getNodesResource(connection.id));
	const action = useToggleAllNodesPauseAction(
		connection.id,
		nodes?.areAllPaused ?? false,
	);
	return nodes && <ActionIconButton action={action} />;
}

export function NodesTab({ connection }: ConnectionProps) {
	const { t } = useTranslation();
	const nodes = useResource({
		...getNodesResource(connection.id),
		refresh: "live",
	});
	const { items = [], areAllPaused } = nodes.data ?? {};
	const groups = items.map((node) => ({
		id: node.id,
		rows: [
			<NodeRow key={node.id} connectionId={connection.id} node={node} />,
			...node.workers.map((worker) => (
				<WorkerRow
					key={worker.id}
					connectionId={connection.id}
					nodeId={node.id}
					worker={worker}
				/>
			)),
		],
	}));
	const header = items.length > 0 && (
		<>
			{areAllPaused && (
				<Notice
					tone="warning"
					icon={PauseIcon}
					title={t("transcodes.allPausedTitle")}
					message={t("transcodes.allPausedMessage")}
				/>
			)}
			<WorkSummary connectionId={connection.id} nodes={items} />
		</>
	);
	return (
		<GroupedList
			state={nodes}
			groups={groups}
			header={header}
			empty={{
				icon: CpuIcon,
				title: t("transcodes.node.emptyTitle"),
				message: t("transcodes.node.emptyMessage"),
			}}
		/>
	);
}
