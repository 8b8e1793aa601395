import { useState } from "react";
import { useTranslation } from "react-i18next";
import { SegmentedControl } from "../../components/controls/segmented-control";
import { EmptyState } from "../../components/empty-state";
import { PlaysChart } from "../../components/media/plays-chart";
import { ResourceNotice } from "../../components/resource/resource-notice";
import { ResourceView } from "../../components/resource/resource-view";
import { ScrollPage } from "../../components/screen/scroll-page";
import type { ConnectionProps } from "../../components/services/service-tab";
import { Card } from "../../primitives/card";
import { ChartIcon } from "../../primitives/icons";
import { getPlaybackStatsResource } from "../../queries/media";
import { useResource } from "../../queries/use-resource";
import { ChartSkeleton } from "./chart-skeleton";
import { TopTitlesSection, TopUsersSection } from "./ranking-sections";

const DAY_COUNTS = [7, 30, 90];

export function StatsTab({ connection }: ConnectionProps) {
	const { t } = useTranslation();
	const [dayCount, setDayCount] = useState(30);
	const state = useResource(getPlaybackStatsResource(connection.id, dayCount));
	return (
		<ScrollPage onRefresh={state.refresh}>
			<ResourceNotice state={state} />
			<SegmentedControl
				options={DAY_COUNTS.map((count) => ({
					value: count,
					label: t("media.stats.period", { count }),
				}))}
				value={dayCount}
				onChange={setDayCount}
			/>
			<ResourceView state={state} skeleton={<ChartSkeleton />}>
				{(stats) =>
					stats.playCount === 0 ? (
						<EmptyState
							icon={ChartIcon}
							title={t("media.stats.emptyTitle", { count: dayCount })}
							message={t("media.stats.emptyMessage")}
						/>
					) : (
						<>
							<Card>
								<PlaysChart stats={stats} />
							</Card>
							{stats.topTitles.length > 0 && (
								<TopTitlesSection
									connectionId={connection.id}
									titles={stats.topTitles}
								/>
							)}
							{stats.topUsers.length > 0 && (
								<TopUsersSection users={stats.topUsers} />
							)}
						</>
					)
				}
			</ResourceView>
		</ScrollPage>
	);
}
