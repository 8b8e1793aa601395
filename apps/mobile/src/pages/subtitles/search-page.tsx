import type { SubtitleTarget } from "@palmrack/models";
import { formatPercent } from "@palmrack/utils";
import { groupBy } from "es-toolkit";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import {
	useExpiredResultHandler,
	useSearchAgainAction,
} from "../../actions/search-again";
import {
	type DownloadOptions,
	useDownloadSubtitlesAction,
} from "../../actions/subtitles";
import { describeLanguage } from "../../actions/subtitles/labels";
import { ActionIconButton } from "../../components/action-button";
import { Chip, ControlBar } from "../../components/controls/control-bar";
import { SlowSearchList } from "../../components/resource/slow-search-list";
import { Row } from "../../components/row";
import { Screen } from "../../components/screen/screen";
import type { ConnectionProps } from "../../components/services/service-tab";
import { StatusBadge } from "../../primitives/badge";
import { SubtitleIcon, SuccessIcon } from "../../primitives/icons";
import { HStack } from "../../primitives/stack";
import { getSubtitleCandidatesResource } from "../../queries/subtitles";
import { useSlowSearch } from "../../queries/use-slow-search";

/** Bazarr's default minimum score for an episode. */
const GOOD_SCORE = 0.9;

function CandidateRow({
	isDownloaded,
	...downloadOptions
}: DownloadOptions & { isDownloaded: boolean }) {
	const { t } = useTranslation();
	const downloadAction = useDownloadSubtitlesAction(downloadOptions);
	const { language, providerName, releaseName, score } =
		downloadOptions.candidate;
	return (
		<Row
			title={describeLanguage(language)}
			subtitle={releaseName}
			trailing={
				<ActionIconButton action={downloadAction} tone="accent" isFilled />
			}
		>
			<HStack gap={0.5} isWrapping>
				{score !== undefined && (
					<StatusBadge
						label={t("subtitles.match", { percent: formatPercent(score) })}
						tone={score >= GOOD_SCORE ? "success" : "secondary"}
					/>
				)}
				<StatusBadge label={providerName} />
				{isDownloaded && (
					<StatusBadge
						label={t("subtitles.events.downloaded")}
						tone="success"
						icon={SuccessIcon}
					/>
				)}
			</HStack>
		</Row>
	);
}

interface SubtitleSearchPageProps extends ConnectionProps {
	target: SubtitleTarget;
	title: string | undefined;
}

export function SubtitleSearchPage({
	connection,
	target,
	title,
}: SubtitleSearchPageProps) {
	const { t } = useTranslation();
	const search = useSlowSearch(
		getSubtitleCandidatesResource(connection.id, target),
	);
	const [downloadedIds, setDownloadedIds] = useState<string[]>([]);
	const searchAgainAction = useSearchAgainAction(search.refresh);
	const handleExpiredResult = useExpiredResultHandler(search.refresh);
	const [selectedLanguage, setSelectedLanguage] = useState<string>();
	const candidates = search.data?.items ?? [];
	const candidatesByLanguage = groupBy(
		candidates,
		({ language }) => language.name,
	);
	const languageNames = Object.keys(candidatesByLanguage).sort();
	const languageChips = (
		<ControlBar>
			{languageNames.map((name) => (
				<Chip
					key={name}
					label={name}
					isSelected={name === selectedLanguage}
					onPress={() =>
						setSelectedLanguage(name === selectedLanguage ? undefined : name)
					}
				/>
			))}
		</ControlBar>
	);
	return (
		<Screen title={t("subtitles.manualSearch")} subtitle={title}>
			<SlowSearchList
				state={search}
				progressLabel={t("subtitles.searching")}
				items={candidatesByLanguage[selectedLanguage ?? ""] ?? candidates}
				header={languageNames.length > 1 && languageChips}
				empty={{
					icon: SubtitleIcon,
					title: t("subtitles.noCandidatesTitle"),
					message: t("subtitles.noCandidatesMessage"),
					action: searchAgainAction,
				}}
				renderItem={(candidate) => (
					<CandidateRow
						connectionId={connection.id}
						target={target}
						candidate={candidate}
						isDownloaded={downloadedIds.includes(candidate.id)}
						onDownloaded={() =>
							setDownloadedIds((ids) => [...ids, candidate.id])
						}
						onError={handleExpiredResult}
					/>
				)}
			/>
		</Screen>
	);
}
