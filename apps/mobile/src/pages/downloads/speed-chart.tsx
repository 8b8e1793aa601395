import { formatDuration } from "@palmrack/utils";
import { useTranslation } from "react-i18next";
import { getTimeRange } from "../../chart-geometry/line";
import { LineChart } from "../../components/charts/line-chart";
import type { SpeedSample } from "../../queries/downloads";

const CHART_HEIGHT = 88;
const MIN_TIME_RANGE_MS = 10_000;
/** Connects the samples of a Home card, which polls every 30 s by default. */
const MAX_GAP_MS = 35_000;

export function SpeedChart({ samples }: { samples: SpeedSample[] }) {
	const { t } = useTranslation();
	const [firstTime, lastTime] = getTimeRange(
		samples.map((sample) => sample.sampledAt),
	);
	const hasUpload = samples[0]?.uploadBytesPerSecond !== undefined;
	const createSeries = (direction: "download" | "upload") => ({
		label: t(`downloads.${direction}`),
		points: samples.map((sample) => ({
			time: sample.sampledAt,
			value: sample[`${direction}BytesPerSecond`] ?? 0,
		})),
	});
	const formatAge = (time: number) =>
		time === lastTime
			? t("downloads.summary.now")
			: t("downloads.summary.timeAgo", {
					duration: formatDuration((lastTime - time) / 1000),
				});
	return (
		<LineChart
			label={t("downloads.summary.speedChart")}
			unit="bytesPerSecond"
			height={CHART_HEIGHT}
			series={
				hasUpload
					? [createSeries("download"), createSeries("upload")]
					: [createSeries("download")]
			}
			timeRange={[Math.min(firstTime, lastTime - MIN_TIME_RANGE_MS), lastTime]}
			maxGapMs={MAX_GAP_MS}
			formatTime={formatAge}
		/>
	);
}
