import type { CollectionLibrary } from "@palmrack/models";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Artwork } from "../../components/artwork";
import { SegmentedControl } from "../../components/controls/segmented-control";
import {
	CollectionBreakdown,
	type CollectionGrouping,
} from "../../components/media/collection-breakdown";
import { GrowthChart } from "../../components/media/growth-chart";
import { getMediaLabels } from "../../components/media/media-labels";
import { ListSkeleton } from "../../components/resource/list-skeleton";
import { ResourceView } from "../../components/resource/resource-view";
import { Section } from "../../components/section";
import { Tile } from "../../components/tile";
import { TileStrip } from "../../components/tile-strip";
import { usePosterColumnCount } from "../../hooks/use-layout";
import { Card } from "../../primitives/card";
import {
	getCollectionGrowthResource,
	getRecentlyAddedResource,
} from "../../queries/media";
import { useResource } from "../../queries/use-resource";
import { ChartSkeleton } from "./chart-skeleton";

const GROUPINGS: CollectionGrouping[] = ["library", "type"];
const GROWTH_RANGES = ["month", "year", "all"] as const;
type GrowthRange = (typeof GROWTH_RANGES)[number];
const DAY_COUNTS_BY_RANGE = { month: 30, year: 365, all: undefined };

export function RecentlyAddedSection({
	connectionId,
}: {
	connectionId: string;
}) {
	const { t } = useTranslation();
	const columnCount = usePosterColumnCount();
	const state = useResource(getRecentlyAddedResource(connectionId));
	if (state.data?.items.length === 0) {
		return null;
	}
	return (
		<Section title={t("media.collection.recentlyAdded")}>
			<ResourceView
				state={state}
				skeleton={<ListSkeleton rowCount={1} columnCount={columnCount} />}
			>
				{({ items }) => (
					<TileStrip
						items={items}
						renderTile={(item) => (
							<Tile
								{...getMediaLabels(item)}
								artwork={
									<Artwork connectionId={connectionId} artwork={item.artwork} />
								}
							/>
						)}
					/>
				)}
			</ResourceView>
		</Section>
	);
}

export function BreakdownSection({
	libraries,
}: {
	libraries: CollectionLibrary[];
}) {
	const { t } = useTranslation();
	const [grouping, setGrouping] = useState<CollectionGrouping>("library");
	return (
		<Section title={t("media.collection.breakdown")}>
			<SegmentedControl
				options={GROUPINGS.map((value) => ({
					value,
					label: t(`media.collection.groupings.${value}`),
				}))}
				value={grouping}
				onChange={setGrouping}
			/>
			<Card>
				<CollectionBreakdown libraries={libraries} grouping={grouping} />
			</Card>
		</Section>
	);
}

export function GrowthSection({ connectionId }: { connectionId: string }) {
	const { t } = useTranslation();
	const [range, setRange] = useState<GrowthRange>("year");
	const state = useResource(getCollectionGrowthResource(connectionId));
	return (
		<Section title={t("media.growth.title")}>
			<SegmentedControl
				options={GROWTH_RANGES.map((value) => ({
					value,
					label: t(`media.growth.ranges.${value}`),
				}))}
				value={range}
				onChange={setRange}
			/>
			<ResourceView state={state} skeleton={<ChartSkeleton />}>
				{(growth) => (
					<Card>
						<GrowthChart
							growth={growth}
							dayCount={DAY_COUNTS_BY_RANGE[range]}
						/>
					</Card>
				)}
			</ResourceView>
		</Section>
	);
}
