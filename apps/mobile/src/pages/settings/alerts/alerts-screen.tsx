import { relayUrlAtom } from "@palmrack/state";
import { useAtomValue } from "jotai";
import type { PropsWithChildren } from "react";

import { Screen } from "../../../components/screen/screen";
import { ScrollPage } from "../../../components/screen/scroll-page";
import { syncAlerts } from "../../../runtime/alerts/sync-alerts";
import { useRuntime } from "../../../runtime/runtime-context";
import { RelaySetup } from "./relay-address";

/** The frame of every alerts page. It asks for the relay address before it shows `children`. */
export function AlertsScreen({
	title,
	children,
}: PropsWithChildren<{ title: string }>) {
	const runtime = useRuntime();
	const relayUrl = useAtomValue(relayUrlAtom);
	return (
		<Screen title={title} hasServicesButton={false}>
			<ScrollPage onRefresh={() => syncAlerts(runtime)}>
				{relayUrl ? children : <RelaySetup />}
			</ScrollPage>
		</Screen>
	);
}
