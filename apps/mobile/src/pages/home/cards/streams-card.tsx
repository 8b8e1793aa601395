import { type Stream, summarizeStreams } from "@palmrack/models";
import { formatBitrate, formatCount, joinFacts } from "@palmrack/utils";
import { useTranslation } from "react-i18next";
import { Artwork } from "../../../components/artwork";
import { getMediaLabels } from "../../../components/media/media-labels";
import { StreamFigures } from "../../../components/media/stream-figures";
import { useOpenService } from "../../../hooks/use-open-service";
import { StreamIcon } from "../../../primitives/icons";
import { ProgressBar } from "../../../primitives/progress-bar";
import { getStreamsResource } from "../../../queries/media";
import { useResource } from "../../../queries/use-resource";
import {
	CardFigure,
	CardMessage,
	type CardProps,
	CardResource,
	cardRowCounts,
} from "./card-parts";
import { CARD_ARTWORK_WIDTH, CardRow } from "./card-row";

function StreamCardRow({
	connectionId,
	stream,
}: {
	connectionId: string;
	stream: Stream;
}) {
	const { t } = useTranslation();
	const openService = useOpenService();
	return (
		<CardRow
			title={getMediaLabels(stream).title}
			caption={joinFacts(
				stream.userName,
				stream.isPaused
					? t("media.streams.paused")
					: t(`media.playMethods.${stream.playMethod}`),
			)}
			leading={
				<Artwork
					connectionId={connectionId}
					artwork={stream.artwork}
					width={CARD_ARTWORK_WIDTH}
				/>
			}
			onPress={() => openService(connectionId)}
		>
			{stream.progress !== undefined && (
				<ProgressBar
					progress={stream.progress}
					tone={stream.isPaused ? "secondary" : "accent"}
				/>
			)}
		</CardRow>
	);
}

export function StreamsCard({ connection, size }: CardProps) {
	const { t } = useTranslation();
	const state = useResource(getStreamsResource(connection.id));
	return (
		<CardResource state={state}>
			{({ items: streams }) => {
				if (size === "small") {
					const { streamCount, bitsPerSecond } = summarizeStreams(streams);
					return (
						<CardFigure
							value={formatCount(streamCount)}
							label={joinFacts(
								t("home.cards.streams.count", { count: streamCount }),
								bitsPerSecond && formatBitrate(bitsPerSecond),
							)}
						/>
					);
				}
				if (streams.length === 0) {
					return (
						<CardMessage
							icon={StreamIcon}
							message={t("home.cards.streams.empty")}
						/>
					);
				}
				return (
					<>
						<StreamFigures streams={streams} />
						{streams.slice(0, cardRowCounts[size]).map((stream) => (
							<StreamCardRow
								key={stream.id}
								connectionId={connection.id}
								stream={stream}
							/>
						))}
					</>
				);
			}}
		</CardResource>
	);
}
