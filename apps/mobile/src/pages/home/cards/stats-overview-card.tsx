import { formatCount } from "@palmrack/utils";
import { useTranslation } from "react-i18next";
import { Artwork } from "../../../components/artwork";
import { PlaysChart } from "../../../components/media/plays-chart";
import { Tile } from "../../../components/tile";
import { getPlaybackStatsResource } from "../../../queries/media";
import { useResource } from "../../../queries/use-resource";
import { CardFigure, type CardProps, CardResource } from "./card-parts";
import { PosterGrid } from "./poster-grid";

const DAY_COUNT = 7;

export function StatsOverviewCard({ connection, size }: CardProps) {
	const { t } = useTranslation();
	const state = useResource(getPlaybackStatsResource(connection.id, DAY_COUNT));
	return (
		<CardResource state={state}>
			{(stats) => (
				<>
					{size === "small" ? (
						<CardFigure
							value={formatCount(stats.playCount)}
							label={t("home.cards.statsOverview.plays", {
								count: stats.playCount,
							})}
						/>
					) : (
						<PlaysChart stats={stats} isCompact={size === "medium"} />
					)}
					{size === "large" && (
						<PosterGrid
							items={stats.topTitles}
							size="medium"
							renderTile={({ name, artwork, playCount }) => (
								<Tile
									artwork={
										<Artwork connectionId={connection.id} artwork={artwork} />
									}
									title={name}
									subtitle={t("media.stats.playCount", { count: playCount })}
								/>
							)}
						/>
					)}
				</>
			)}
		</CardResource>
	);
}
