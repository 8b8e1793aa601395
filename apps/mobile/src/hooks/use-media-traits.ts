import { MovieIcon, MusicIcon, SeriesIcon } from "../primitives/icons";
import { useRuntime } from "../runtime/runtime-context";
import { useConnection } from "./use-connections";

const traitsByMediaType = {
	series: {
		mediaType: "series",
		icon: SeriesIcon,
		shape: "poster",
		hasGroups: true,
		hasItemReleaseSearch: false,
	},
	movie: {
		mediaType: "movie",
		icon: MovieIcon,
		shape: "poster",
		hasGroups: false,
		hasItemReleaseSearch: true,
	},
	artist: {
		mediaType: "artist",
		icon: MusicIcon,
		shape: "square",
		hasGroups: true,
		hasItemReleaseSearch: true,
	},
} as const;

/** Returns how the screens present the items of a library connection. */
export function useMediaTraits(connectionId: string) {
	const { clients } = useRuntime();
	const connection = useConnection(connectionId);
	const library = connection && clients.findClient(connection)?.library;
	return traitsByMediaType[library?.mediaType ?? "movie"];
}
