import type { PlaybackRecord } from "@palmrack/models";
import {
	formatClockTime,
	formatDuration,
	formatWeekdayDate,
	joinFacts,
} from "@palmrack/utils";
import { isSameDay } from "date-fns/isSameDay";
import { useTranslation } from "react-i18next";
import { Artwork } from "../../components/artwork";
import { getMediaLabels } from "../../components/media/media-labels";
import { ResourceList } from "../../components/resource/resource-list";
import { ROW_ARTWORK_WIDTH, Row } from "../../components/row";
import type { ConnectionProps } from "../../components/services/service-tab";
import { HistoryIcon } from "../../primitives/icons";
import { VStack } from "../../primitives/stack";
import { Text } from "../../primitives/text";
import { getPlaybackHistoryResource } from "../../queries/media";
import { usePagedResource } from "../../queries/use-paged-resource";
import { spacing } from "../../theme/tokens";

function PlayFacts({ record }: { record: PlaybackRecord }) {
	const { t } = useTranslation();
	const { playedAt, playSeconds, playMethod } = record;
	return (
		<VStack accessible align="flex-end" gap={0.5}>
			{playedAt !== undefined && (
				<Text variant="label" isNumeric>
					{formatClockTime(playedAt)}
				</Text>
			)}
			{playSeconds !== undefined && (
				<Text tone="secondary" isNumeric>
					{formatDuration(playSeconds)}
				</Text>
			)}
			{playMethod && (
				<Text variant="caption" tone="secondary">
					{t(`media.playMethods.${playMethod}`)}
				</Text>
			)}
		</VStack>
	);
}

interface HistoryRowProps {
	connectionId: string;
	record: PlaybackRecord;
	/** The row above. The first row of each day has a heading. */
	previousRecord: PlaybackRecord | undefined;
}

function HistoryRow({ connectionId, record, previousRecord }: HistoryRowProps) {
	const { playedAt } = record;
	const startsDay =
		playedAt !== undefined &&
		!isSameDay(playedAt, previousRecord?.playedAt ?? 0);
	return (
		<>
			{startsDay && (
				<Text
					variant="sectionTitle"
					role="heading"
					style={{ marginTop: spacing(previousRecord ? 3 : 0) }}
				>
					{formatWeekdayDate(playedAt)}
				</Text>
			)}
			<Row
				{...getMediaLabels(record)}
				leading={
					<Artwork
						connectionId={connectionId}
						artwork={record.artwork}
						width={ROW_ARTWORK_WIDTH}
					/>
				}
				trailing={<PlayFacts record={record} />}
			>
				<Text variant="caption" tone="secondary">
					{joinFacts(record.userName, record.playerName)}
				</Text>
			</Row>
		</>
	);
}

export function HistoryTab({ connection }: ConnectionProps) {
	const { t } = useTranslation();
	const history = usePagedResource(getPlaybackHistoryResource(connection.id));
	const records = history.data?.items;
	return (
		<ResourceList
			state={history}
			items={records}
			shape="poster"
			renderItem={(record, index) => (
				<HistoryRow
					connectionId={connection.id}
					record={record}
					previousRecord={records?.[index - 1]}
				/>
			)}
			empty={{
				icon: HistoryIcon,
				title: t("media.history.emptyTitle"),
				message: t("media.history.emptyMessage"),
			}}
		/>
	);
}
