import {
	getFailureRate,
	type IndexerStats,
	sumIndexerStats,
} from "@palmrack/models";
import { formatCount, formatPercent } from "@palmrack/utils";
import { sortBy } from "es-toolkit";
import { useTranslation } from "react-i18next";
import { DonutChart } from "../../components/charts/donut-chart";
import { FigureRow } from "../../components/facts";
import { Section } from "../../components/section";
import { Card } from "../../primitives/card";
import { ProgressBar } from "../../primitives/progress-bar";
import { HStack, VStack } from "../../primitives/stack";
import { Text } from "../../primitives/text";
import type { Tone } from "../../theme/colors";

interface RankingProps {
	title: string;
	stats: IndexerStats[];
	getValue(stats: IndexerStats): number;
	formatValue(value: number): string;
	tone?: Tone;
}

/** Horizontal bars, because indexer names are too long for the labels of an x axis. */
function Ranking({ title, stats, getValue, formatValue, tone }: RankingProps) {
	const maxValue = Math.max(...stats.map(getValue));
	return (
		<Section title={title}>
			<Card>
				{sortBy(stats, [(row) => -getValue(row)]).map((row) => (
					<VStack key={row.id} gap={0.5} accessible>
						<HStack>
							<VStack isFlexible>
								<Text numberOfLines={1}>{row.name}</Text>
							</VStack>
							<Text variant="label" isNumeric>
								{formatValue(getValue(row))}
							</Text>
						</HStack>
						<ProgressBar
							progress={getValue(row) / maxValue}
							tone={tone}
							height={8}
						/>
					</VStack>
				))}
			</Card>
		</Section>
	);
}

export function StatsCharts({ stats }: { stats: IndexerStats[] }) {
	const { t } = useTranslation();
	const totals = sumIndexerStats(stats);
	return (
		<>
			<Card>
				<FigureRow
					figures={[
						{
							label: t("indexers.queries"),
							value: formatCount(totals.queryCount),
						},
						{
							label: t("indexers.grabs"),
							value: formatCount(totals.grabCount),
						},
						{
							label: t("indexers.failureRate"),
							value: formatPercent(getFailureRate(totals)),
						},
					]}
				/>
			</Card>
			<Section title={t("indexers.grabs")}>
				<Card>
					<DonutChart
						label={t("indexers.grabs")}
						unit="count"
						totalLabel={t("indexers.grabsTotal")}
						slices={stats.map(({ name, grabCount }) => ({
							label: name,
							value: grabCount,
						}))}
					/>
				</Card>
			</Section>
			<Ranking
				title={t("indexers.queries")}
				stats={stats}
				getValue={(row) => row.queryCount}
				formatValue={formatCount}
			/>
			<Ranking
				title={t("indexers.responseTime")}
				stats={stats}
				getValue={(row) => row.averageResponseMs}
				formatValue={(value) =>
					t("indexers.milliseconds", { value: formatCount(value) })
				}
			/>
			<Ranking
				title={t("indexers.failureRate")}
				stats={stats}
				getValue={getFailureRate}
				formatValue={formatPercent}
				tone="error"
			/>
		</>
	);
}
