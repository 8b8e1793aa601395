import { hasErrorReason } from "@palmrack/api";
import type { NasVitals } from "@palmrack/models";
import { formatBytes, formatDuration, formatPercent } from "@palmrack/utils";
import { useTranslation } from "react-i18next";
import { LineChart } from "../../../components/charts/line-chart";
import { FigureRow } from "../../../components/facts";
import { ResourceView } from "../../../components/resource/resource-view";
import { Section } from "../../../components/section";
import { Card } from "../../../primitives/card";
import { Skeleton } from "../../../primitives/skeleton";
import {
	getNasVitalsResource,
	type NasVitalsHistory,
} from "../../../queries/nas";
import { useResource } from "../../../queries/use-resource";

/** Allows for one slow response between polls that are 2 s apart. */
const MAX_SAMPLE_GAP_MS = 6_000;
const CHART_HEIGHT = 112;
const CARD_HEIGHT = 246;

function getMemoryUsage({
	memoryUsedBytes,
	memoryTotalBytes,
}: NasVitals): number {
	return memoryUsedBytes / memoryTotalBytes;
}

function VitalsCard({ latest, samples }: NasVitalsHistory) {
	const { t } = useTranslation();
	const toPoints = (getValue: (sample: NasVitals) => number) =>
		samples.map((sample) => ({
			time: sample.sampledAt,
			value: getValue(sample),
		}));
	const formatSampleAge = (sampledAt: number) =>
		sampledAt === latest.sampledAt
			? t("nas.vitals.latest")
			: t("nas.vitals.earlier", {
					duration: formatDuration((latest.sampledAt - sampledAt) / 1000),
				});
	return (
		<Card>
			<FigureRow
				figures={[
					{ label: t("nas.vitals.cpu"), value: formatPercent(latest.cpuUsage) },
					{
						label: t("nas.vitals.memory"),
						value: formatPercent(getMemoryUsage(latest)),
					},
					{
						label: t("nas.vitals.memoryTotal", {
							size: formatBytes(latest.memoryTotalBytes),
						}),
						value: formatBytes(latest.memoryUsedBytes),
					},
				]}
			/>
			<LineChart
				label={t("nas.vitals.chart")}
				unit="fraction"
				height={CHART_HEIGHT}
				maxGapMs={MAX_SAMPLE_GAP_MS}
				formatTime={formatSampleAge}
				series={[
					{
						label: t("nas.vitals.cpu"),
						points: toPoints(({ cpuUsage }) => cpuUsage),
					},
					{ label: t("nas.vitals.memory"), points: toPoints(getMemoryUsage) },
				]}
			/>
		</Card>
	);
}

export function VitalsSection({ connectionId }: { connectionId: string }) {
	const { t } = useTranslation();
	const vitals = useResource({
		...getNasVitalsResource(connectionId),
		refresh: "live",
	});
	if (hasErrorReason(vitals.error, "unsupported")) {
		return null;
	}
	return (
		<Section title={t("nas.vitals.title")}>
			<ResourceView state={vitals} skeleton={<Skeleton height={CARD_HEIGHT} />}>
				{(history) => <VitalsCard {...history} />}
			</ResourceView>
		</Section>
	);
}
