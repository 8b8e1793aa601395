import { getGrowthSince } from "@palmrack/models";
import { formatCount } from "@palmrack/utils";
import { subDays } from "date-fns/subDays";
import { sumBy } from "es-toolkit";
import { useTranslation } from "react-i18next";
import { Artwork } from "../../../components/artwork";
import { Sparkline } from "../../../components/charts/sparkline";
import { CollectionBreakdown } from "../../../components/media/collection-breakdown";
import { GrowthChart } from "../../../components/media/growth-chart";
import { getMediaLabels } from "../../../components/media/media-labels";
import { useToday } from "../../../hooks/use-today";
import { MovieIcon } from "../../../primitives/icons";
import {
	getCollectionGrowthResource,
	getCollectionLibrariesResource,
	getRecentlyAddedResource,
} from "../../../queries/media";
import { useResource } from "../../../queries/use-resource";
import {
	CardFigure,
	CardMessage,
	type CardProps,
	CardResource,
} from "./card-parts";
import { PosterGrid, PosterTile } from "./poster-grid";

const GROWTH_DAY_COUNT = 365;

export function CollectionCard({ connection, size }: CardProps) {
	const { t } = useTranslation();
	const state = useResource(getCollectionLibrariesResource(connection.id));
	return (
		<CardResource state={state}>
			{({ items: libraries }) =>
				size === "small" ? (
					<CardFigure
						value={formatCount(sumBy(libraries, ({ itemCount }) => itemCount))}
						label={t("home.cards.collection.items", {
							count: libraries.length,
						})}
					/>
				) : (
					<CollectionBreakdown
						libraries={libraries}
						grouping="library"
						isCompact={size === "medium"}
					/>
				)
			}
		</CardResource>
	);
}

export function GrowthCard({ connection, size }: CardProps) {
	const { t } = useTranslation();
	const state = useResource(getCollectionGrowthResource(connection.id));
	const startAt = subDays(useToday(), GROWTH_DAY_COUNT).getTime();
	return (
		<CardResource state={state}>
			{(growth) =>
				size === "small" ? (
					<>
						<CardFigure
							value={formatCount(growth.points.at(-1)?.itemCount ?? 0)}
							label={t(
								growth.source === "recorded"
									? "media.collection.items"
									: "home.cards.growth.derived",
							)}
						/>
						<Sparkline
							points={getGrowthSince(growth.points, startAt).map(
								({ dayStartAt, itemCount }) => ({
									time: dayStartAt,
									value: itemCount,
								}),
							)}
							maxGapMs={Infinity}
						/>
					</>
				) : (
					<GrowthChart
						growth={growth}
						dayCount={GROWTH_DAY_COUNT}
						isCompact={size === "medium"}
					/>
				)
			}
		</CardResource>
	);
}

export function RecentlyAddedCard({ connection, size }: CardProps) {
	const { t } = useTranslation();
	const state = useResource(getRecentlyAddedResource(connection.id));
	return (
		<CardResource state={state}>
			{({ items }) =>
				items.length === 0 ? (
					<CardMessage
						icon={MovieIcon}
						message={t("home.cards.recentlyAdded.empty")}
					/>
				) : (
					<PosterGrid
						items={items}
						size={size}
						renderTile={(item) => (
							<PosterTile
								{...getMediaLabels(item)}
								size={size}
								artwork={
									<Artwork
										connectionId={connection.id}
										artwork={item.artwork}
									/>
								}
							/>
						)}
					/>
				)
			}
		</CardResource>
	);
}
