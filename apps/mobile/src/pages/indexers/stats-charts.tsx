import {
	getFailureRate,
	type IndexerStats,
	sumIndexerStats,
} from "@palmrack/models";
import { formatCount, formatPercent } from "@palmrack/utils";
import { sortBy } from "es-toolkit";
import type { TFunction } from "i18next";
import { useTranslation } from "react-i18next";
import { DonutChart } from "../../components/charts/donut-chart";
import { FigureRow } from "../../components/facts";
import type { ListGroup } from "../../components/resource/grouped-list";
import { Section } from "../../components/section";
import { Card } from "../../primitives/card";
import { ProgressBar } from "../../primitives/progress-bar";
import { HStack, VStack } from "../../primitives/stack";
import { Text } from "../../primitives/text";
import type { Tone } from "../../theme/colors";

interface Ranking {
	title: string;
	getValue(stats: IndexerStats): number;
	formatValue(value: number): string;
	tone?: Tone;
}

interface RankingRowProps {
	name: string;
	valueText: string;
	progress: number;
	tone?: Tone;
}

/** A horizontal bar, because indexer names are too long for the labels of an x axis. */
function RankingRow({ name, valueText, progress, tone }: RankingRowProps) {
	return (
		<VStack gap={0.5} accessible>
			<HStack>
				<VStack isFlexible>
					<Text numberOfLines={1}>{name}</Text>
				</VStack>
				<Text variant="label" isNumeric>
					{valueText}
				</Text>
			</HStack>
			<ProgressBar progress={progress} tone={tone} height={8} />
		</VStack>
	);
}

function createRankingGroup(
	stats: IndexerStats[],
	{ title, getValue, formatValue, tone }: Ranking,
): ListGroup {
	const maxValue = Math.max(...stats.map(getValue));
	const rows = sortBy(stats, [(row) => -getValue(row)]).map((row) => (
		<RankingRow
			key={row.id}
			name={row.name}
			valueText={formatValue(getValue(row))}
			progress={getValue(row) / maxValue}
			tone={tone}
		/>
	));
	return { id: title, title, rows, isSpaced: true };
}

export function createRankingGroups(
	t: TFunction,
	stats: IndexerStats[],
): ListGroup[] {
	const rankings: Ranking[] = [
		{
			title: t("indexers.queries"),
			getValue: (row) => row.queryCount,
			formatValue: formatCount,
		},
		{
			title: t("indexers.responseTime"),
			getValue: (row) => row.averageResponseMs,
			formatValue: (value) =>
				t("indexers.milliseconds", { value: formatCount(value) }),
		},
		{
			title: t("indexers.failureRate"),
			getValue: getFailureRate,
			formatValue: formatPercent,
			tone: "error",
		},
	];
	return rankings.map((ranking) => createRankingGroup(stats, ranking));
}

export function StatsSummary({ stats }: { stats: IndexerStats[] }) {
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
		</>
	);
}
