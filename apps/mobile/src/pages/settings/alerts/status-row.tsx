import type { Connection } from "@palmrack/models";
import { getAlertEventsAtom, getSubscriptionAtom } from "@palmrack/state";
import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { Row } from "../../../components/row";
import { ServiceGlyph } from "../../../components/services/service-glyph";
import type { ConnectionProps } from "../../../components/services/service-tab";
import { Text } from "../../../primitives/text";
import {
	isPermissionDeniedAtom,
	subscriptionProblemsAtom,
} from "../../../runtime/alerts/status";
import { isSyncingAlertsAtom } from "../../../runtime/alerts/sync-queue";

const stateTones = {
	off: "secondary",
	syncing: "secondary",
	active: "success",
	inactive: "warning",
	needsWebhookUrl: "warning",
} as const;

function useAlertState({
	id,
	primaryUrl,
}: Connection): keyof typeof stateTones {
	const events = useAtomValue(getAlertEventsAtom(id));
	const subscription = useAtomValue(getSubscriptionAtom(id));
	const problem = useAtomValue(subscriptionProblemsAtom)[id];
	const isSyncing = useAtomValue(isSyncingAlertsAtom);
	const isPermissionDenied = useAtomValue(isPermissionDeniedAtom);
	if (events.length === 0) {
		return "off";
	}
	if (isSyncing) {
		return "syncing";
	}
	if (problem || isPermissionDenied) {
		return "inactive";
	}
	return subscription?.configuredServerUrl === primaryUrl
		? "active"
		: "needsWebhookUrl";
}

export function StatusRow({
	connection,
	onPress,
}: ConnectionProps & { onPress?(): void }) {
	const { t } = useTranslation();
	const state = useAlertState(connection);
	return (
		<Row
			title={connection.name}
			leading={<ServiceGlyph kind={connection.kind} />}
			hasChevron={onPress !== undefined}
			onPress={onPress}
		>
			<Text tone={stateTones[state]}>{t(`alerts.states.${state}`)}</Text>
		</Row>
	);
}
