import { Redirect } from "expo-router";
import { useAtomValue } from "jotai";
import { DiscoveryPage } from "../../../pages/connections/discovery-page";
import { discoveryAtom } from "../../../runtime/discovery";

export default function DiscoveryRoute() {
	const discovery = useAtomValue(discoveryAtom);
	return discovery ? (
		<DiscoveryPage {...discovery} />
	) : (
		<Redirect href="/connections" />
	);
}
