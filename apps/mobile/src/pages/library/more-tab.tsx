import type { LibraryDisk } from "@palmrack/models";
import { formatBytes } from "@palmrack/utils";
import { useTranslation } from "react-i18next";
import { useOpenHistoryAction } from "../../actions/library/navigation";
import { HealthSection } from "../../components/health/health-section";
import {
	ResourcePage,
	ResourceView,
} from "../../components/resource/resource-view";
import { Row } from "../../components/row";
import { RowGroup, Section } from "../../components/section";
import type { ConnectionProps } from "../../components/services/service-tab";
import { Button } from "../../primitives/button";
import { ProgressBar } from "../../primitives/progress-bar";
import { Text } from "../../primitives/text";
import {
	getLibraryDisksResource,
	getLibraryHistoryResource,
	getMissingResource,
} from "../../queries/library/activity";
import { usePagedResource } from "../../queries/use-paged-resource";
import { useResource } from "../../queries/use-resource";
import { HistoryRow } from "./history-row";
import { MissingSummary } from "./missing-summary";

const RECENT_EVENT_COUNT = 5;
const NEARLY_FULL_FRACTION = 0.9;

function DiskRow({ disk }: { disk: LibraryDisk }) {
	const { t } = useTranslation();
	const usedFraction = 1 - disk.freeBytes / disk.totalBytes;
	return (
		<Row
			title={disk.path}
			subtitle={t("library.diskUsage", {
				free: formatBytes(disk.freeBytes),
				total: formatBytes(disk.totalBytes),
			})}
		>
			<ProgressBar
				progress={usedFraction}
				tone={usedFraction >= NEARLY_FULL_FRACTION ? "warning" : "accent"}
				height={6}
			/>
		</Row>
	);
}

function HistorySection({ connection }: ConnectionProps) {
	const { t } = useTranslation();
	const history = usePagedResource(getLibraryHistoryResource(connection.id));
	const openAction = useOpenHistoryAction(connection.id);
	return (
		<Section
			title={t("library.history.title")}
			trailing={
				<Button
					label={t("common.seeAll")}
					variant="plain"
					onPress={openAction.run}
				/>
			}
		>
			<ResourceView state={history}>
				{({ items }) =>
					items.length === 0 ? (
						<Text tone="secondary">{t("library.history.emptyMessage")}</Text>
					) : (
						<RowGroup>
							{items.slice(0, RECENT_EVENT_COUNT).map((event) => (
								<HistoryRow
									key={event.id}
									connectionId={connection.id}
									event={event}
								/>
							))}
						</RowGroup>
					)
				}
			</ResourceView>
		</Section>
	);
}

export function MoreTab({ connection }: ConnectionProps) {
	const { t } = useTranslation();
	const disks = useResource(getLibraryDisksResource(connection.id));
	const missing = usePagedResource(getMissingResource(connection.id));
	return (
		<ResourcePage state={disks}>
			{({ items }) => (
				<>
					<HealthSection connectionId={connection.id} />
					<ResourceView state={missing}>
						{({ totalCount = 0 }) => (
							<MissingSummary
								connectionId={connection.id}
								missingCount={totalCount}
							/>
						)}
					</ResourceView>
					<Section title={t("library.diskSpace")}>
						<RowGroup>
							{items.map((disk) => (
								<DiskRow key={disk.path} disk={disk} />
							))}
						</RowGroup>
					</Section>
					<HistorySection connection={connection} />
				</>
			)}
		</ResourcePage>
	);
}
