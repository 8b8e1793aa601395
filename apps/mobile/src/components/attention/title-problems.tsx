import { splitReleaseName } from "@palmrack/utils";
import { useTranslation } from "react-i18next";
import { useOpenWebAppAction } from "../../actions/connections";
import {
	useOpenDownloadAction,
	useRemoveDownloadAction,
	useToggleDownloadAction,
} from "../../actions/downloads/item-actions";
import { useRetryDownloadAction } from "../../actions/downloads/queue-actions";
import { useOpenItemAction } from "../../actions/library/navigation";
import { useQueueFixAction } from "../../actions/library/queue-fix";
import {
	useOpenRequestAction,
	useRequestActions,
} from "../../actions/media-requests";
import { useOpenService } from "../../hooks/use-open-service";
import { getSubjectName } from "../../labels/library";
import { DownloadIcon } from "../../primitives/icons";
import { useRequestTitle } from "../../queries/media-requests";
import { IconTile } from "../icon-tile";
import { LibraryArtwork } from "../library/library-artwork";
import { RequestArtwork } from "../media-requests/request-artwork";
import { getRequestName } from "../media-requests/request-text";
import { PROBLEM_ARTWORK_WIDTH, type ProblemProps } from "./problem-layout";

export function QueueItemProblem({
	item,
	problem: { queueItem },
	connection,
	Layout,
}: ProblemProps<"queueItem">) {
	const { t } = useTranslation();
	const { subject } = queueItem;
	const openService = useOpenService();
	const openItemAction = useOpenItemAction(
		connection.id,
		subject?.target.itemId,
	);
	const fixAction = useQueueFixAction(connection.id, queueItem);
	const openWebAppAction = useOpenWebAppAction(connection);
	return (
		<Layout
			item={item}
			title={subject ? getSubjectName(subject) : queueItem.releaseTitle}
			status={t(`library.queue.states.${queueItem.state}`)}
			cause={queueItem.messages[0]}
			leading={
				<LibraryArtwork
					connectionId={connection.id}
					artwork={subject?.poster}
					width={PROBLEM_ARTWORK_WIDTH}
				/>
			}
			fixAction={fixAction ?? openWebAppAction}
			onPress={() =>
				openItemAction
					? openItemAction.run()
					: openService(connection.id, "queue")
			}
		/>
	);
}

export function DownloadProblem({
	item,
	problem: { download, severity },
	connection,
	Layout,
}: ProblemProps<"download">) {
	const { t } = useTranslation();
	const resumeAction = useToggleDownloadAction(connection.id, download);
	const removeAction = useRemoveDownloadAction(connection, download);
	const openAction = useOpenDownloadAction(connection.id, download.id);
	const hasFailed = download.state === "failed";
	return (
		<Layout
			item={item}
			title={splitReleaseName(download.title).title}
			status={t(`downloads.states.${download.state}`)}
			cause={
				download.errorMessage ??
				t(hasFailed ? "downloads.detail.failed" : "downloads.detail.stalled")
			}
			leading={<IconTile icon={DownloadIcon} tone={severity} />}
			fixAction={hasFailed ? resumeAction : removeAction}
			onPress={openAction.run}
		/>
	);
}

export function HistoryEntryProblem({
	item,
	problem: { entry, severity },
	connection,
	Layout,
}: ProblemProps<"historyEntry">) {
	const { t } = useTranslation();
	const openService = useOpenService();
	const retryAction = useRetryDownloadAction(connection.id, entry.id);
	const openWebAppAction = useOpenWebAppAction(connection);
	return (
		<Layout
			item={item}
			title={splitReleaseName(entry.title).title}
			status={t("attention.downloadFailed")}
			cause={
				entry.failureCause
					? t(`downloads.failureCauses.${entry.failureCause}`)
					: entry.errorMessage
			}
			leading={<IconTile icon={DownloadIcon} tone={severity} />}
			fixAction={entry.canRetry ? retryAction : openWebAppAction}
			onPress={() => openService(connection.id, "history")}
		/>
	);
}

export function RequestProblem({
	item,
	problem: { request },
	connection,
	Layout,
}: ProblemProps<"request">) {
	const { t } = useTranslation();
	const title = useRequestTitle(connection.id, request);
	const target = {
		connectionId: connection.id,
		request,
		name: getRequestName(request, title),
	};
	const { retryAction } = useRequestActions(target);
	const openAction = useOpenRequestAction(target);
	return (
		<Layout
			item={item}
			title={target.name}
			status={t("attention.requestFailed")}
			cause={t("requests.failedMessage")}
			leading={
				<RequestArtwork
					connectionId={connection.id}
					mediaType={request.mediaType}
					artwork={title?.poster}
					width={PROBLEM_ARTWORK_WIDTH}
				/>
			}
			fixAction={retryAction}
			onPress={openAction.run}
		/>
	);
}
