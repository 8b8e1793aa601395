import { hasCapability } from "@palmrack/api";
import type { CardSize, NasVitals } from "@palmrack/models";
import {
	formatDecimalBytes,
	formatPercent,
	formatSpeed,
} from "@palmrack/utils";
import { useTranslation } from "react-i18next";
import { FigureRow } from "../../../components/facts";
import { ProgressBar } from "../../../primitives/progress-bar";
import { ProgressRing } from "../../../primitives/progress-ring";
import { HStack, VStack } from "../../../primitives/stack";
import { Text } from "../../../primitives/text";
import { getArrayResource, getNasVitalsResource } from "../../../queries/nas";
import { getSshVitalsResource } from "../../../queries/ssh/resources";
import { useResource } from "../../../queries/use-resource";
import { type CardProps, CardResource } from "./card-parts";

const WARNING_FRACTION = 0.9;

interface GaugeProps {
	label: string;
	fraction: number;
	size: CardSize;
}

function Gauge({ label, fraction, size }: GaugeProps) {
	const tone = fraction >= WARNING_FRACTION ? "warning" : "accent";
	if (size === "small") {
		return (
			<VStack accessible gap={0.5}>
				<HStack justify="space-between" isWrapping>
					<Text variant="caption" tone="secondary">
						{label}
					</Text>
					<Text variant="label" isNumeric>
						{formatPercent(fraction)}
					</Text>
				</HStack>
				<ProgressBar progress={fraction} tone={tone} />
			</VStack>
		);
	}
	return (
		<VStack accessible gap={1} align="center">
			<ProgressRing progress={fraction} size={80} tone={tone}>
				<Text variant="sectionTitle" isNumeric maxFontSizeMultiplier={1.2}>
					{formatPercent(fraction)}
				</Text>
			</ProgressRing>
			<Text variant="caption" tone="secondary">
				{label}
			</Text>
		</VStack>
	);
}

function Gauges({
	vitals,
	storageFraction,
	size,
}: {
	vitals: NasVitals;
	storageFraction?: number;
	size: CardSize;
}) {
	const { t } = useTranslation();
	const Stack = size === "small" ? VStack : HStack;
	return (
		<Stack gap={1} justify="space-around">
			<Gauge
				label={t("ssh.vitals.cpu")}
				fraction={vitals.cpuUsage}
				size={size}
			/>
			<Gauge
				label={t("ssh.vitals.memory")}
				fraction={vitals.memoryUsedBytes / vitals.memoryTotalBytes}
				size={size}
			/>
			{storageFraction !== undefined && size !== "small" && (
				<Gauge
					label={t("home.cards.vitals.storage")}
					fraction={storageFraction}
					size={size}
				/>
			)}
		</Stack>
	);
}

function NasVitalsCard({ connection, size }: CardProps) {
	const { t } = useTranslation();
	const state = useResource(getNasVitalsResource(connection.id));
	const array = useResource(getArrayResource(connection.id), {
		isEnabled: size !== "small",
	}).data;
	return (
		<CardResource state={state}>
			{({ latest }) => (
				<>
					<Gauges
						vitals={latest}
						storageFraction={
							array?.totalBytes ? array.usedBytes / array.totalBytes : undefined
						}
						size={size}
					/>
					{size === "large" && array && (
						<FigureRow
							figures={[
								{
									label: t("home.cards.vitals.used"),
									value: formatDecimalBytes(array.usedBytes),
								},
								{
									label: t("home.cards.vitals.free"),
									value: formatDecimalBytes(array.totalBytes - array.usedBytes),
								},
							]}
						/>
					)}
				</>
			)}
		</CardResource>
	);
}

function SshVitalsCard({ connection, size }: CardProps) {
	const { t } = useTranslation();
	const state = useResource(getSshVitalsResource(connection.id));
	return (
		<CardResource state={state}>
			{({ latest }) => (
				<>
					<Gauges vitals={latest} size={size} />
					{size === "large" && (
						<FigureRow
							figures={[
								{
									label: t("ssh.vitals.received"),
									value: formatSpeed(latest.receivedBytesPerSecond),
								},
								{
									label: t("ssh.vitals.sent"),
									value: formatSpeed(latest.sentBytesPerSecond),
								},
							]}
						/>
					)}
				</>
			)}
		</CardResource>
	);
}

export function VitalsCard(props: CardProps) {
	return hasCapability(props.connection.kind, "nas") ? (
		<NasVitalsCard {...props} />
	) : (
		<SshVitalsCard {...props} />
	);
}
