import { refreshAllConnections } from "../../queries/refresh-all";
import { refreshVisibleResources } from "../../queries/resource";
import { useRuntime } from "../../runtime/runtime-context";

/** Returns a pull's handler: it refreshes the visible resources of `connectionId`, or with `hasOtherServices` of every connection. */
export function usePageRefresh(
	connectionId: string,
	{ hasOtherServices = false } = {},
) {
	const runtime = useRuntime();
	return () => {
		if (hasOtherServices) {
			// Not awaited, so another service that hangs does not hold the spinner.
			void refreshAllConnections(runtime);
		}
		return refreshVisibleResources(runtime, connectionId);
	};
}
