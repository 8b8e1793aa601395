import type { DownloadItem } from "@palmrack/models";
import {
	formatDuration,
	formatSpeed,
	joinFacts,
	splitReleaseName,
} from "@palmrack/utils";
import { useTranslation } from "react-i18next";
import { useOpenDownloadAction } from "../../../actions/downloads/item-actions";
import { useToggleQueueAction } from "../../../actions/downloads/queue-actions";
import { ActionIconButton } from "../../../components/action-button";
import {
	describeProgress,
	downloadStateTones,
} from "../../../labels/downloads";
import { ProgressBar } from "../../../primitives/progress-bar";
import { HStack, VStack } from "../../../primitives/stack";
import {
	getDownloadQueueResource,
	type SampledQueue,
} from "../../../queries/downloads";
import { useResource } from "../../../queries/use-resource";
import {
	CardFigure,
	type CardProps,
	CardResource,
	cardRowCounts,
} from "./card-parts";
import { CardRow } from "./card-row";

function DownloadCardRow({
	connectionId,
	item,
}: {
	connectionId: string;
	item: DownloadItem;
}) {
	const { t } = useTranslation();
	const openAction = useOpenDownloadAction(connectionId, item.id);
	return (
		<CardRow
			title={splitReleaseName(item.title).title}
			caption={joinFacts(
				t(`downloads.states.${item.state}`),
				describeProgress(item),
				item.etaSeconds && formatDuration(item.etaSeconds),
			)}
			onPress={openAction.run}
		>
			<ProgressBar
				progress={item.progress}
				tone={downloadStateTones[item.state]}
			/>
		</CardRow>
	);
}

function QueueContent({
	connection,
	size,
	queue,
}: CardProps & { queue: SampledQueue }) {
	const { t } = useTranslation();
	const toggleAction = useToggleQueueAction(connection.id, queue.isPaused);
	const unfinishedItems = queue.items.filter(({ progress }) => progress < 1);
	return (
		<>
			<HStack>
				<VStack isFlexible>
					<CardFigure
						value={
							queue.isPaused
								? t("downloads.states.paused")
								: formatSpeed(queue.downloadBytesPerSecond)
						}
						label={t("home.cards.downloads.count", {
							count: unfinishedItems.length,
						})}
					/>
				</VStack>
				{size !== "small" && (
					<ActionIconButton action={toggleAction} isFilled isBold />
				)}
			</HStack>
			{size === "small" && (
				<ProgressBar progress={unfinishedItems[0]?.progress ?? 0} />
			)}
			{unfinishedItems.slice(0, cardRowCounts[size]).map((item) => (
				<DownloadCardRow
					key={item.id}
					connectionId={connection.id}
					item={item}
				/>
			))}
		</>
	);
}

export function DownloadsCard(props: CardProps) {
	const state = useResource(getDownloadQueueResource(props.connection.id));
	return (
		<CardResource state={state}>
			{(queue) => <QueueContent {...props} queue={queue} />}
		</CardResource>
	);
}
