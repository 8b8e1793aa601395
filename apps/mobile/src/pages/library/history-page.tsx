import { useTranslation } from "react-i18next";
import { ResourceList } from "../../components/resource/resource-list";
import { Screen } from "../../components/screen/screen";
import type { ConnectionProps } from "../../components/services/service-tab";
import { useMediaTraits } from "../../hooks/use-media-traits";
import { HistoryIcon } from "../../primitives/icons";
import { getLibraryHistoryResource } from "../../queries/library/activity";
import { usePagedResource } from "../../queries/use-paged-resource";
import { HistoryRow } from "./history-row";

export function HistoryPage({
	connection,
	itemId,
}: ConnectionProps & { itemId?: string }) {
	const { t } = useTranslation();
	const history = usePagedResource(
		getLibraryHistoryResource(connection.id, itemId),
	);
	const { shape } = useMediaTraits(connection.id);
	return (
		<Screen title={t("library.history.title")} subtitle={connection.name}>
			<ResourceList
				state={history}
				items={history.data?.items}
				shape={shape}
				renderItem={(event) => (
					<HistoryRow connectionId={connection.id} event={event} />
				)}
				empty={{
					icon: HistoryIcon,
					title: t("library.history.emptyTitle"),
					message: t("library.history.emptyMessage"),
				}}
			/>
		</Screen>
	);
}
