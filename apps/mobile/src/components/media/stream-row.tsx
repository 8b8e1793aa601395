import type { PlayMethod, Stream } from "@palmrack/models";
import { formatBitrate, joinFacts } from "@palmrack/utils";
import type { TFunction } from "i18next";
import { useTranslation } from "react-i18next";
import { useStopStreamAction } from "../../actions/media";
import { StatusBadge } from "../../primitives/badge";
import { ProgressBar } from "../../primitives/progress-bar";
import { HStack, VStack } from "../../primitives/stack";
import { Text } from "../../primitives/text";
import type { Tone } from "../../theme/colors";
import { spacing } from "../../theme/tokens";
import { ActionIconButton } from "../action-button";
import { Artwork } from "../artwork";
import { getMediaLabels } from "./media-labels";

const POSTER_WIDTH = 84;
const PLAY_METHOD_TONES: Record<PlayMethod, Tone> = {
	directPlay: "success",
	directStream: "secondary",
	transcode: "warning",
};

function describePosition(
	{ isPaused, remainingSeconds }: Stream,
	t: TFunction,
): string {
	if (isPaused) {
		return t("media.streams.paused");
	}
	return remainingSeconds === undefined
		? t("media.streams.live")
		: t("media.streams.minutesLeft", {
				minutes: Math.ceil(remainingSeconds / 60),
			});
}

export function StreamRow({
	connectionId,
	stream,
}: {
	connectionId: string;
	stream: Stream;
}) {
	const { t } = useTranslation();
	const stopAction = useStopStreamAction(connectionId, stream);
	const { title, subtitle } = getMediaLabels(stream);
	const { playMethod, progress, bitsPerSecond } = stream;
	return (
		<HStack gap={2} style={{ paddingVertical: spacing(2) }}>
			<Artwork
				connectionId={connectionId}
				artwork={stream.artwork}
				width={POSTER_WIDTH}
			/>
			<VStack isFlexible gap={1.5}>
				<HStack align="flex-start">
					<VStack accessible isFlexible gap={0.25}>
						<Text variant="rowTitle" numberOfLines={2}>
							{title}
						</Text>
						{subtitle ? (
							<Text tone="secondary" numberOfLines={1}>
								{subtitle}
							</Text>
						) : null}
						<Text numberOfLines={2}>
							{joinFacts(stream.userName, stream.playerName)}
						</Text>
					</VStack>
					{stream.canStop && (
						<ActionIconButton
							action={stopAction}
							label={t("media.streams.stopTitle", { title })}
							tone="secondary"
						/>
					)}
				</HStack>
				{progress !== undefined && (
					<ProgressBar
						progress={progress}
						tone={stream.isPaused ? "secondary" : "accent"}
					/>
				)}
				<HStack justify="space-between" isWrapping>
					<StatusBadge
						label={t(`media.playMethods.${playMethod}`)}
						tone={PLAY_METHOD_TONES[playMethod]}
					/>
					<Text variant="caption" tone="secondary" isNumeric>
						{joinFacts(
							bitsPerSecond && formatBitrate(bitsPerSecond),
							describePosition(stream, t),
						)}
					</Text>
				</HStack>
			</VStack>
		</HStack>
	);
}
