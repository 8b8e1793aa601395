import type { AlertEvent } from "@palmrack/models";
import { getAlertEventsAtom } from "@palmrack/state";
import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useSetEventsAction } from "../../../actions/alerts";
import { SegmentedControl } from "../../../components/controls/segmented-control";
import { SwitchRow } from "../../../components/controls/switch-row";
import { RowGroup, Section } from "../../../components/section";
import type { ConnectionProps } from "../../../components/services/service-tab";
import {
	listSwitchEvents,
	type SwitchEvent,
} from "../../../runtime/alerts/alert-events";

function EventSwitch({
	connectionId,
	event,
}: {
	connectionId: string;
	event: SwitchEvent;
}) {
	const { t } = useTranslation();
	const enabledEvents = useAtomValue(getAlertEventsAtom(connectionId));
	const { run: setEvents } = useSetEventsAction(connectionId);
	const isOn = enabledEvents.includes(event);
	const isHealth = event === "healthError";
	const eventsToDisable: AlertEvent[] = isHealth
		? [event, "healthWarning"]
		: [event];
	return (
		<>
			<SwitchRow
				label={t(`alerts.events.${event}`)}
				description={t(`alerts.events.${event}Hint`)}
				value={isOn}
				onChange={(isEnabled) =>
					setEvents({
						events: isEnabled ? [event] : eventsToDisable,
						isEnabled,
					})
				}
			/>
			{isHealth && isOn && (
				<View style={styles.healthLevel}>
					<SegmentedControl
						options={[
							{ value: "critical", label: t("alerts.events.criticalOnly") },
							{ value: "all", label: t("common.all") },
						]}
						value={enabledEvents.includes("healthWarning") ? "all" : "critical"}
						onChange={(level) =>
							setEvents({
								events: ["healthWarning"],
								isEnabled: level === "all",
							})
						}
					/>
				</View>
			)}
		</>
	);
}

export function EventSwitches({ connection }: ConnectionProps) {
	const { t } = useTranslation();
	return (
		<Section title={t("alerts.events.title")}>
			<RowGroup>
				{listSwitchEvents(connection).map((event) => (
					<EventSwitch key={event} connectionId={connection.id} event={event} />
				))}
			</RowGroup>
		</Section>
	);
}

const styles = StyleSheet.create((theme) => ({
	healthLevel: { paddingBottom: theme.spacing(2) },
}));
