import type { TranscodeWorker } from "@palmrack/models";
import {
	formatBytes,
	formatDuration,
	formatPercent,
	joinFacts,
} from "@palmrack/utils";
import type { TFunction } from "i18next";
import { useTranslation } from "react-i18next";
import { useCancelJobAction } from "../../actions/transcodes";
import { Row } from "../../components/row";
import { ContextMenu } from "../../components/sheet/context-menu";
import { useSheet } from "../../hooks/use-sheet";
import { ProgressBar } from "../../primitives/progress-bar";
import { HStack } from "../../primitives/stack";
import { Text } from "../../primitives/text";

interface WorkerRowProps {
	connectionId: string;
	nodeId: string;
	worker: TranscodeWorker;
}

function describeSize(
	t: TFunction,
	{ originalSizeBytes, estimatedSizeBytes }: TranscodeWorker,
): string | undefined {
	if (!originalSizeBytes) {
		return undefined;
	}
	const original = formatBytes(originalSizeBytes);
	return estimatedSizeBytes
		? t("transcodes.worker.sizeEstimate", {
				original,
				estimate: formatBytes(estimatedSizeBytes),
			})
		: original;
}

function WorkerMenu({ connectionId, nodeId, worker }: WorkerRowProps) {
	const { t } = useTranslation();
	const cancelAction = useCancelJobAction(connectionId, nodeId, worker);
	return (
		<ContextMenu
			title={worker.fileName ?? t("transcodes.worker.starting")}
			subtitle={worker.step}
			groups={[[cancelAction]]}
		/>
	);
}

export function WorkerRow(props: WorkerRowProps) {
	const { t } = useTranslation();
	const { openSheet } = useSheet();
	const {
		fileName,
		task,
		processor,
		progress,
		framesPerSecond,
		etaSeconds,
		step,
	} = props.worker;
	const rate = joinFacts(
		framesPerSecond &&
			t("transcodes.worker.framesPerSecond", {
				rate: Math.round(framesPerSecond),
			}),
		etaSeconds &&
			t("transcodes.worker.remaining", {
				duration: formatDuration(etaSeconds),
			}),
	);
	return (
		<Row
			title={fileName ?? t("transcodes.worker.starting")}
			onOpenMenu={() => openSheet(<WorkerMenu {...props} />)}
		>
			<Text variant="caption" tone="secondary">
				{joinFacts(
					t(`transcodes.worker.tasks.${task}.${processor}`),
					describeSize(t, props.worker),
				)}
			</Text>
			<ProgressBar progress={progress} height={6} />
			<HStack justify="space-between" isWrapping>
				<Text variant="captionLabel" tone="accent" isNumeric>
					{formatPercent(progress)}
				</Text>
				<Text variant="caption" tone="secondary" isNumeric>
					{rate || step}
				</Text>
			</HStack>
		</Row>
	);
}
