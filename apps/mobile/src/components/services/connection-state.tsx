import type { Connection, ConnectionHealth } from "@palmrack/models";
import { getHealthAtom } from "@palmrack/state";
import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { StatusBadge } from "../../primitives/badge";
import { Text } from "../../primitives/text";
import { describeFailure } from "../../runtime/describe-error";
import type { Tone } from "../../theme/colors";

const stateTones = {
	checking: "secondary",
	primary: "success",
	fallback: "accent",
	offline: "warning",
	error: "error",
	disabled: "secondary",
} satisfies Record<string, Tone>;

function getConnectionState(
	{ enabled }: Connection,
	{ activeHost, lastError }: ConnectionHealth,
): keyof typeof stateTones {
	if (!enabled) {
		return "disabled";
	}
	if (activeHost !== "none") {
		return activeHost ?? "checking";
	}
	return lastError?.code === "unreachable" || lastError?.code === "timeout"
		? "offline"
		: "error";
}

/** Returns the connection's state or, while it is online, its active host. */
export function useConnectionState(connection: Connection): {
	label: string;
	tone: Tone;
} {
	const { t } = useTranslation();
	const state = getConnectionState(
		connection,
		useAtomValue(getHealthAtom(connection.id)),
	);
	const isOnlyHost = state === "primary" && !connection.fallbackUrl;
	return {
		label: t(`services.state.${isOnlyHost ? "online" : state}`),
		tone: stateTones[state],
	};
}

export function ConnectionStateBadge({
	connection,
}: {
	connection: Connection;
}) {
	return <StatusBadge {...useConnectionState(connection)} />;
}

/** Renders nothing unless the connection is enabled and its latest host selection failed. */
export function ConnectionFailureText({
	connection,
}: {
	connection: Connection;
}) {
	const { lastError } = useAtomValue(getHealthAtom(connection.id));
	return connection.enabled && lastError ? (
		<Text variant="caption" tone="secondary" numberOfLines={4}>
			{describeFailure(lastError, connection.authType)}
		</Text>
	) : null;
}
