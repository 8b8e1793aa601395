import {
	type ConnectionItem,
	type DownloadItem,
	isQueueItemStuck,
	type LibraryQueueItem,
} from "@palmrack/models";
import { formatDuration, formatSpeed, joinFacts } from "@palmrack/utils";
import { useTranslation } from "react-i18next";
import { useQueueFixAction } from "../../actions/library/queue-fix";
import { describeProgress } from "../../labels/downloads";
import { ProgressBar } from "../../primitives/progress-bar";
import { Text } from "../../primitives/text";
import { DownloadCaption } from "../downloads/download-caption";
import { ResumeDownloadButton, StageButtons } from "./stage-actions";

interface DownloadDetailsProps {
	managerId: string;
	queueItem: LibraryQueueItem;
	/** The client's copy, whose figures are newer than the manager's. */
	download: ConnectionItem<DownloadItem> | undefined;
}

export function DownloadDetails({
	managerId,
	queueItem,
	download,
}: DownloadDetailsProps) {
	const { t } = useTranslation();
	const fixAction = useQueueFixAction(managerId, queueItem);
	const transfer = download?.item ?? queueItem;
	const bytesPerSecond = download?.item.downloadBytesPerSecond;
	const isPaused = transfer.state === "paused";
	const state = isPaused ? "paused" : queueItem.state;
	const tone = isPaused || isQueueItemStuck(queueItem) ? "warning" : "accent";
	return (
		<>
			{transfer.progress < 1 && (
				<ProgressBar progress={transfer.progress} tone={tone} />
			)}
			<DownloadCaption
				status={
					bytesPerSecond
						? formatSpeed(bytesPerSecond)
						: t(`library.queue.states.${state}`)
				}
				tone={tone}
				facts={joinFacts(
					describeProgress(transfer),
					transfer.etaSeconds && formatDuration(transfer.etaSeconds),
					queueItem.quality,
				)}
			/>
			{queueItem.messages.length > 0 && (
				<Text tone="secondary">{queueItem.messages[0]}</Text>
			)}
			{fixAction && <StageButtons actions={[fixAction]} />}
			{isPaused && download && <ResumeDownloadButton {...download} />}
		</>
	);
}
