import {
	buildTimeline,
	type ConnectionItem,
	type MediaRequest,
	type TimelineReason,
	type TimelineStage,
} from "@palmrack/models";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useConnection } from "../../hooks/use-connections";
import { Card } from "../../primitives/card";
import { VStack } from "../../primitives/stack";
import { Text } from "../../primitives/text";
import {
	type LibraryTitle,
	useTitleProgress,
	useTitleSubtitles,
} from "../../queries/activity/timeline";
import type { ResourceState } from "../../queries/use-resource";
import { MissingServicesNotice } from "../resource/missing-services-notice";
import { Section } from "../section";
import { DownloadDetails } from "./download-details";
import {
	ApproveButton,
	FindSubtitlesButton,
	SearchButtons,
	StartMonitoringButton,
} from "./stage-actions";
import { StageRow } from "./stage-row";

interface TimelineSectionProps {
	/** "request" follows only the requested seasons or album, and leaves Approve to the page's header. */
	scope: "request" | "item";
	request: ConnectionItem<MediaRequest> | undefined;
	/** The library manager that holds the title, or that would receive it. */
	managerId: string | undefined;
	title: LibraryTitle | undefined;
	/** The resources that `request` or `title` was looked up in. */
	lookupStates: ResourceState<unknown>[];
	trailing?: ReactNode;
}

export function TimelineSection({
	scope,
	request,
	managerId,
	title,
	lookupStates,
	trailing,
}: TimelineSectionProps) {
	const { t } = useTranslation();
	const managerName = useConnection(managerId)?.name;
	const { progress, download, states } = useTitleProgress(
		title,
		scope === "request" ? request?.item : undefined,
	);
	const subtitles = useTitleSubtitles(managerId, title?.item);
	const isAbsent = !title && lookupStates.every(({ data }) => data);
	const stages = buildTimeline({
		request: request?.item,
		library: managerId
			? (progress ?? (isAbsent ? "notAdded" : "unknown"))
			: undefined,
		subtitles: subtitles.service && (subtitles.status ?? "unknown"),
	});
	const actorNames: Partial<Record<TimelineStage["id"], string>> = {
		requested: request?.item.requesterName,
		added: managerName,
		downloading: progress?.queueItem?.downloadClient,
	};
	const searchButtons = title && progress && (
		<SearchButtons title={title} target={progress.target} />
	);
	const detailsByReason: Partial<Record<TimelineReason, ReactNode>> = {
		awaitingApproval: scope === "item" && request && title && (
			<ApproveButton request={request} name={title.item.title} />
		),
		unmonitored: title && progress && (
			<StartMonitoringButton title={title} target={progress.target} />
		),
		noRelease: searchButtons,
		lastDownloadFailed: searchButtons,
		queueItem: title && progress?.queueItem && (
			<DownloadDetails
				managerId={title.connectionId}
				queueItem={progress.queueItem}
				download={download}
			/>
		),
		subtitlesMissing: subtitles.service && (
			<FindSubtitlesButton {...subtitles.service} />
		),
	};
	// The page has its own notice for its own connection.
	const pageConnectionId = (scope === "request" ? request : title)
		?.connectionId;
	const otherStates = [...lookupStates, ...states, ...subtitles.states].filter(
		({ connectionId }) => connectionId !== pageConnectionId,
	);
	return (
		<Section title={t("timeline.title")} trailing={trailing}>
			<MissingServicesNotice states={otherStates} />
			<Card testID="timeline">
				<VStack>
					{stages.map((stage) => (
						<StageRow
							key={stage.id}
							stage={stage}
							actorName={actorNames[stage.id]}
							isLast={stage === stages.at(-1)}
						>
							{stage.reason !== undefined && stage.reason !== "queueItem" && (
								<Text tone="secondary">
									{t(`timeline.reasons.${stage.reason}`)}
								</Text>
							)}
							{stage.reason !== undefined && detailsByReason[stage.reason]}
						</StageRow>
					))}
				</VStack>
			</Card>
		</Section>
	);
}
