import { getTemperatureSeverity, type NasDisk } from "@palmrack/models";
import { formatDecimalBytes, joinFacts } from "@palmrack/utils";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native-unistyles";
import { IconTile } from "../../components/icon-tile";
import { describeDiskFaults, formatSlotName } from "../../labels/nas";
import { StatusBadge } from "../../primitives/badge";
import { DiskIcon } from "../../primitives/icons";
import { HStack, VStack } from "../../primitives/stack";
import { Text } from "../../primitives/text";
import type { Tone } from "../../theme/colors";
import { UsageBar } from "./usage-bar";

function getDiskTone({ status, errorCount, isStandby }: NasDisk): Tone {
	if (status !== "healthy" || errorCount > 0) {
		return "error";
	}
	return isStandby ? "secondary" : "accent";
}

function TemperatureBadge({ disk }: { disk: NasDisk }) {
	const { t } = useTranslation();
	if (disk.isStandby) {
		return <StatusBadge label={t("nas.disks.standby")} />;
	}
	if (disk.temperatureCelsius === undefined) {
		return null;
	}
	const severity = getTemperatureSeverity(disk);
	return (
		<StatusBadge
			label={t(
				severity ? "nas.disks.hotTemperature" : "nas.disks.temperature",
				{ degrees: disk.temperatureCelsius },
			)}
			tone={severity ?? "success"}
		/>
	);
}

export function DiskRow({ disk }: { disk: NasDisk }) {
	const faults = describeDiskFaults(disk);
	return (
		<VStack accessible gap={1} style={styles.row}>
			<HStack gap={1.5}>
				<IconTile icon={DiskIcon} tone={getDiskTone(disk)} />
				<VStack isFlexible>
					<Text variant="rowTitle">{formatSlotName(disk.name)}</Text>
					<Text variant="caption" tone="secondary">
						{joinFacts(formatDecimalBytes(disk.sizeBytes), disk.device)}
					</Text>
					{faults ? (
						<Text variant="label" tone="error">
							{faults}
						</Text>
					) : null}
				</VStack>
				<TemperatureBadge disk={disk} />
			</HStack>
			<UsageBar storage={disk} />
		</VStack>
	);
}

const styles = StyleSheet.create((theme) => ({
	row: { paddingVertical: theme.spacing(1.5) },
}));
