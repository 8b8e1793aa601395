import { Redirect } from "expo-router";
import { useTranslation } from "react-i18next";
import { useGoBackAction } from "../../actions/navigation";
import { Screen } from "../../components/screen/screen";
import { Card } from "../../primitives/card";
import { SuccessIcon } from "../../primitives/icons";
import { useActivity } from "../../queries/activity/use-activity";
import { ActivityList } from "./activity-list";
import { listSectionRows, type SectionId, sectionIds } from "./sections";
import { TransferSummary } from "./transfer-summary";

function SectionList({ sectionId }: { sectionId: SectionId }) {
	const { t } = useTranslation();
	const activity = useActivity();
	const goBackAction = useGoBackAction();
	const { statesBySection, clientQueues } = activity;
	const hasSummary = sectionId === "downloads" && clientQueues.length > 0;
	return (
		<ActivityList
			rows={listSectionRows(activity, sectionId)}
			states={statesBySection[sectionId]}
			header={
				hasSummary && (
					<Card>
						<TransferSummary clientQueues={clientQueues} />
					</Card>
				)
			}
			empty={{
				icon: SuccessIcon,
				title: t(`activity.sections.${sectionId}.empty`),
				action: { ...goBackAction, label: t("activity.goBack") },
			}}
		/>
	);
}

/** Every row of one section of the Activity tab. */
export function SectionPage(props: { sectionId: string }) {
	const { t } = useTranslation();
	const sectionId = sectionIds.find((id) => id === props.sectionId);
	if (!sectionId) {
		return <Redirect href="/activity" />;
	}
	return (
		<Screen title={t(`activity.sections.${sectionId}.title`)}>
			<SectionList sectionId={sectionId} />
		</Screen>
	);
}
