import {
	isQueueItemStuck,
	type LibraryQueueItem,
	type LibraryQueueState,
} from "@palmrack/models";
import {
	formatBytes,
	formatDuration,
	formatPercent,
	joinFacts,
} from "@palmrack/utils";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import {
	useOpenItemAction,
	useOpenManualImportAction,
} from "../../actions/library/navigation";
import {
	useBlocklistQueueItemAction,
	useRemoveQueueItemAction,
} from "../../actions/library/queue";
import { useQueueFixAction } from "../../actions/library/queue-fix";
import { useSheet } from "../../hooks/use-sheet";
import { describeSubject } from "../../labels/library";
import { ProgressBar } from "../../primitives/progress-bar";
import { HStack, VStack } from "../../primitives/stack";
import { Text } from "../../primitives/text";
import type { Tone } from "../../theme/colors";
import { ActionButton } from "../action-button";
import { ROW_ARTWORK_WIDTH, Row } from "../row";
import { ContextMenu } from "../sheet/context-menu";
import { LibraryRowArtwork } from "./library-artwork";

const MAX_MESSAGE_COUNT = 3;

const stateTones: Record<LibraryQueueState, Tone> = {
	queued: "secondary",
	delayed: "secondary",
	paused: "secondary",
	downloading: "accent",
	importing: "success",
	stalled: "warning",
	clientUnavailable: "warning",
	importBlocked: "warning",
	failed: "error",
};

interface QueueItemProps {
	connectionId: string;
	item: LibraryQueueItem;
}

function getHeadingProps({ connectionId, item }: QueueItemProps) {
	return {
		title: item.subject?.title ?? item.releaseTitle,
		leading: (
			<LibraryRowArtwork
				connectionId={connectionId}
				artwork={item.subject?.poster}
			/>
		),
	};
}

function QueueItemMenu({ connectionId, item }: QueueItemProps) {
	const importAction = useOpenManualImportAction(connectionId, item);
	const openAction = useOpenItemAction(
		connectionId,
		item.subject?.target.itemId,
	);
	const blocklistAction = useBlocklistQueueItemAction(connectionId, item);
	const removeAction = useRemoveQueueItemAction(connectionId, item);
	return (
		<ContextMenu
			{...getHeadingProps({ connectionId, item })}
			subtitle={joinFacts(
				item.downloadClient,
				item.subject && item.releaseTitle,
			)}
			groups={[
				[importAction, openAction],
				[blocklistAction, removeAction],
			]}
		/>
	);
}

/** The reasons why a download is stuck, and the action that usually resolves them. */
function StuckDetails({ connectionId, item }: QueueItemProps) {
	const fixAction = useQueueFixAction(connectionId, item);
	return (
		<VStack gap={1} align="flex-start" style={styles.stuckDetails}>
			{item.messages.slice(0, MAX_MESSAGE_COUNT).map((message) => (
				<Text key={message} variant="caption" tone="secondary">
					{message}
				</Text>
			))}
			{fixAction && (
				<ActionButton
					action={fixAction}
					variant={fixAction.isDestructive ? "secondary" : "primary"}
				/>
			)}
		</VStack>
	);
}

export function LibraryQueueRow({ connectionId, item }: QueueItemProps) {
	const { t } = useTranslation();
	const { openSheet } = useSheet();
	const { subject, state, progress, sizeBytes, etaSeconds, entryCount } = item;
	const subjectText = subject
		? describeSubject(subject)
		: t("library.queue.unmatched");
	const timeLeft =
		state === "downloading" &&
		etaSeconds &&
		t("library.queue.timeLeft", { duration: formatDuration(etaSeconds) });
	return (
		<View>
			<Row
				{...getHeadingProps({ connectionId, item })}
				subtitle={joinFacts(
					subjectText,
					entryCount > 1 &&
						t("library.queue.episodeCount", { count: entryCount }),
					item.quality,
				)}
				onOpenMenu={() =>
					openSheet(<QueueItemMenu connectionId={connectionId} item={item} />)
				}
			>
				<ProgressBar progress={progress} tone={stateTones[state]} />
				<HStack justify="space-between" isWrapping>
					<Text variant="captionLabel" tone={stateTones[state]} isNumeric>
						{timeLeft || t(`library.queue.states.${state}`)}
					</Text>
					<Text variant="caption" tone="secondary" isNumeric>
						{joinFacts(
							formatPercent(progress),
							sizeBytes && formatBytes(sizeBytes),
						)}
					</Text>
				</HStack>
			</Row>
			{isQueueItemStuck(item) && (
				<StuckDetails connectionId={connectionId} item={item} />
			)}
		</View>
	);
}

const styles = StyleSheet.create((theme) => ({
	stuckDetails: {
		marginLeft: ROW_ARTWORK_WIDTH + theme.spacing(1.5),
		marginTop: theme.spacing(-1),
		marginBottom: theme.spacing(1.5),
	},
}));
