import { useMediaTraits } from "../../hooks/use-media-traits";
import { Artwork, type ArtworkProps } from "../artwork";
import { ROW_ARTWORK_WIDTH } from "../row";

/** An `Artwork` with the shape and placeholder of the connection's media type. */
export function LibraryArtwork(props: ArtworkProps) {
	const { shape, icon } = useMediaTraits(props.connectionId);
	return <Artwork shape={shape} placeholderIcon={icon} {...props} />;
}

export function LibraryRowArtwork(props: ArtworkProps) {
	return <LibraryArtwork width={ROW_ARTWORK_WIDTH} {...props} />;
}
