import { getAlertEventsAtom, getSubscriptionAtom } from "@palmrack/state";
import { useAtom, useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { useSendTestAlertAction } from "../../../actions/alerts";
import { useCopyAction } from "../../../actions/use-copy-action";
import { ActionButton } from "../../../components/action-button";
import { RowGroup, Section } from "../../../components/section";
import type { ConnectionProps } from "../../../components/services/service-tab";
import { Card } from "../../../primitives/card";
import { HStack, VStack } from "../../../primitives/stack";
import { Text } from "../../../primitives/text";
import { hasManualWebhook } from "../../../runtime/alerts/alert-events";
import { AlertsScreen } from "./alerts-screen";
import { EventSwitches } from "./event-switches";
import { DeviceNotices, SubscriptionNotice } from "./notices";
import { RelaySection } from "./relay-address";
import { StatusRow } from "./status-row";

const webhookSteps = ["open", "paste", "save"] as const;

function WebhookUrlSection({
	connection: { id, name, primaryUrl },
}: ConnectionProps) {
	const { t } = useTranslation();
	const [subscription, setSubscription] = useAtom(getSubscriptionAtom(id));
	const copyAction = useCopyAction(subscription?.webhook.url ?? "", {
		label: t("alerts.webhook.copy"),
	});
	if (!subscription) {
		return null;
	}
	const copyUrl = () => {
		copyAction.run();
		setSubscription({ ...subscription, configuredServerUrl: primaryUrl });
	};
	return (
		<Section
			title={t("alerts.webhook.title")}
			caption={t("alerts.webhook.caption", { name })}
		>
			<Card>
				<Text variant="monospace" tone="secondary">
					{subscription.webhook.url}
				</Text>
				<ActionButton action={copyAction} variant="primary" onPress={copyUrl} />
				{webhookSteps.map((step, index) => (
					<HStack key={step} align="flex-start" gap={1.5}>
						<Text variant="label" tone="accent" isNumeric>
							{index + 1}
						</Text>
						<VStack isFlexible>
							<Text>{t(`alerts.webhook.steps.${step}`, { name })}</Text>
						</VStack>
					</HStack>
				))}
			</Card>
		</Section>
	);
}

function TestAlertButton({ connection }: ConnectionProps) {
	const { t } = useTranslation();
	return (
		<VStack gap={1}>
			<ActionButton action={useSendTestAlertAction(connection.id)} />
			<Text variant="caption" tone="secondary" isCentered>
				{t("alerts.test.hint", { name: connection.name })}
			</Text>
		</VStack>
	);
}

export function ConnectionAlertsPage({ connection }: ConnectionProps) {
	const { t } = useTranslation();
	const hasEvents = useAtomValue(getAlertEventsAtom(connection.id)).length > 0;
	const WebhookControls = hasManualWebhook(connection)
		? WebhookUrlSection
		: TestAlertButton;
	return (
		<AlertsScreen title={t("alerts.title")}>
			<RowGroup>
				<StatusRow connection={connection} />
			</RowGroup>
			<SubscriptionNotice connection={connection} />
			{hasEvents && <DeviceNotices />}
			<EventSwitches connection={connection} />
			{hasEvents && <WebhookControls connection={connection} />}
			<RelaySection />
		</AlertsScreen>
	);
}
