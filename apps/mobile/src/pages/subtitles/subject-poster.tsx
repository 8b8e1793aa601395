import { findSubtitleLibrary, type SubtitleSubject } from "@palmrack/models";
import { connectionsAtom } from "@palmrack/state";
import { useAtomValue } from "jotai";
import { Artwork, ArtworkFrame } from "../../components/artwork";
import { ROW_ARTWORK_WIDTH } from "../../components/row";
import { Icon } from "../../primitives/icon";
import { MovieIcon, SeriesIcon } from "../../primitives/icons";

/** The poster from the library manager, or a placeholder when that connection is absent or ambiguous. */
export function SubjectPoster({
	connectionId,
	subject: { target, libraryPoster },
}: {
	connectionId: string;
	subject: SubtitleSubject;
}) {
	const library = findSubtitleLibrary(
		useAtomValue(connectionsAtom),
		connectionId,
		target.mediaType,
	);
	const icon = target.mediaType === "series" ? SeriesIcon : MovieIcon;
	return library ? (
		<Artwork
			connectionId={library.id}
			artwork={libraryPoster}
			placeholderIcon={icon}
			width={ROW_ARTWORK_WIDTH}
		/>
	) : (
		<ArtworkFrame width={ROW_ARTWORK_WIDTH}>
			<Icon glyph={icon} tone="secondary" />
		</ArtworkFrame>
	);
}
