import {
	getEntryFileStatus,
	type LibraryEntry,
	type LibraryGroup,
	type LibraryItem,
} from "@palmrack/models";
import { formatBytes, formatEpisodeNumber, joinFacts } from "@palmrack/utils";
import { useTranslation } from "react-i18next";
import { useManualSearchAction } from "../../../actions/library/navigation";
import {
	DetailHeader,
	DetailHeaderSkeleton,
} from "../../../components/detail-header";
import { EmptyState } from "../../../components/empty-state";
import { LibraryArtwork } from "../../../components/library/library-artwork";
import { ResourceList } from "../../../components/resource/resource-list";
import { ResourcePage } from "../../../components/resource/resource-view";
import { ArtworkBackdrop } from "../../../components/screen/backdrop";
import { Screen } from "../../../components/screen/screen";
import type { ConnectionProps } from "../../../components/services/service-tab";
import { useMediaTraits } from "../../../hooks/use-media-traits";
import { describeFileCounts, getGroupTitle } from "../../../labels/library";
import { InfoIcon } from "../../../primitives/icons";
import {
	getLibraryEntriesResource,
	getLibraryItemResource,
} from "../../../queries/library/items";
import { useResource } from "../../../queries/use-resource";
import { EntryRow } from "./entry-row";
import { TargetActions } from "./target-actions";

interface GroupProps {
	connectionId: string;
	item: LibraryItem;
	group: LibraryGroup;
}

function GroupHeader({ connectionId, item, group }: GroupProps) {
	const { mediaType } = useMediaTraits(connectionId);
	const target = { itemId: item.id, groupId: group.id };
	const name = joinFacts(item.title, getGroupTitle(group));
	const manualSearchAction = useManualSearchAction(connectionId, target, name);
	return (
		<DetailHeader
			artwork={
				<LibraryArtwork
					connectionId={connectionId}
					artwork={group.cover ?? item.poster}
				/>
			}
			title={getGroupTitle(group)}
			facts={joinFacts(
				group.year,
				describeFileCounts(mediaType, group),
				group.sizeBytes && formatBytes(group.sizeBytes),
			)}
		>
			<TargetActions
				connectionId={connectionId}
				target={target}
				title={name}
				isMonitored={group.isMonitored}
				manualSearchAction={manualSearchAction}
			/>
		</DetailHeader>
	);
}

function EntryList({ connectionId, item, group }: GroupProps) {
	const { t } = useTranslation();
	const { icon } = useMediaTraits(connectionId);
	const entries = useResource(
		getLibraryEntriesResource(connectionId, item.id, group.id),
	);
	const getEntryName = ({ number, title }: LibraryEntry) =>
		joinFacts(
			item.title,
			group.seasonNumber === undefined
				? title
				: formatEpisodeNumber(group.seasonNumber, number),
		);
	return (
		<ResourceList
			state={entries}
			items={entries.data?.items}
			renderItem={(entry) => (
				<EntryRow
					connectionId={connectionId}
					target={{ itemId: item.id, groupId: group.id, entryId: entry.id }}
					entry={entry}
					name={getEntryName(entry)}
					status={getEntryFileStatus(entry, group, entries.updatedAt)}
				/>
			)}
			header={
				<GroupHeader connectionId={connectionId} item={item} group={group} />
			}
			empty={{
				icon,
				title: t("library.noEntriesTitle"),
				message: t("library.noEntriesMessage"),
			}}
		/>
	);
}

/** A season with its episodes, or an album with its tracks. */
export function GroupPage({
	connection,
	itemId,
	groupId,
}: ConnectionProps & { itemId: string; groupId: string }) {
	const { t } = useTranslation();
	const detail = useResource(getLibraryItemResource(connection.id, itemId));
	const item = detail.data;
	const group = item?.groups.find(({ id }) => id === groupId);
	return (
		<Screen
			title={item?.title ?? connection.name}
			backdrop={
				<ArtworkBackdrop
					connectionId={connection.id}
					artwork={group?.cover ?? item?.poster}
				/>
			}
		>
			{item && group ? (
				<EntryList connectionId={connection.id} item={item} group={group} />
			) : (
				<ResourcePage state={detail} skeleton={<DetailHeaderSkeleton />}>
					{() => (
						<EmptyState icon={InfoIcon} title={t("errors.reasons.notFound")} />
					)}
				</ResourcePage>
			)}
		</Screen>
	);
}
