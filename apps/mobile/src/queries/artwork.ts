import { ServiceError } from "@palmrack/api";
import type { ArtworkRef } from "@palmrack/models";
import { skipToken, useQuery } from "@tanstack/react-query";
import { memoize } from "es-toolkit";
import pLimit from "p-limit";
import { getIsOfflineAtom } from "../hooks/use-connections";
import type { AppRuntime } from "../runtime/app-runtime";
import { useRuntime } from "../runtime/runtime-context";

/** Leaves a server's other connections free for lists and commands. */
const MAX_CONCURRENT_DOWNLOADS = 4;

const getDownloadLimit = memoize((_connectionId: string) =>
	pLimit(MAX_CONCURRENT_DOWNLOADS),
);

async function loadArtworkUri(
	{ dependencies, clients, store }: AppRuntime,
	connectionId: string,
	path: string,
	signal: AbortSignal,
): Promise<string> {
	// The key has no host, so a host switch downloads nothing again.
	const cacheKey = `${connectionId}${path}`;
	const cachedUri = await dependencies.imageCache.getUri(cacheKey);
	if (cachedUri) {
		return cachedUri;
	}
	// Otherwise each poster that scrolls into view would probe the hosts. Recovery refetches it.
	if (store.get(getIsOfflineAtom(connectionId))) {
		throw new ServiceError("unreachable");
	}
	const image = await getDownloadLimit(connectionId)(() =>
		clients.getClient(connectionId).getImage(path, { signal }),
	);
	return dependencies.imageCache.storeImage(cacheKey, image);
}

/** Returns a URI that expo-image can display without any header. */
export function useArtworkUri(
	connectionId: string,
	artwork: ArtworkRef | undefined,
): string | undefined {
	const runtime = useRuntime();
	const { data: cachedUri } = useQuery({
		queryKey: [connectionId, "artwork", artwork],
		queryFn: artwork?.startsWith("/")
			? ({ signal }) => loadArtworkUri(runtime, connectionId, artwork, signal)
			: skipToken,
		meta: { connectionId },
		staleTime: Infinity,
	});
	return artwork && /^https?:/.test(artwork) ? artwork : cachedUri;
}
