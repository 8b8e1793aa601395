import type {
	TranscodeBreakdown,
	TranscodeCategory,
	TranscodeStatistics,
} from "@palmrack/models";
import { formatBytes, formatCount } from "@palmrack/utils";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native-unistyles";
import { DonutChart } from "../../components/charts/donut-chart";
import { FigureRow } from "../../components/facts";
import { IconTile } from "../../components/icon-tile";
import {
	ResourcePage,
	ResourceView,
} from "../../components/resource/resource-view";
import { Section, Separator } from "../../components/section";
import type { ConnectionProps } from "../../components/services/service-tab";
import { Card } from "../../primitives/card";
import { DiskIcon } from "../../primitives/icons";
import { HStack, VStack } from "../../primitives/stack";
import { Text } from "../../primitives/text";
import {
	getTranscodeBreakdownResource,
	getTranscodeStatisticsResource,
} from "../../queries/transcodes";
import { useResource } from "../../queries/use-resource";
import { formatMediaProperty } from "./format-media-property";

const DIMENSIONS: (keyof TranscodeBreakdown)[] = [
	"codecs",
	"resolutions",
	"containers",
];

function SavingsCard({ statistics }: { statistics: TranscodeStatistics }) {
	const { t } = useTranslation();
	const hasGrown = statistics.savedBytes < 0;
	return (
		<Card>
			<HStack gap={2}>
				<IconTile
					icon={DiskIcon}
					size={56}
					tone={hasGrown ? "warning" : "accent"}
				/>
				<VStack accessible isFlexible>
					<Text variant="detailTitle">
						{formatBytes(Math.abs(statistics.savedBytes))}
					</Text>
					<Text tone="secondary">
						{t(
							hasGrown
								? "transcodes.statistics.added"
								: "transcodes.statistics.saved",
						)}
					</Text>
				</VStack>
			</HStack>
			<Separator />
			<FigureRow
				figures={[
					{
						label: t("transcodes.statistics.files"),
						value: formatCount(statistics.fileCount),
					},
					{
						label: t("transcodes.statistics.transcodes"),
						value: formatCount(statistics.transcodeCount),
					},
					{
						label: t("transcodes.statistics.healthChecks"),
						value: formatCount(statistics.healthCheckCount),
					},
				]}
			/>
		</Card>
	);
}

function BreakdownSection({
	title,
	categories,
}: {
	title: string;
	categories: TranscodeCategory[];
}) {
	const { t } = useTranslation();
	const slices = categories.map(({ name, fileCount }) => ({
		label: formatMediaProperty(name),
		value: fileCount,
	}));
	return (
		<VStack style={styles.section}>
			<Section title={title}>
				<Card>
					<DonutChart
						label={title}
						unit="count"
						slices={slices}
						totalLabel={t("transcodes.statistics.total")}
					/>
				</Card>
			</Section>
		</VStack>
	);
}

export function StatisticsTab({ connection }: ConnectionProps) {
	const { t } = useTranslation();
	const statisticsState = useResource(
		getTranscodeStatisticsResource(connection.id),
	);
	const breakdownState = useResource(
		getTranscodeBreakdownResource(connection.id),
	);
	return (
		<ResourcePage state={statisticsState}>
			{(statistics) => (
				<>
					<SavingsCard statistics={statistics} />
					<ResourceView state={breakdownState}>
						{(breakdown) => (
							<HStack gap={3} align="flex-start" isWrapping>
								{DIMENSIONS.map((dimension) => (
									<BreakdownSection
										key={dimension}
										title={t(`transcodes.statistics.${dimension}`)}
										categories={breakdown[dimension]}
									/>
								))}
							</HStack>
						)}
					</ResourceView>
				</>
			)}
		</ResourcePage>
	);
}

const styles = StyleSheet.create((theme) => ({
	// One column on a phone, two on a tablet.
	section: { flexBasis: theme.spacing(40), flexGrow: 1, flexShrink: 1 },
}));
