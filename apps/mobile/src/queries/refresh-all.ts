import { enabledConnectionsAtom } from "@palmrack/state";
import type { AppRuntime } from "../runtime/app-runtime";
import { probeAllConnections } from "./connection-monitor";

/** A pull on a combined screen. It repeats no rejected login, which is retried from its own service. */
export async function refreshAllConnections(
	runtime: AppRuntime,
): Promise<void> {
	const refetches = runtime.store
		.get(enabledConnectionsAtom)
		.map(({ id }) =>
			runtime.queryClient.refetchQueries({ queryKey: [id], type: "active" }),
		);
	await Promise.all([probeAllConnections(runtime), ...refetches]);
}
