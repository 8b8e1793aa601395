import { isDownloadStopped } from "@palmrack/models";
import { formatSpeed } from "@palmrack/utils";
import { compact, sumBy } from "es-toolkit";
import { useTranslation } from "react-i18next";
import {
	usePauseAllClientsAction,
	useResumeAllClientsAction,
} from "../../actions/downloads/all-clients";
import { ActionButton } from "../../components/action-button";
import { HStack, VStack } from "../../primitives/stack";
import { Text } from "../../primitives/text";
import type { Activity } from "../../queries/activity/use-activity";

/** The total speed of all download clients, with Pause All and Resume. */
export function TransferSummary({
	clientQueues,
}: Pick<Activity, "clientQueues">) {
	const { t } = useTranslation();
	const pauseAction = usePauseAllClientsAction();
	const resumeAction = useResumeAllClientsAction();
	// After an error, `data` holds a speed that is no longer true.
	const queues = compact(clientQueues.map(({ data, error }) => !error && data));
	const bytesPerSecond = sumBy(queues, (queue) => queue.downloadBytesPerSecond);
	const isRunning = queues.some(
		({ isPaused, items }) => !isPaused && !items.every(isDownloadStopped),
	);
	const isPaused = resumeAction !== undefined && !isRunning;
	return (
		<HStack justify="space-between" isWrapping>
			<VStack accessible>
				<Text variant="detailTitle" isNumeric>
					{isPaused
						? t("downloads.states.paused")
						: formatSpeed(bytesPerSecond)}
				</Text>
				<Text variant="caption" tone="secondary">
					{t("activity.clientCount", { count: clientQueues.length })}
				</Text>
			</VStack>
			<HStack isWrapping>
				{!isPaused && <ActionButton action={pauseAction} />}
				{resumeAction && (
					<ActionButton action={resumeAction} variant="primary" />
				)}
			</HStack>
		</HStack>
	);
}
