import type { DownloadHistoryEntry } from "@palmrack/models";
import {
	formatBytes,
	formatTimestamp,
	joinFacts,
	splitReleaseName,
} from "@palmrack/utils";
import { useTranslation } from "react-i18next";
import { useRetryDownloadAction } from "../../actions/downloads/queue-actions";
import { ActionIconButton } from "../../components/action-button";
import { DownloadCaption } from "../../components/downloads/download-caption";
import { IconTile } from "../../components/icon-tile";
import { ResourceList } from "../../components/resource/resource-list";
import { Row } from "../../components/row";
import type { ConnectionProps } from "../../components/services/service-tab";
import {
	ClockIcon,
	DeleteIcon,
	ErrorIcon,
	HistoryIcon,
	SuccessIcon,
} from "../../primitives/icons";
import { getDownloadHistoryResource } from "../../queries/downloads";
import { usePagedResource } from "../../queries/use-paged-resource";
import { useOpenAddSheetAction } from "./add-download-button";

const STATE_APPEARANCES = {
	processing: { icon: ClockIcon, tone: "accent" },
	completed: { icon: SuccessIcon, tone: "success" },
	failed: { icon: ErrorIcon, tone: "error" },
	removed: { icon: DeleteIcon, tone: "secondary" },
} as const;

interface HistoryRowProps {
	connectionId: string;
	entry: DownloadHistoryEntry;
}

function HistoryRow({ connectionId, entry }: HistoryRowProps) {
	const { t } = useTranslation();
	const retryAction = useRetryDownloadAction(connectionId, entry.id);
	const { title, tags } = splitReleaseName(entry.title);
	const { icon, tone } = STATE_APPEARANCES[entry.state];
	const { sizeBytes, finishedAt, failureCause } = entry;
	return (
		<Row
			title={title}
			leading={<IconTile icon={icon} tone={tone} />}
			trailing={
				entry.canRetry && (
					<ActionIconButton
						action={retryAction}
						label={t("downloads.actionFor", {
							action: retryAction.label,
							title,
						})}
						isFilled
					/>
				)
			}
		>
			<DownloadCaption
				tags={tags}
				status={t(`downloads.states.${entry.state}`)}
				tone={tone}
				facts={joinFacts(
					sizeBytes && formatBytes(sizeBytes),
					finishedAt && formatTimestamp(finishedAt),
				)}
				errorMessage={
					failureCause
						? t(`downloads.failureCauses.${failureCause}`)
						: entry.errorMessage
				}
			/>
		</Row>
	);
}

export function HistoryTab({ connection }: ConnectionProps) {
	const { t } = useTranslation();
	const history = usePagedResource(getDownloadHistoryResource(connection.id));
	const addAction = useOpenAddSheetAction(connection);
	return (
		<ResourceList
			state={history}
			items={history.data?.items}
			renderItem={(entry) => (
				<HistoryRow connectionId={connection.id} entry={entry} />
			)}
			empty={{
				icon: HistoryIcon,
				title: t("downloads.historyEmptyTitle"),
				message: t("downloads.historyEmptyMessage"),
				action: addAction,
			}}
		/>
	);
}
