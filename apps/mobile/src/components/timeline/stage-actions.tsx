import type {
	ConnectionItem,
	DownloadItem,
	LibraryTarget,
	MediaRequest,
	SubtitleMediaType,
} from "@palmrack/models";
import { compact } from "es-toolkit";
import { useTranslation } from "react-i18next";
import type { ActionList } from "../../actions/action";
import { useToggleDownloadAction } from "../../actions/downloads/item-actions";
import { useToggleMonitoredAction } from "../../actions/library/monitoring";
import { useManualSearchAction } from "../../actions/library/navigation";
import { useSearchAction } from "../../actions/library/search";
import { useRequestActions } from "../../actions/media-requests";
import { useOpenService } from "../../hooks/use-open-service";
import { SubtitleIcon } from "../../primitives/icons";
import { HStack } from "../../primitives/stack";
import type { LibraryTitle } from "../../queries/activity/timeline";
import { ActionButton } from "../action-button";
import { useItemManualSearchAction } from "../library/item-menu";

interface TargetProps {
	title: LibraryTitle;
	target: LibraryTarget;
}

export function StageButtons({ actions }: { actions: ActionList }) {
	return (
		<HStack isWrapping>
			{compact(actions).map((action) => (
				<ActionButton
					key={action.label}
					action={action}
					variant="secondary"
					icon={undefined}
				/>
			))}
		</HStack>
	);
}

export function ApproveButton({
	request,
	name,
}: {
	request: ConnectionItem<MediaRequest>;
	name: string;
}) {
	const { approveAction } = useRequestActions({
		connectionId: request.connectionId,
		request: request.item,
		name,
	});
	return <StageButtons actions={[approveAction]} />;
}

export function SearchButtons({
	title: { connectionId, item },
	target,
}: TargetProps) {
	const { t } = useTranslation();
	const searchAction = useSearchAction(connectionId, target, item.title);
	const itemReleasesAction = useItemManualSearchAction(connectionId, item);
	const groupReleasesAction = useManualSearchAction(
		connectionId,
		target,
		item.title,
	);
	const releasesAction = target.groupId
		? groupReleasesAction
		: itemReleasesAction;
	return (
		<StageButtons
			actions={[
				{ ...searchAction, label: t("timeline.searchNow") },
				{ ...releasesAction, label: t("timeline.chooseRelease") },
			]}
		/>
	);
}

export function StartMonitoringButton({ title, target }: TargetProps) {
	const { t } = useTranslation();
	const action = useToggleMonitoredAction(title.connectionId, target, false);
	return (
		<StageButtons
			actions={[{ ...action, label: t("timeline.startMonitoring") }]}
		/>
	);
}

export function ResumeDownloadButton({
	connectionId,
	item,
}: ConnectionItem<DownloadItem>) {
	return (
		<StageButtons actions={[useToggleDownloadAction(connectionId, item)]} />
	);
}

export function FindSubtitlesButton({
	connectionId,
	mediaType,
}: {
	connectionId: string;
	mediaType: SubtitleMediaType;
}) {
	const { t } = useTranslation();
	const openService = useOpenService();
	const tabId = mediaType === "series" ? "episodes" : "movies";
	return (
		<StageButtons
			actions={[
				{
					label: t("timeline.findSubtitles"),
					icon: SubtitleIcon,
					run: () => openService(connectionId, tabId),
				},
			]}
		/>
	);
}
