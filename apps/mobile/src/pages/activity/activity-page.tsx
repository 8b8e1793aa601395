import { useTranslation } from "react-i18next";
import { useAddServiceAction } from "../../actions/navigation";
import { MainScreen } from "../../components/navigation/main-screen";
import { Separator } from "../../components/section";
import { Card } from "../../primitives/card";
import { ActivityIcon } from "../../primitives/icons";
import { useActivity } from "../../queries/activity/use-activity";
import { ActivityList } from "./activity-list";
import { SectionCounts } from "./section-counts";
import { countSectionItems, listOverviewRows } from "./sections";
import { TransferSummary } from "./transfer-summary";

function ActivityOverview() {
	const { t } = useTranslation();
	const activity = useActivity();
	const addServiceAction = useAddServiceAction();
	const { statesBySection, clientQueues } = activity;
	const states = Object.values(statesBySection).flat();
	const rows = listOverviewRows(activity);
	const summary = (
		<Card>
			{clientQueues.length > 0 && (
				<>
					<TransferSummary clientQueues={clientQueues} />
					<Separator />
				</>
			)}
			<SectionCounts counts={countSectionItems(activity)} />
		</Card>
	);
	return (
		<ActivityList
			rows={rows}
			states={states}
			header={rows.length > 0 && summary}
			empty={{
				icon: ActivityIcon,
				title: t("activity.emptyTitle"),
				message: t("activity.emptyMessage"),
				action: states.length === 0 ? addServiceAction : undefined,
			}}
		/>
	);
}

export function ActivityPage() {
	return (
		<MainScreen tabId="activity">
			<ActivityOverview />
		</MainScreen>
	);
}
