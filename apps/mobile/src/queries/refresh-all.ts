import { enabledConnectionsAtom } from "@palmrack/state";
import { delay } from "es-toolkit";
import type { AppRuntime } from "../runtime/app-runtime";
import { probeAllConnections } from "./connection-monitor";

/** A large library keeps loading after the spinner has stopped. */
const MAX_SPINNER_MS = 5_000;

/** A pull on a combined screen. It repeats no rejected login, which is retried from its own service. */
export async function refreshAllConnections(
	runtime: AppRuntime,
): Promise<void> {
	const refetches = runtime.store
		.get(enabledConnectionsAtom)
		.map(({ id }) =>
			runtime.queryClient.refetchQueries({ queryKey: [id], type: "active" }),
		);
	await Promise.race([
		Promise.all([probeAllConnections(runtime), ...refetches]),
		delay(MAX_SPINNER_MS),
	]);
}
