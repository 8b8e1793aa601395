import { VitalsStrip } from "../../components/ssh/vitals-strip";
import { useIsOffline } from "../../hooks/use-connections";
import { getSshVitalsResource } from "../../queries/ssh/resources";
import { useResource } from "../../queries/use-resource";

export function LiveVitals({ connectionId }: { connectionId: string }) {
	const isOffline = useIsOffline(connectionId);
	const { data, error } = useResource({
		...getSshVitalsResource(connectionId),
		refresh: "live",
	});
	return (
		<VitalsStrip history={data} isStale={isOffline || error !== undefined} />
	);
}
