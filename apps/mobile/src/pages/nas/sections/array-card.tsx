import {
	getUsageSeverity,
	type NasArray,
	type NasArrayState,
} from "@palmrack/models";
import {
	formatDecimalBytes,
	formatDuration,
	formatPercent,
	joinFacts,
} from "@palmrack/utils";
import { useTranslation } from "react-i18next";
import { Separator } from "../../../components/section";
import { StatusBadge } from "../../../primitives/badge";
import { Card } from "../../../primitives/card";
import { ProgressRing } from "../../../primitives/progress-ring";
import { HStack, VStack } from "../../../primitives/stack";
import { Text } from "../../../primitives/text";
import { getNasHostResource } from "../../../queries/nas";
import { useResource } from "../../../queries/use-resource";
import type { Tone } from "../../../theme/colors";

const RING_SIZE = 104;
const MAX_RING_FONT_SCALE = 1.2;

const STATE_TONES: Record<NasArrayState, Tone> = {
	started: "success",
	stopped: "warning",
	faulted: "error",
};

function UsageRing({ usage }: { usage: number }) {
	const { t } = useTranslation();
	return (
		<ProgressRing
			progress={usage}
			size={RING_SIZE}
			tone={getUsageSeverity(usage)}
		>
			<Text variant="screenTitle" maxFontSizeMultiplier={MAX_RING_FONT_SCALE}>
				{formatPercent(usage)}
			</Text>
			<Text
				variant="caption"
				tone="secondary"
				maxFontSizeMultiplier={MAX_RING_FONT_SCALE}
			>
				{t("nas.array.used")}
			</Text>
		</ProgressRing>
	);
}

function HostFacts({ connectionId }: { connectionId: string }) {
	const { t } = useTranslation();
	const { data: host, updatedAt } = useResource(
		getNasHostResource(connectionId),
	);
	if (!host) {
		return null;
	}
	const { hostname, version, bootedAt } = host;
	return (
		<>
			<Separator />
			<Text variant="caption" tone="secondary" isCentered>
				{joinFacts(
					hostname,
					version && t("nas.array.version", { version }),
					bootedAt &&
						t("nas.array.uptime", {
							duration: formatDuration((updatedAt - bootedAt) / 1000),
						}),
				)}
			</Text>
		</>
	);
}

export function ArrayCard({
	connectionId,
	array: { state, usedBytes, totalBytes },
}: {
	connectionId: string;
	array: NasArray;
}) {
	const { t } = useTranslation();
	// The capacity is 0 while the array is stopped, and on a server that has only pools.
	const hasCapacity = totalBytes > 0;
	return (
		<Card>
			<HStack gap={2}>
				{hasCapacity && <UsageRing usage={usedBytes / totalBytes} />}
				<VStack gap={0.5} align="flex-start" isFlexible>
					<StatusBadge
						label={t(`nas.array.states.${state}`)}
						tone={STATE_TONES[state]}
					/>
					{hasCapacity && (
						<>
							<Text variant="detailTitle">
								{t("nas.free", {
									size: formatDecimalBytes(totalBytes - usedBytes),
								})}
							</Text>
							<Text tone="secondary">
								{t("nas.usedOfTotal", {
									used: formatDecimalBytes(usedBytes),
									total: formatDecimalBytes(totalBytes),
								})}
							</Text>
						</>
					)}
					{state !== "started" && (
						<Text tone="secondary">{t("nas.array.startHint")}</Text>
					)}
				</VStack>
			</HStack>
			<HostFacts connectionId={connectionId} />
		</Card>
	);
}
