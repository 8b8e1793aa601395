import type { Alert } from "@palmrack/models";
import { recentAlertsAtom } from "@palmrack/state";
import { joinFacts } from "@palmrack/utils";
import { useRouter } from "expo-router";
import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { getAlertHref } from "../../../actions/alerts";
import { EmptyState } from "../../../components/empty-state";
import { IconTile } from "../../../components/icon-tile";
import { Row } from "../../../components/row";
import { RowGroup, Section } from "../../../components/section";
import { useConnection } from "../../../hooks/use-connections";
import { useRelativeTime } from "../../../hooks/use-relative-time";
import { Button } from "../../../primitives/button";
import {
	AlertIcon,
	DownloadIcon,
	ErrorIcon,
	RequestIcon,
	SuccessIcon,
	TestIcon,
	WarningIcon,
} from "../../../primitives/icons";
import { Text } from "../../../primitives/text";
import { getAlertKey } from "../../../runtime/alerts/fetch-missed-alerts";
import { AlertsScreen } from "./alerts-screen";

const PREVIEW_ALERT_COUNT = 3;

const eventAppearances = {
	grab: { icon: DownloadIcon, tone: "accent" },
	import: { icon: SuccessIcon, tone: "success" },
	healthWarning: { icon: WarningIcon, tone: "warning" },
	healthError: { icon: ErrorIcon, tone: "error" },
	request: { icon: RequestIcon, tone: "accent" },
	test: { icon: TestIcon, tone: "accent" },
} as const;

function AlertRow({ alert }: { alert: Alert }) {
	const router = useRouter();
	const connection = useConnection(alert.connectionId);
	const relativeTime = useRelativeTime(alert.createdAt);
	return (
		<Row
			title={alert.title}
			subtitle={alert.body}
			leading={<IconTile {...eventAppearances[alert.event]} />}
			hasChevron
			onPress={
				connection &&
				(() => router.push(getAlertHref(connection, alert.target)))
			}
		>
			<Text variant="caption" tone="secondary">
				{joinFacts(connection?.name, relativeTime)}
			</Text>
		</Row>
	);
}

function AlertList({ alerts }: { alerts: Alert[] }) {
	return (
		<RowGroup>
			{alerts.map((alert) => (
				<AlertRow key={getAlertKey(alert)} alert={alert} />
			))}
		</RowGroup>
	);
}

export function RecentAlertsSection() {
	const { t } = useTranslation();
	const router = useRouter();
	const alerts = useAtomValue(recentAlertsAtom);
	if (alerts.length === 0) {
		return null;
	}
	return (
		<Section
			title={t("alerts.recent.title")}
			trailing={
				alerts.length > PREVIEW_ALERT_COUNT && (
					<Button
						label={t("common.seeAll")}
						variant="plain"
						onPress={() => router.push("/alerts/recent")}
					/>
				)
			}
		>
			<AlertList alerts={alerts.slice(0, PREVIEW_ALERT_COUNT)} />
		</Section>
	);
}

export function RecentAlertsPage() {
	const { t } = useTranslation();
	const alerts = useAtomValue(recentAlertsAtom);
	return (
		<AlertsScreen title={t("alerts.recent.title")}>
			{alerts.length > 0 ? (
				<AlertList alerts={alerts} />
			) : (
				<EmptyState
					icon={AlertIcon}
					title={t("alerts.recent.emptyTitle")}
					message={t("alerts.recent.emptyMessage")}
				/>
			)}
		</AlertsScreen>
	);
}
