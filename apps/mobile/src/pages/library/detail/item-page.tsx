import { getFileStatus } from "@palmrack/models";
import { formatBytes, formatDate, joinFacts } from "@palmrack/utils";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native-unistyles";
import { useDeleteItemAction } from "../../../actions/library/items";
import { ActionButton } from "../../../components/action-button";
import {
	DetailHeader,
	DetailHeaderSkeleton,
} from "../../../components/detail-header";
import { FactList } from "../../../components/facts";
import { IconTile } from "../../../components/icon-tile";
import { fileStatusAppearances } from "../../../components/library/file-status";
import { useItemManualSearchAction } from "../../../components/library/item-menu";
import { LibraryArtwork } from "../../../components/library/library-artwork";
import { LibraryQueueRow } from "../../../components/library/queue-row";
import { ResourceList } from "../../../components/resource/resource-list";
import { ResourcePage } from "../../../components/resource/resource-view";
import { usePageRefresh } from "../../../components/resource/use-page-refresh";
import { Row } from "../../../components/row";
import { ArtworkBackdrop } from "../../../components/screen/backdrop";
import { Screen } from "../../../components/screen/screen";
import { RowGroup, Section } from "../../../components/section";
import type { ConnectionProps } from "../../../components/services/service-tab";
import { useMediaTraits } from "../../../hooks/use-media-traits";
import { describeFileCounts } from "../../../labels/library";
import { VStack } from "../../../primitives/stack";
import { getLibraryQueueResource } from "../../../queries/library/activity";
import { getLibraryItemResource } from "../../../queries/library/items";
import { type ResourceState, useResource } from "../../../queries/use-resource";
import { useClosePage } from "../use-close-page";
import { GroupRow } from "./group-row";
import { type ItemDetailProps, ItemSettings } from "./item-settings";
import { ItemTimeline } from "./item-timeline";
import { Overview } from "./overview";
import { TargetActions } from "./target-actions";

const MAX_DOWNLOAD_COUNT = 3;

function ItemHeader({ connectionId, item }: ItemDetailProps) {
	const { t } = useTranslation();
	const manualSearchAction = useItemManualSearchAction(connectionId, item);
	const runtime =
		item.runtimeMinutes &&
		t("library.runtime", { minutes: item.runtimeMinutes });
	return (
		<DetailHeader
			artwork={
				<LibraryArtwork connectionId={connectionId} artwork={item.poster} />
			}
			title={item.title}
			facts={joinFacts(item.year, item.genres[0], runtime, item.producer)}
		>
			<TargetActions
				connectionId={connectionId}
				target={{ itemId: item.id }}
				title={item.title}
				isMonitored={item.isMonitored}
				manualSearchAction={manualSearchAction}
			/>
		</DetailHeader>
	);
}

/** The item's file status, followed by its downloads when there are more than the one that the timeline shows. */
function ItemStatus({ connectionId, item }: ItemDetailProps) {
	const { t } = useTranslation();
	const { mediaType } = useMediaTraits(connectionId);
	const queue = useResource(getLibraryQueueResource(connectionId));
	const downloads = (queue.data?.items ?? []).filter(
		({ subject }) => subject?.target.itemId === item.id,
	);
	const status = getFileStatus(item);
	return (
		<RowGroup>
			<Row
				title={t(`library.status.${status}`)}
				subtitle={joinFacts(
					describeFileCounts(mediaType, item),
					item.file?.quality,
					item.sizeBytes && formatBytes(item.sizeBytes),
				)}
				leading={<IconTile {...fileStatusAppearances[status]} />}
			/>
			{downloads.length > 1 &&
				downloads
					.slice(0, MAX_DOWNLOAD_COUNT)
					.map((download) => (
						<LibraryQueueRow
							key={download.id}
							connectionId={connectionId}
							item={download}
						/>
					))}
		</RowGroup>
	);
}

function SummarySections({ connectionId, item }: ItemDetailProps) {
	return (
		<>
			<ItemHeader connectionId={connectionId} item={item} />
			{item.overview ? <Overview text={item.overview} /> : null}
			<ItemStatus connectionId={connectionId} item={item} />
		</>
	);
}

function DetailSections({ connectionId, item }: ItemDetailProps) {
	const { t } = useTranslation();
	const deleteAction = useDeleteItemAction(connectionId, item, useClosePage());
	return (
		<>
			<ItemTimeline connectionId={connectionId} item={item} />
			<Section title={t("library.details")}>
				<ItemSettings connectionId={connectionId} item={item} />
				<FactList
					facts={[
						{ label: t("library.genres"), value: item.genres.join(", ") },
						{ label: t("library.path"), value: item.path },
						{
							label: t("library.sortFields.addedAt"),
							value: item.addedAt !== undefined && formatDate(item.addedAt),
						},
					]}
				/>
			</Section>
			<ActionButton action={deleteAction} />
		</>
	);
}

/** A list instead of a page, because an artist can have hundreds of albums. */
function ItemGroupList({
	connectionId,
	item,
	state,
}: ItemDetailProps & { state: ResourceState<unknown> }) {
	const { t } = useTranslation();
	const { mediaType, icon } = useMediaTraits(connectionId);
	const refresh = usePageRefresh(connectionId, { hasOtherServices: true });
	return (
		<ResourceList
			state={{ ...state, refresh }}
			items={item.groups}
			renderItem={(group) => (
				<GroupRow connectionId={connectionId} itemId={item.id} group={group} />
			)}
			header={
				<VStack gap={3}>
					<SummarySections connectionId={connectionId} item={item} />
					{mediaType !== "movie" && (
						<Section title={t(`library.${mediaType}.groups`)} />
					)}
				</VStack>
			}
			empty={{
				icon,
				title: t("library.noEntriesTitle"),
				message: t("library.noEntriesMessage"),
			}}
			listProps={{
				ListFooterComponent: (
					<VStack gap={3} style={styles.footer}>
						<DetailSections connectionId={connectionId} item={item} />
					</VStack>
				),
			}}
		/>
	);
}

export function ItemPage({
	connection,
	itemId,
}: ConnectionProps & { itemId: string }) {
	const detail = useResource(getLibraryItemResource(connection.id, itemId));
	const { hasGroups } = useMediaTraits(connection.id);
	return (
		<Screen
			title={connection.name}
			backdrop={
				<ArtworkBackdrop
					connectionId={connection.id}
					artwork={detail.data?.poster}
				/>
			}
		>
			{detail.data && hasGroups ? (
				<ItemGroupList
					connectionId={connection.id}
					item={detail.data}
					state={detail}
				/>
			) : (
				<ResourcePage
					state={detail}
					skeleton={<DetailHeaderSkeleton />}
					hasOtherServices
				>
					{(item) => (
						<>
							<SummarySections connectionId={connection.id} item={item} />
							<DetailSections connectionId={connection.id} item={item} />
						</>
					)}
				</ResourcePage>
			)}
		</Screen>
	);
}

const styles = StyleSheet.create((theme) => ({
	footer: { paddingTop: theme.spacing(3) },
}));
