import type { ArtworkRef } from "@palmrack/models";

/** The resized poster of a series or movie. A row's `images[].url` needs a web login, not the API key. */
export function getPosterPath(itemId: string): ArtworkRef {
	return `/api/v3/mediacover/${itemId}/poster-500.jpg`;
}
