import type { DownloadItem } from "@palmrack/models";
import {
	formatBytes,
	formatCount,
	formatDuration,
	formatSpeed,
	formatTimestamp,
	joinFacts,
	splitReleaseName,
} from "@palmrack/utils";
import { useTranslation } from "react-i18next";
import {
	useRemoveDownloadAction,
	useToggleDownloadAction,
} from "../../actions/downloads/item-actions";
import { ActionButton } from "../../components/action-button";
import type { DownloadProps } from "../../components/downloads/download-menu";
import { FactList } from "../../components/facts";
import { Notice } from "../../components/notice";
import { downloadStateTones, formatProgress } from "../../labels/downloads";
import { ProgressRing } from "../../primitives/progress-ring";
import { HStack, VStack } from "../../primitives/stack";
import { Text } from "../../primitives/text";

const RING_SIZE = 152;
/** Keeps the text inside the ring. */
const MAX_RING_FONT_SCALE = 1.3;

function ProgressHeader({ item }: { item: DownloadItem }) {
	const { t } = useTranslation();
	const { downloadBytesPerSecond, etaSeconds, sizeBytes } = item;
	const tone = downloadStateTones[item.state];
	return (
		<VStack gap={2} align="center">
			<ProgressRing progress={item.progress} size={RING_SIZE} tone={tone}>
				<Text
					variant="detailTitle"
					isNumeric
					maxFontSizeMultiplier={MAX_RING_FONT_SCALE}
				>
					{formatProgress(item.progress)}
				</Text>
				<Text
					variant="captionLabel"
					tone={tone}
					maxFontSizeMultiplier={MAX_RING_FONT_SCALE}
				>
					{t(`downloads.states.${item.state}`)}
				</Text>
			</ProgressRing>
			<VStack gap={0.5}>
				<Text variant="detailTitle" role="heading" numberOfLines={3} isCentered>
					{splitReleaseName(item.title).title}
				</Text>
				<Text tone="secondary" isCentered isNumeric>
					{joinFacts(
						sizeBytes && formatBytes(sizeBytes),
						downloadBytesPerSecond && formatSpeed(downloadBytesPerSecond),
						etaSeconds &&
							t("downloads.timeLeft", { duration: formatDuration(etaSeconds) }),
					)}
				</Text>
			</VStack>
		</VStack>
	);
}

function ProblemNotice({
	item: { state, errorMessage },
}: {
	item: DownloadItem;
}) {
	const { t } = useTranslation();
	if (state === "failed") {
		return (
			<Notice
				tone="error"
				message={errorMessage ?? t("downloads.detail.failed")}
			/>
		);
	}
	return state === "stalled" || errorMessage ? (
		<Notice
			tone="warning"
			message={errorMessage ?? t("downloads.detail.stalled")}
		/>
	) : null;
}

function DownloadFacts({ item }: { item: DownloadItem }) {
	const { t } = useTranslation();
	const { sizeBytes, uploadBytesPerSecond = 0, peerCount, addedAt } = item;
	return (
		<FactList
			facts={[
				{ label: t("downloads.detail.name"), value: item.title },
				{
					label: t("downloads.detail.downloaded"),
					value:
						sizeBytes !== undefined && formatBytes(sizeBytes * item.progress),
				},
				{
					label: t("downloads.detail.uploadSpeed"),
					value: uploadBytesPerSecond > 0 && formatSpeed(uploadBytesPerSecond),
				},
				{
					label: t("downloads.detail.peers"),
					value: peerCount !== undefined && formatCount(peerCount),
				},
				{ label: t("downloads.detail.ratio"), value: item.ratio?.toFixed(2) },
				{ label: t("downloads.category"), value: item.category },
				{
					label: t("downloads.detail.added"),
					value: addedAt !== undefined && formatTimestamp(addedAt),
				},
				{ label: t("downloads.detail.location"), value: item.outputDirectory },
			]}
		/>
	);
}

export function DownloadOverview({ connection, item }: DownloadProps) {
	const toggleAction = useToggleDownloadAction(connection.id, item);
	const removeAction = useRemoveDownloadAction(connection, item);
	return (
		<VStack gap={2.5}>
			<ProgressHeader item={item} />
			<HStack justify="center" isWrapping>
				<ActionButton action={toggleAction} variant="primary" />
				<ActionButton action={removeAction} />
			</HStack>
			<ProblemNotice item={item} />
			<DownloadFacts item={item} />
		</VStack>
	);
}
