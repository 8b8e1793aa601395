import type { MediaRequest } from "@palmrack/models";
import { AlbumIcon, MovieIcon, SeriesIcon } from "../../primitives/icons";
import { Artwork, type ArtworkProps } from "../artwork";

const PLACEHOLDER_ICONS = {
	movie: MovieIcon,
	series: SeriesIcon,
	album: AlbumIcon,
};

export function RequestArtwork({
	mediaType,
	...props
}: ArtworkProps & Pick<MediaRequest, "mediaType">) {
	return (
		<Artwork
			shape={mediaType === "album" ? "square" : "poster"}
			placeholderIcon={PLACEHOLDER_ICONS[mediaType]}
			{...props}
		/>
	);
}
