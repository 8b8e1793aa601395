import { useState } from "react";
import { useTranslation } from "react-i18next";
import { DownloadRow } from "../../components/downloads/download-row";
import { ResourceList } from "../../components/resource/resource-list";
import type { ConnectionProps } from "../../components/services/service-tab";
import { useServiceClient } from "../../hooks/use-connections";
import { DownloadIcon, SearchIcon } from "../../primitives/icons";
import { getLiveQueueResource } from "../../queries/downloads";
import { useResource } from "../../queries/use-resource";
import { useOpenAddSheetAction } from "./add-download-button";
import { QueueControls } from "./queue-controls";
import { emptyQueueFilter, filterQueueItems } from "./queue-filter";
import { QueueSummary } from "./queue-summary";
import { ReorderableQueue } from "./reorderable-queue";

export function QueueTab({ connection }: ConnectionProps) {
	const { t } = useTranslation();
	const state = useResource(getLiveQueueResource(connection.id));
	const canReorder =
		useServiceClient(connection)?.downloads?.moveItem !== undefined;
	const addAction = useOpenAddSheetAction(connection);
	const [filter, setFilter] = useState(emptyQueueFilter);

	const allItems = state.data?.items ?? [];
	const header = state.data && (
		<>
			<QueueSummary connectionId={connection.id} queue={state.data} />
			{allItems.length > 0 && (
				<QueueControls items={allItems} filter={filter} onChange={setFilter} />
			)}
		</>
	);
	const empty =
		allItems.length > 0
			? {
					icon: SearchIcon,
					title: t("common.noMatches"),
					message: t("common.noMatchesHint"),
				}
			: {
					icon: DownloadIcon,
					title: t("downloads.emptyTitle"),
					message: t("downloads.emptyMessage"),
					action: addAction,
				};
	const listProps = {
		state,
		header,
		empty,
		items: filterQueueItems(allItems, filter),
	};

	return canReorder ? (
		<ReorderableQueue {...listProps} connection={connection} />
	) : (
		<ResourceList
			{...listProps}
			renderItem={(item) => <DownloadRow connection={connection} item={item} />}
		/>
	);
}
