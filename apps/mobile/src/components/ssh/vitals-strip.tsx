import type { SshVitals } from "@palmrack/models";
import { formatPercent, formatSpeed } from "@palmrack/utils";
import { useTranslation } from "react-i18next";
import { HStack, VStack } from "../../primitives/stack";
import { Text } from "../../primitives/text";
import type { VitalsHistory } from "../../queries/vitals-history";
import { Sparkline } from "../charts/sparkline";

const SPARKLINE_HEIGHT = 22;
/** Longer than the default refresh interval, so the polls of a Home card also form a line. */
const MAX_SAMPLE_GAP_MS = 45_000;
/** Four figures share one line, and a terminal needs the room below them. */
const MAX_FONT_SCALE = 1.15;

interface Metric {
	name: "cpu" | "memory" | "received" | "sent";
	/** A fraction from 0 to 1, or else bytes per second. */
	isFraction: boolean;
	getValue(vitals: SshVitals): number;
}

const METRICS: Metric[] = [
	{ name: "cpu", isFraction: true, getValue: (vitals) => vitals.cpuUsage },
	{
		name: "memory",
		isFraction: true,
		getValue: (vitals) => vitals.memoryUsedBytes / vitals.memoryTotalBytes,
	},
	{
		name: "received",
		isFraction: false,
		getValue: (vitals) => vitals.receivedBytesPerSecond,
	},
	{
		name: "sent",
		isFraction: false,
		getValue: (vitals) => vitals.sentBytesPerSecond,
	},
];

interface VitalsStripProps {
	/** Undefined before the first sample. */
	history: VitalsHistory<SshVitals> | undefined;
	isStale: boolean;
}

function MetricColumn({
	metric,
	history,
	isStale,
}: VitalsStripProps & { metric: Metric }) {
	const { t } = useTranslation();
	const { name, isFraction, getValue } = metric;
	const formatValue = isFraction ? formatPercent : formatSpeed;
	// A single sample would draw a stray dot.
	const trendSamples =
		history && history.samples.length > 1 ? history.samples : [];
	return (
		<VStack accessible gap={0.25} style={{ flex: isFraction ? 2 : 3 }}>
			<Text
				variant="caption"
				tone="secondary"
				numberOfLines={1}
				maxFontSizeMultiplier={MAX_FONT_SCALE}
			>
				{t(`ssh.vitals.${name}`)}
			</Text>
			<Text
				variant="rowTitle"
				tone={isStale ? "secondary" : "text"}
				isNumeric
				numberOfLines={1}
				adjustsFontSizeToFit
				maxFontSizeMultiplier={MAX_FONT_SCALE}
			>
				{history ? formatValue(getValue(history.latest)) : "—"}
			</Text>
			<Sparkline
				points={trendSamples.map((sample) => ({
					time: sample.sampledAt,
					value: getValue(sample),
				}))}
				maxGapMs={MAX_SAMPLE_GAP_MS}
				maxValue={isFraction ? 1 : undefined}
				colorIndex={METRICS.indexOf(metric)}
				height={SPARKLINE_HEIGHT}
			/>
		</VStack>
	);
}

/** CPU, memory and network traffic side by side, each above its trend. */
export function VitalsStrip(props: VitalsStripProps) {
	return (
		<HStack gap={1.5}>
			{METRICS.map((metric) => (
				<MetricColumn key={metric.name} metric={metric} {...props} />
			))}
		</HStack>
	);
}
