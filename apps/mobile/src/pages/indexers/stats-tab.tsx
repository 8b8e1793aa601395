import { useState } from "react";
import { useTranslation } from "react-i18next";
import { SegmentedControl } from "../../components/controls/segmented-control";
import { EmptyState } from "../../components/empty-state";
import { ListSkeleton } from "../../components/resource/list-skeleton";
import { ResourceNotice } from "../../components/resource/resource-notice";
import { ResourceView } from "../../components/resource/resource-view";
import { ScrollPage } from "../../components/screen/scroll-page";
import type { ConnectionProps } from "../../components/services/service-tab";
import { ChartIcon } from "../../primitives/icons";
import { getIndexerStatsResource } from "../../queries/indexers";
import { useResource } from "../../queries/use-resource";
import { StatsCharts } from "./stats-charts";

const PERIOD_DAY_COUNTS = [1, 7, 30, 90] as const;

export function StatsTab({ connection }: ConnectionProps) {
	const { t } = useTranslation();
	const [dayCount, setDayCount] = useState(7);
	const stats = useResource(getIndexerStatsResource(connection.id, dayCount));
	const periodOptions = PERIOD_DAY_COUNTS.map((value) => ({
		value,
		label: t(`indexers.periods.${value}`),
	}));
	return (
		<ScrollPage onRefresh={stats.refresh}>
			<ResourceNotice state={stats} />
			<SegmentedControl<number>
				options={periodOptions}
				value={dayCount}
				onChange={setDayCount}
			/>
			<ResourceView state={stats} skeleton={<ListSkeleton />}>
				{({ items }) =>
					items.length > 0 ? (
						<StatsCharts stats={items} />
					) : (
						<EmptyState
							icon={ChartIcon}
							title={t("indexers.noStatsTitle")}
							message={t("indexers.noStatsMessage")}
						/>
					)
				}
			</ResourceView>
		</ScrollPage>
	);
}
