import { useState } from "react";
import { useTranslation } from "react-i18next";
import { SegmentedControl } from "../../components/controls/segmented-control";
import { GroupedList } from "../../components/resource/grouped-list";
import type { ConnectionProps } from "../../components/services/service-tab";
import { ChartIcon } from "../../primitives/icons";
import { getIndexerStatsResource } from "../../queries/indexers";
import { useResource } from "../../queries/use-resource";
import { createRankingGroups, StatsSummary } from "./stats-charts";

const PERIOD_DAY_COUNTS = [1, 7, 30, 90] as const;

export function StatsTab({ connection }: ConnectionProps) {
	const { t } = useTranslation();
	const [dayCount, setDayCount] = useState(7);
	const stats = useResource(getIndexerStatsResource(connection.id, dayCount));
	const periodOptions = PERIOD_DAY_COUNTS.map((value) => ({
		value,
		label: t(`indexers.periods.${value}`),
	}));
	const items = stats.data?.items ?? [];
	return (
		<GroupedList
			state={stats}
			groups={createRankingGroups(t, items)}
			header={
				<>
					<SegmentedControl<number>
						options={periodOptions}
						value={dayCount}
						onChange={setDayCount}
					/>
					{items.length > 0 && <StatsSummary stats={items} />}
				</>
			}
			empty={{
				icon: ChartIcon,
				title: t("indexers.noStatsTitle"),
				message: t("indexers.noStatsMessage"),
			}}
		/>
	);
}
