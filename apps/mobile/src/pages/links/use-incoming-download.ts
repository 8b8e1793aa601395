import type { DownloadSource } from "@palmrack/api";
import {
	type DownloadProtocol,
	detectFileProtocol,
	ensureFileExtension,
	isMagnetLink,
} from "@palmrack/models";
import { useMutation } from "@tanstack/react-query";
import { useEffect } from "react";
import { readDownloadFile } from "../../actions/downloads/pick-file";
import type { AppDependencies } from "../../dependencies";
import { useDependencies } from "../../runtime/runtime-context";

export interface IncomingDownload {
	source: DownloadSource;
	protocol: DownloadProtocol;
	name?: string;
}

/** Returns undefined for a file that is neither a torrent nor an NZB. */
async function readIncomingDownload(
	dependencies: AppDependencies,
	uri: string,
): Promise<IncomingDownload | undefined> {
	if (isMagnetLink(uri)) {
		const name =
			new URLSearchParams(uri.slice(uri.indexOf("?"))).get("dn") ?? undefined;
		return { source: { type: "link", url: uri }, protocol: "torrent", name };
	}
	const file = await readDownloadFile(dependencies.openIncomingFile(uri));
	const protocol = detectFileProtocol(file.bytes);
	if (!protocol) {
		return undefined;
	}
	const name = ensureFileExtension(file.name, protocol);
	return { source: { type: "file", file: { ...file, name } }, protocol, name };
}

/** A mutation rather than a query, because reading releases the file and so cannot be repeated. */
export function useIncomingDownload(uri: string) {
	const dependencies = useDependencies();
	const { mutate, data, error, isSuccess } = useMutation({
		mutationFn: (sourceUri: string) =>
			readIncomingDownload(dependencies, sourceUri),
		gcTime: 0,
	});
	useEffect(() => mutate(uri), [mutate, uri]);
	return { download: data, error, isSettled: isSuccess || error !== null };
}
