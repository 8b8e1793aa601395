import type { Connection } from "@palmrack/models";
import { useQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import { useIsOffline } from "../../hooks/use-connections";
import { useRuntime } from "../../runtime/runtime-context";
import { toResourceState } from "../use-resource";

/** Loads the connection's terminal and opens its first shell. A shell that has ended reopens only on request. */
export function useTerminal({ id, secretRef }: Connection) {
	const runtime = useRuntime();
	const isOffline = useIsOffline(id);
	const query = useQuery({
		queryKey: ["terminal", id, secretRef],
		queryFn: () => runtime.clients.getSshClient(id).getTerminal(),
		meta: { connectionId: id },
		// The client owns the terminal, and may have been replaced since the last mount.
		gcTime: 0,
		structuralSharing: false,
	});
	const terminal = query.data;
	useEffect(() => {
		const state = terminal?.getStatus().state;
		if (state === "idle" || (state === "failed" && !isOffline)) {
			void terminal?.connect();
		}
	}, [terminal, isOffline]);
	return toResourceState(runtime, id, query, terminal);
}
