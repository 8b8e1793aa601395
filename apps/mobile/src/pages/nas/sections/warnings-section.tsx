import type { NasWarning } from "@palmrack/models";
import { formatRelativeTime, joinFacts } from "@palmrack/utils";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useDismissWarningAction } from "../../../actions/nas";
import { ActionIconButton } from "../../../components/action-button";
import { IconTile } from "../../../components/icon-tile";
import { Notice } from "../../../components/notice";
import { ResourceView } from "../../../components/resource/resource-view";
import { Row } from "../../../components/row";
import { RowGroup, Section } from "../../../components/section";
import { Button } from "../../../primitives/button";
import { ErrorIcon, InfoIcon, WarningIcon } from "../../../primitives/icons";
import { Text } from "../../../primitives/text";
import { getWarningsResource } from "../../../queries/nas";
import { useResource } from "../../../queries/use-resource";

const COLLAPSED_ROW_COUNT = 5;

const SEVERITY_GLYPHS = {
	error: { icon: ErrorIcon, tone: "error" },
	warning: { icon: WarningIcon, tone: "warning" },
	notice: { icon: InfoIcon, tone: "secondary" },
} as const;

function WarningRow({
	connectionId,
	warning,
}: {
	connectionId: string;
	warning: NasWarning;
}) {
	const { t } = useTranslation();
	const dismissAction = useDismissWarningAction(connectionId, warning);
	const { title, description, severity, createdAt } = warning;
	return (
		<Row
			title={title}
			titleLineCount={3}
			leading={<IconTile {...SEVERITY_GLYPHS[severity]} />}
			trailing={<ActionIconButton action={dismissAction} tone="secondary" />}
		>
			{description ? <Text tone="secondary">{description}</Text> : null}
			<Text variant="caption" tone="secondary">
				{joinFacts(
					t(`nas.warnings.severities.${severity}`),
					createdAt && formatRelativeTime(createdAt),
				)}
			</Text>
		</Row>
	);
}

function WarningList({
	connectionId,
	warnings,
}: {
	connectionId: string;
	warnings: NasWarning[];
}) {
	const { t } = useTranslation();
	const [isExpanded, setIsExpanded] = useState(false);
	if (warnings.length === 0) {
		return <Notice tone="success" message={t("nas.warnings.none")} />;
	}
	const visibleWarnings = isExpanded
		? warnings
		: warnings.slice(0, COLLAPSED_ROW_COUNT);
	return (
		<RowGroup>
			{visibleWarnings.map((warning) => (
				<WarningRow
					key={warning.id}
					connectionId={connectionId}
					warning={warning}
				/>
			))}
			{visibleWarnings.length < warnings.length && (
				<Button
					variant="plain"
					label={t("nas.warnings.showAll", { total: warnings.length })}
					onPress={() => setIsExpanded(true)}
				/>
			)}
		</RowGroup>
	);
}

export function WarningsSection({ connectionId }: { connectionId: string }) {
	const { t } = useTranslation();
	const warnings = useResource(getWarningsResource(connectionId));
	return (
		<Section title={t("nas.warnings.title")}>
			<ResourceView state={warnings}>
				{({ items }) => (
					<WarningList connectionId={connectionId} warnings={items} />
				)}
			</ResourceView>
		</Section>
	);
}
