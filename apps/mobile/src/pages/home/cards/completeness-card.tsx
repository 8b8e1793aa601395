import {
	type CardSize,
	getLibraryCompleteness,
	type LibraryItem,
} from "@palmrack/models";
import { formatBytes, formatCount, formatPercent } from "@palmrack/utils";
import { sumBy } from "es-toolkit";
import { useTranslation } from "react-i18next";
import { FigureRow } from "../../../components/facts";
import { LibraryItemTile } from "../../../components/library/item-cells";
import { ProgressRing } from "../../../primitives/progress-ring";
import { HStack, VStack } from "../../../primitives/stack";
import { Text } from "../../../primitives/text";
import { getLibraryItemsResource } from "../../../queries/library/items";
import { useResource } from "../../../queries/use-resource";
import { type CardProps, CardResource } from "./card-parts";
import { PosterGrid } from "./poster-grid";

function CompletenessSummary({
	items,
	size,
}: {
	items: LibraryItem[];
	size: CardSize;
}) {
	const { t } = useTranslation();
	const { downloadedCount, monitoredCount, fraction } =
		getLibraryCompleteness(items);
	return (
		<HStack gap={2.5} justify="center">
			<ProgressRing progress={fraction ?? 0} size={92}>
				<Text variant="screenTitle" isNumeric maxFontSizeMultiplier={1.2}>
					{fraction === undefined ? "—" : formatPercent(fraction)}
				</Text>
			</ProgressRing>
			{size !== "small" && (
				<VStack isFlexible gap={1}>
					<FigureRow
						figures={[
							{
								label: t("home.cards.completeness.downloaded"),
								value: formatCount(downloadedCount),
							},
							{
								label: t("home.cards.completeness.missing"),
								value: formatCount(monitoredCount - downloadedCount),
							},
						]}
					/>
					<Text variant="caption" tone="secondary">
						{t("home.cards.completeness.size", {
							size: formatBytes(
								sumBy(items, ({ sizeBytes }) => sizeBytes ?? 0),
							),
						})}
					</Text>
				</VStack>
			)}
		</HStack>
	);
}

export function CompletenessCard({ connection, size }: CardProps) {
	const state = useResource(getLibraryItemsResource(connection.id));
	return (
		<CardResource state={state}>
			{({ items }) => (
				<>
					<CompletenessSummary items={items} size={size} />
					{size === "large" && (
						<PosterGrid
							items={items.filter(
								(item) =>
									item.isMonitored && item.fileCount < item.expectedCount,
							)}
							size="medium"
							renderTile={(item) => (
								<LibraryItemTile connectionId={connection.id} item={item} />
							)}
						/>
					)}
				</>
			)}
		</CardResource>
	);
}
