import { listNewestItems } from "@palmrack/models";
import { useTranslation } from "react-i18next";
import { LibraryItemTile } from "../../components/library/item-cells";
import { Section } from "../../components/section";
import { TileStrip } from "../../components/tile-strip";
import { type LibraryState, toSource } from "./use-search-results";

const TILE_COUNT = 10;

export function RecentlyAdded({ libraries }: { libraries: LibraryState[] }) {
	const { t } = useTranslation();
	const tiles = listNewestItems(libraries.map(toSource), TILE_COUNT).map(
		(match) => ({ ...match, id: `${match.connectionId}/${match.item.id}` }),
	);
	if (tiles.length === 0) {
		return null;
	}
	return (
		<Section title={t("search.recentlyAdded")}>
			<TileStrip
				items={tiles}
				renderTile={({ connectionId, item }) => (
					<LibraryItemTile connectionId={connectionId} item={item} />
				)}
			/>
		</Section>
	);
}
