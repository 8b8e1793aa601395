import { type DownloadQueue, isDownloadStopped } from "@palmrack/models";
import {
	formatBytes,
	formatDuration,
	formatSpeed,
	joinFacts,
} from "@palmrack/utils";
import { sumBy } from "es-toolkit";
import { useTranslation } from "react-i18next";
import { useToggleQueueAction } from "../../actions/downloads/queue-actions";
import { ActionButton } from "../../components/action-button";
import { useIsOffline } from "../../hooks/use-connections";
import { useSheet } from "../../hooks/use-sheet";
import { Button } from "../../primitives/button";
import { Card } from "../../primitives/card";
import { SpeedIcon } from "../../primitives/icons";
import { HStack, VStack } from "../../primitives/stack";
import { Text } from "../../primitives/text";
import type { SampledQueue } from "../../queries/downloads";
import { SpeedChart } from "./speed-chart";
import { formatSpeedLimit, SpeedLimitSheet } from "./speed-limit-sheet";

function QueueFigures({ queue }: { queue: DownloadQueue }) {
	const { t } = useTranslation();
	const { downloadBytesPerSecond, uploadBytesPerSecond, freeSpaceBytes } =
		queue;
	const pendingItems = queue.items.filter(
		(item) => queue.isPaused || !isDownloadStopped(item),
	);
	const remainingBytes = sumBy(
		pendingItems,
		({ sizeBytes = 0, progress }) => sizeBytes * (1 - progress),
	);
	const remainder = joinFacts(
		t("downloads.summary.remaining", { size: formatBytes(remainingBytes) }),
		downloadBytesPerSecond > 0 &&
			formatDuration(remainingBytes / downloadBytesPerSecond),
	);
	return (
		<HStack justify="space-between" align="flex-end" isWrapping>
			<VStack>
				<Text variant="detailTitle" isNumeric>
					{queue.isPaused && downloadBytesPerSecond === 0
						? t("downloads.states.paused")
						: formatSpeed(downloadBytesPerSecond)}
				</Text>
				<Text tone="secondary" isNumeric>
					{remainingBytes > 0 ? remainder : t("downloads.summary.idle")}
				</Text>
			</VStack>
			<VStack align="flex-end" gap={0.25}>
				{uploadBytesPerSecond !== undefined && (
					<Text variant="label" isNumeric>
						{t("downloads.summary.uploadSpeed", {
							speed: formatSpeed(uploadBytesPerSecond),
						})}
					</Text>
				)}
				{freeSpaceBytes !== undefined && (
					<Text tone="secondary" isNumeric>
						{t("downloads.summary.freeSpace", {
							size: formatBytes(freeSpaceBytes),
						})}
					</Text>
				)}
			</VStack>
		</HStack>
	);
}

interface QueueSummaryProps {
	connectionId: string;
	queue: SampledQueue;
}

export function QueueSummary({ connectionId, queue }: QueueSummaryProps) {
	const { t } = useTranslation();
	const { openSheet } = useSheet();
	const isOffline = useIsOffline(connectionId);
	const toggleAction = useToggleQueueAction(connectionId, queue.isPaused);
	const limit = formatSpeedLimit(queue.speedLimitKilobytes);
	return (
		<Card>
			<QueueFigures queue={queue} />
			{!isOffline && queue.items.length > 0 && (
				<SpeedChart samples={queue.speedSamples} />
			)}
			<HStack isWrapping>
				<ActionButton
					action={toggleAction}
					variant={queue.isPaused ? "primary" : "secondary"}
					isFlexible
				/>
				<Button
					label={limit}
					accessibilityLabel={t("downloads.speedLimit.current", { limit })}
					icon={SpeedIcon}
					isDisabled={isOffline}
					isFlexible
					onPress={() =>
						openSheet(
							<SpeedLimitSheet
								connectionId={connectionId}
								limitKilobytes={queue.speedLimitKilobytes}
							/>,
						)
					}
				/>
			</HStack>
		</Card>
	);
}
