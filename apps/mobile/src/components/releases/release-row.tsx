import type { Release } from "@palmrack/models";
import { formatBytes, formatRelativeTime, joinFacts } from "@palmrack/utils";
import { useTranslation } from "react-i18next";
import { type GrabOptions, useGrabReleaseAction } from "../../actions/releases";
import { useSheet } from "../../hooks/use-sheet";
import { StatusBadge } from "../../primitives/badge";
import {
	SuccessIcon,
	TorrentIcon,
	UsenetIcon,
	WarningIcon,
} from "../../primitives/icons";
import { HStack } from "../../primitives/stack";
import { Text } from "../../primitives/text";
import { ActionIconButton } from "../action-button";
import { Row } from "../row";
import { ReleaseSheet } from "./release-sheet";

function AvailabilityBadge({
	release: { protocol, seeders },
}: {
	release: Release;
}) {
	const { t } = useTranslation();
	return (
		<StatusBadge
			icon={protocol === "usenet" ? UsenetIcon : TorrentIcon}
			label={
				seeders === undefined
					? t(`releases.protocols.${protocol}`)
					: t("releases.seederCount", { count: seeders })
			}
			tone={seeders === 0 ? "error" : "secondary"}
		/>
	);
}

export function ReleaseRow({
	isGrabbed,
	...grabOptions
}: GrabOptions & { isGrabbed: boolean }) {
	const { t } = useTranslation();
	const { openSheet } = useSheet();
	const { release } = grabOptions;
	const grabAction = useGrabReleaseAction(grabOptions);
	return (
		<Row
			title={release.title}
			titleLineCount={3}
			subtitle={joinFacts(
				release.sizeBytes && formatBytes(release.sizeBytes),
				release.indexer,
				release.publishedAt && formatRelativeTime(release.publishedAt),
			)}
			trailing={
				<ActionIconButton
					action={grabAction}
					label={t("releases.grabRelease", { title: release.title })}
					tone={release.isRejected || isGrabbed ? "secondary" : "accent"}
					isFilled
				/>
			}
			onPress={() => openSheet(<ReleaseSheet {...grabOptions} />)}
		>
			<HStack gap={0.5} isWrapping>
				{release.quality ? (
					<StatusBadge label={release.quality} tone="accent" />
				) : null}
				<AvailabilityBadge release={release} />
				{release.isRejected && (
					<StatusBadge
						label={t("releases.rejected")}
						tone="warning"
						icon={WarningIcon}
					/>
				)}
				{isGrabbed && (
					<StatusBadge
						label={t("releases.grabbed")}
						tone="success"
						icon={SuccessIcon}
					/>
				)}
			</HStack>
			{release.rejections.length > 0 && (
				<Text variant="caption" tone="warning" numberOfLines={2}>
					{joinFacts(...release.rejections)}
				</Text>
			)}
		</Row>
	);
}
