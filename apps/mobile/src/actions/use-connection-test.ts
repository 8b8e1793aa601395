import { getHostUrl, type HostTestResult } from "@palmrack/api";
import type { AppStore, ConnectionDraft } from "@palmrack/state";
import { t } from "i18next";
import { useState } from "react";
import { useIsMounted } from "usehooks-ts";
import type {
	ConnectionInput,
	PresentedHostKey,
} from "../runtime/connection-lifecycle";
import { requestConfirmation } from "../runtime/overlays";
import { useRuntime } from "../runtime/runtime-context";
import { testConnection } from "../runtime/test-connection";

function findUnknownHostKey(
	draft: ConnectionDraft,
	results: HostTestResult[],
): PresentedHostKey | undefined {
	const result = results
		.filter((result) => !result.isOk)
		.find(({ failure }) => failure.reason === "hostKeyUnknown");
	return result?.failure.detail
		? {
				url: getHostUrl(draft, result.host),
				fingerprint: result.failure.detail,
			}
		: undefined;
}

async function confirmHostKey(
	store: AppStore,
	{ fingerprint }: PresentedHostKey,
): Promise<boolean> {
	const confirmation = {
		title: t("ssh.hostKey.unknownTitle"),
		message: t("ssh.hostKey.unknownMessage"),
		code: fingerprint,
		verb: t("ssh.hostKey.trust"),
	};
	return (await requestConfirmation(store, confirmation)) !== undefined;
}

/** The editor's Test. It asks about an unknown SSH host key, and holds an accepted one in memory. */
export function useConnectionTest() {
	const runtime = useRuntime();
	const isMounted = useIsMounted();
	const [acceptedHostKey, setAcceptedHostKey] = useState<PresentedHostKey>();
	const runTest = async (input: ConnectionInput): Promise<HostTestResult[]> => {
		const results = await testConnection(runtime, {
			...input,
			acceptedHostKey,
		});
		const hostKey = findUnknownHostKey(input.draft, results);
		const isAccepted =
			hostKey && isMounted() && (await confirmHostKey(runtime.store, hostKey));
		if (!isAccepted) {
			return results;
		}
		setAcceptedHostKey(hostKey);
		return testConnection(runtime, { ...input, acceptedHostKey: hostKey });
	};
	return { acceptedHostKey, runTest };
}
