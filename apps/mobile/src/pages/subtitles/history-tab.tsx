import {
	type SubtitleHistoryEvent,
	type SubtitleMediaType,
	subtitleMediaTypes,
} from "@palmrack/models";
import { formatPercent, formatRelativeTime, joinFacts } from "@palmrack/utils";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useManualSubtitleSearchAction } from "../../actions/subtitles";
import {
	describeEpisode,
	describeLanguage,
	describeSubject,
} from "../../actions/subtitles/labels";
import { ActionIconButton } from "../../components/action-button";
import { SegmentedControl } from "../../components/controls/segmented-control";
import { ResourceList } from "../../components/resource/resource-list";
import { Row } from "../../components/row";
import type { ConnectionProps } from "../../components/services/service-tab";
import { HistoryIcon } from "../../primitives/icons";
import { Text } from "../../primitives/text";
import { getSubtitleHistoryResource } from "../../queries/subtitles";
import { usePagedResource } from "../../queries/use-paged-resource";
import { SubjectPoster } from "./subject-poster";

function HistoryRow({
	connectionId,
	event,
}: {
	connectionId: string;
	event: SubtitleHistoryEvent;
}) {
	const { t } = useTranslation();
	const manualAction = useManualSubtitleSearchAction(connectionId, event);
	const { type, language, providerName, score, occurredAt } = event;
	return (
		<Row
			title={event.title}
			subtitle={describeEpisode(event)}
			leading={<SubjectPoster connectionId={connectionId} subject={event} />}
			trailing={
				<ActionIconButton
					action={manualAction}
					tone="secondary"
					label={t("subtitles.manualSearchFor", {
						title: describeSubject(event),
					})}
				/>
			}
		>
			<Text
				variant="captionLabel"
				tone={type === "deleted" ? "error" : "accent"}
			>
				{joinFacts(
					t(`subtitles.events.${type}`),
					language && describeLanguage(language),
					score && formatPercent(score),
				)}
			</Text>
			<Text variant="caption" tone="secondary">
				{joinFacts(occurredAt && formatRelativeTime(occurredAt), providerName)}
			</Text>
		</Row>
	);
}

export function HistoryTab({ connection }: ConnectionProps) {
	const { t } = useTranslation();
	const [mediaType, setMediaType] = useState<SubtitleMediaType>("series");
	const history = usePagedResource(
		getSubtitleHistoryResource(connection.id, mediaType),
	);
	const options = subtitleMediaTypes.map((value) => ({
		value,
		label: t(`subtitles.tabs.${value}`),
	}));
	return (
		<ResourceList
			state={history}
			items={history.data?.items}
			shape="poster"
			header={
				<SegmentedControl<SubtitleMediaType>
					options={options}
					value={mediaType}
					onChange={setMediaType}
				/>
			}
			empty={{
				icon: HistoryIcon,
				title: t("subtitles.noHistoryTitle"),
				message: t("subtitles.noHistoryMessage"),
			}}
			renderItem={(event) => (
				<HistoryRow connectionId={connection.id} event={event} />
			)}
		/>
	);
}
