import type { DownloadItem } from "@palmrack/models";
import {
	formatDuration,
	formatSpeed,
	joinFacts,
	splitReleaseName,
} from "@palmrack/utils";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import {
	useOpenDownloadAction,
	useToggleDownloadAction,
} from "../../actions/downloads/item-actions";
import { useSheet } from "../../hooks/use-sheet";
import { describeProgress, downloadStateTones } from "../../labels/downloads";
import { Icon } from "../../primitives/icon";
import { Pressable } from "../../primitives/pressable";
import { ProgressRing } from "../../primitives/progress-ring";
import { HStack, VStack } from "../../primitives/stack";
import { layout, spacing } from "../../theme/tokens";
import { DragHandle } from "../reorder-list";
import { Row } from "../row";
import { DownloadCaption } from "./download-caption";
import { DownloadMenu, type DownloadProps } from "./download-menu";

function ItemCaption({ item, tags }: { item: DownloadItem; tags?: string }) {
	const { t } = useTranslation();
	const { state, downloadBytesPerSecond, etaSeconds, ratio } = item;
	// While data arrives, the speed says more than the state's name.
	const status =
		state === "downloading" && downloadBytesPerSecond
			? formatSpeed(downloadBytesPerSecond)
			: t(`downloads.states.${state}`);
	const facts = joinFacts(
		describeProgress(item),
		etaSeconds && formatDuration(etaSeconds),
		item.progress === 1 &&
			ratio !== undefined &&
			t("downloads.ratioValue", { ratio: ratio.toFixed(2) }),
	);
	return (
		<DownloadCaption
			tags={tags}
			status={status}
			tone={downloadStateTones[state]}
			facts={facts}
			errorMessage={state === "failed" ? item.errorMessage : undefined}
		/>
	);
}

interface DownloadRowProps extends DownloadProps {
	/** Only inside a `ReorderableList`. */
	hasDragHandle?: boolean;
	/** Replaces the release name. `leading` moves the pause button to the trailing edge. */
	heading?: { title: string; tags: string; leading: ReactNode };
}

/** Memoized, so a poll renders only the rows whose `item` it replaced. */
export const DownloadRow = memo(function DownloadRow({
	connection,
	item,
	hasDragHandle,
	heading,
}: DownloadRowProps) {
	const { t } = useTranslation();
	const { openSheet } = useSheet();
	const toggleAction = useToggleDownloadAction(connection.id, item);
	const openAction = useOpenDownloadAction(connection.id, item.id);
	const { title, tags } = heading ?? splitReleaseName(item.title);
	const toggleButton = (
		<Pressable
			aria-label={t("downloads.actionFor", {
				action: toggleAction.label,
				title,
			})}
			disabled={toggleAction.isDisabled}
			onPress={toggleAction.run}
			style={heading && { marginLeft: spacing(0.5) }}
		>
			<ProgressRing
				progress={item.progress}
				size={layout.touchTarget}
				tone={downloadStateTones[item.state]}
			>
				<Icon glyph={toggleAction.icon} size={16} isBold />
			</ProgressRing>
		</Pressable>
	);
	return (
		<HStack gap={1.5}>
			{!heading && toggleButton}
			<VStack isFlexible>
				<Row
					title={title}
					leading={heading?.leading}
					trailing={
						hasDragHandle ? (
							<DragHandle title={title} isDisabled={toggleAction.isDisabled} />
						) : (
							heading && toggleButton
						)
					}
					onPress={openAction.run}
					onOpenMenu={() =>
						openSheet(<DownloadMenu connection={connection} item={item} />)
					}
				>
					<ItemCaption item={item} tags={tags} />
				</Row>
			</VStack>
		</HStack>
	);
});
