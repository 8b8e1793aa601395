import type { RemoteTerminal } from "@palmrack/api";
import { useSyncExternalStore } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "../../../components/notice";
import type { ConnectionProps } from "../../../components/services/service-tab";
import { Button } from "../../../primitives/button";
import { describeError } from "../../../runtime/describe-error";
import { useRuntime } from "../../../runtime/runtime-context";

const STATE_TONES = {
	connecting: "secondary",
	exited: "secondary",
	disconnected: "warning",
	failed: "error",
} as const;

/** Says why there is no shell, and offers Reconnect. */
export function StatusNotice({
	connection,
	terminal,
}: ConnectionProps & { terminal: RemoteTerminal }) {
	const { t } = useTranslation();
	const { clients } = useRuntime();
	const status = useSyncExternalStore(terminal.subscribe, terminal.getStatus);
	if (status.state === "open" || status.state === "idle") {
		return null;
	}
	const reconnectTerminal = () => {
		clients.unblockLogins(connection.id);
		void terminal.connect();
	};
	return (
		<Notice
			tone={STATE_TONES[status.state]}
			title={t(`ssh.terminal.states.${status.state}`)}
			message={
				status.state === "failed"
					? describeError(status.error, connection.authType)
					: undefined
			}
			trailing={
				status.state !== "connecting" && (
					<Button
						label={t("ssh.terminal.reconnect")}
						variant="primary"
						onPress={reconnectTerminal}
					/>
				)
			}
		/>
	);
}
