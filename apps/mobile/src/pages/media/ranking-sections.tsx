import type { PlayRanking } from "@palmrack/models";
import { useTranslation } from "react-i18next";
import { Artwork } from "../../components/artwork";
import { Section } from "../../components/section";
import { Tile } from "../../components/tile";
import { TileStrip } from "../../components/tile-strip";
import { Card } from "../../primitives/card";
import { ProgressBar } from "../../primitives/progress-bar";
import { HStack, VStack } from "../../primitives/stack";
import { Text } from "../../primitives/text";

export function TopTitlesSection({
	connectionId,
	titles,
}: {
	connectionId: string;
	titles: PlayRanking[];
}) {
	const { t } = useTranslation();
	return (
		<Section title={t("media.stats.topTitles")}>
			<TileStrip
				items={titles}
				renderTile={({ name, playCount, artwork }) => (
					<Tile
						artwork={<Artwork connectionId={connectionId} artwork={artwork} />}
						title={name}
						subtitle={t("media.stats.playCount", { count: playCount })}
					/>
				)}
			/>
		</Section>
	);
}

export function TopUsersSection({ users }: { users: PlayRanking[] }) {
	const { t } = useTranslation();
	const maxPlayCount = Math.max(...users.map(({ playCount }) => playCount));
	return (
		<Section title={t("media.stats.topUsers")}>
			<Card>
				{users.map(({ id, name, playCount }) => (
					<VStack key={id} accessible gap={1}>
						<HStack justify="space-between" isWrapping>
							<Text variant="label">{name}</Text>
							<Text tone="secondary" isNumeric>
								{t("media.stats.playCount", { count: playCount })}
							</Text>
						</HStack>
						<ProgressBar progress={playCount / maxPlayCount} height={6} />
					</VStack>
				))}
			</Card>
		</Section>
	);
}
