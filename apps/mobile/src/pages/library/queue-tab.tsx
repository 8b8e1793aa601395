import { isQueueItemStuck, type LibraryQueueItem } from "@palmrack/models";
import { formatBytes, formatCount } from "@palmrack/utils";
import { partition, sumBy } from "es-toolkit";
import { useTranslation } from "react-i18next";
import { useOpenAddMediaAction } from "../../actions/library/navigation";
import { FigureRow } from "../../components/facts";
import { LibraryQueueRow } from "../../components/library/queue-row";
import { ResourceList } from "../../components/resource/resource-list";
import type { ConnectionProps } from "../../components/services/service-tab";
import { useMediaTraits } from "../../hooks/use-media-traits";
import { CountBadge } from "../../primitives/badge";
import { Card } from "../../primitives/card";
import { QueueIcon } from "../../primitives/icons";
import { getLibraryQueueResource } from "../../queries/library/activity";
import { useResource } from "../../queries/use-resource";

export function QueueBadge({ connection }: ConnectionProps) {
	const queue = useResource({
		...getLibraryQueueResource(connection.id),
		refresh: "slow",
	});
	return <CountBadge count={queue.data?.items.length} />;
}

function QueueSummary({ items }: { items: LibraryQueueItem[] }) {
	const { t } = useTranslation();
	const stuckCount = items.filter(isQueueItemStuck).length;
	const remainingBytes = sumBy(
		items,
		({ sizeBytes, progress }) => (sizeBytes ?? 0) * (1 - progress),
	);
	return (
		<Card>
			<FigureRow
				figures={[
					{
						label: t("library.queue.inQueue"),
						value: formatCount(items.length),
					},
					{
						label: t("library.queue.remaining"),
						value: formatBytes(remainingBytes),
					},
					{
						label: t("library.queue.stuck"),
						value: formatCount(stuckCount),
						tone: stuckCount > 0 ? "warning" : "text",
					},
				]}
			/>
		</Card>
	);
}

export function QueueTab({ connection }: ConnectionProps) {
	const { t } = useTranslation();
	const queue = useResource(getLibraryQueueResource(connection.id));
	const { shape } = useMediaTraits(connection.id);
	const addAction = useOpenAddMediaAction(connection.id);
	const [stuckItems, otherItems] = partition(
		queue.data?.items ?? [],
		isQueueItemStuck,
	);
	const items = [...stuckItems, ...otherItems];
	return (
		<ResourceList
			state={queue}
			items={items}
			shape={shape}
			renderItem={(item) => (
				<LibraryQueueRow connectionId={connection.id} item={item} />
			)}
			header={items.length > 0 && <QueueSummary items={items} />}
			empty={{
				icon: QueueIcon,
				title: t("library.queue.emptyTitle"),
				message: t("library.queue.emptyMessage"),
				action: addAction,
			}}
		/>
	);
}
