import {
	isParityActive,
	type NasArray,
	type ParityState,
} from "@palmrack/models";
import {
	formatCount,
	formatDuration,
	formatPercent,
	formatRelativeTime,
	formatSpeed,
	formatTimestamp,
	joinFacts,
} from "@palmrack/utils";
import type { TFunction } from "i18next";
import { useTranslation } from "react-i18next";
import { FigureRow } from "../../../components/facts";
import { Notice } from "../../../components/notice";
import { Section } from "../../../components/section";
import { Card } from "../../../primitives/card";
import { ProgressBar } from "../../../primitives/progress-bar";
import { HStack, VStack } from "../../../primitives/stack";
import { Text } from "../../../primitives/text";
import { ActiveParityControls, IdleParityControls } from "./parity-controls";
import { ParityGlyph } from "./parity-glyph";

function describeParityRun(
	t: TFunction,
	parity: ParityState,
	startedAt: number,
): string {
	if (isParityActive(parity)) {
		return t("nas.parity.started", { time: formatTimestamp(startedAt) });
	}
	const { durationSeconds = 0, errorCount } = parity;
	return joinFacts(
		formatRelativeTime(startedAt + durationSeconds * 1000),
		t("nas.parity.duration", { duration: formatDuration(durationSeconds) }),
		t("nas.errorCount", { count: errorCount }),
	);
}

function ParityHeadline({ parity }: { parity: ParityState }) {
	const { t } = useTranslation();
	const operation = t(`nas.parity.operations.${parity.operation}`);
	return (
		<HStack gap={1.5}>
			<ParityGlyph check={parity} />
			<VStack isFlexible>
				<Text variant="rowTitle">
					{t(`nas.parity.statuses.${parity.status}`, { operation })}
				</Text>
				{parity.startedAt !== undefined && (
					<Text tone="secondary">
						{describeParityRun(t, parity, parity.startedAt)}
					</Text>
				)}
			</VStack>
		</HStack>
	);
}

function ParityProgress({
	parity: { status, progress, bytesPerSecond, errorCount },
}: {
	parity: ParityState;
}) {
	const { t } = useTranslation();
	return (
		<>
			<ProgressBar
				progress={progress}
				tone={status === "paused" ? "warning" : "accent"}
				height={6}
			/>
			<FigureRow
				figures={[
					{ label: t("nas.parity.done"), value: formatPercent(progress) },
					{
						label: t("nas.parity.speed"),
						value: bytesPerSecond !== undefined && formatSpeed(bytesPerSecond),
					},
					{
						label: t("nas.parity.errors"),
						value: formatCount(errorCount),
						tone: errorCount > 0 ? "error" : "text",
					},
				]}
			/>
		</>
	);
}

export function ParitySection({
	connectionId,
	array: { parity, state },
}: {
	connectionId: string;
	array: NasArray;
}) {
	const { t } = useTranslation();
	if (!parity) {
		return (
			<Notice
				tone="warning"
				title={t("nas.parity.unprotectedTitle")}
				message={t("nas.parity.unprotectedMessage")}
			/>
		);
	}
	return (
		<Section title={t("nas.parity.title")}>
			<Card>
				<ParityHeadline parity={parity} />
				{isParityActive(parity) ? (
					<>
						<ParityProgress parity={parity} />
						<ActiveParityControls connectionId={connectionId} parity={parity} />
					</>
				) : (
					<IdleParityControls
						connectionId={connectionId}
						canStart={state === "started"}
					/>
				)}
			</Card>
		</Section>
	);
}
