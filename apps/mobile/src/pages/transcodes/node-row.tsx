import type { TranscodeNode } from "@palmrack/models";
import { formatPercent, joinFacts } from "@palmrack/utils";
import type { TFunction } from "i18next";
import { useTranslation } from "react-i18next";
import { useToggleNodePauseAction } from "../../actions/transcodes";
import { ActionIconButton } from "../../components/action-button";
import { IconTile } from "../../components/icon-tile";
import { Row } from "../../components/row";
import { CpuIcon } from "../../primitives/icons";

function describeNode(
	t: TFunction,
	{
		isPaused,
		workers,
		cpuUsage,
		memoryUsedBytes = 0,
		memoryTotalBytes,
	}: TranscodeNode,
): string {
	const activity =
		workers.length > 0
			? t("transcodes.node.jobCount", { count: workers.length })
			: t("transcodes.node.idle");
	return joinFacts(
		isPaused ? t("transcodes.node.paused") : activity,
		cpuUsage !== undefined &&
			t("transcodes.node.cpu", { usage: formatPercent(cpuUsage) }),
		memoryTotalBytes &&
			t("transcodes.node.memory", {
				usage: formatPercent(memoryUsedBytes / memoryTotalBytes),
			}),
	);
}

export function NodeRow({
	connectionId,
	node,
}: {
	connectionId: string;
	node: TranscodeNode;
}) {
	const { t } = useTranslation();
	const pauseAction = useToggleNodePauseAction(connectionId, node);
	return (
		<Row
			title={node.name}
			subtitle={describeNode(t, node)}
			leading={
				<IconTile
					icon={CpuIcon}
					tone={node.isPaused ? "secondary" : "accent"}
				/>
			}
			trailing={<ActionIconButton action={pauseAction} isFilled isBold />}
		/>
	);
}
