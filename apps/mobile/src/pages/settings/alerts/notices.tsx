import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import {
	useAllowNotificationsAction,
	useRetrySyncAction,
} from "../../../actions/alerts";
import {
	ActionButton,
	ActionIconButton,
} from "../../../components/action-button";
import { Notice } from "../../../components/notice";
import type { ConnectionProps } from "../../../components/services/service-tab";
import { VStack } from "../../../primitives/stack";
import {
	isPermissionDeniedAtom,
	pushProblemAtom,
	subscriptionProblemsAtom,
} from "../../../runtime/alerts/status";
import { describeError } from "../../../runtime/describe-error";

/** Names what keeps this device from showing any connection's alerts at once. */
export function DeviceNotices() {
	const { t } = useTranslation();
	const isPermissionDenied = useAtomValue(isPermissionDeniedAtom);
	const pushProblem = useAtomValue(pushProblemAtom);
	const allowAction = useAllowNotificationsAction();
	return (
		<>
			{isPermissionDenied && (
				<VStack gap={1}>
					<Notice
						tone="warning"
						title={t("alerts.permission.title")}
						message={t("alerts.permission.message")}
					/>
					<ActionButton action={allowAction} variant="primary" />
				</VStack>
			)}
			{pushProblem && (
				<Notice
					tone="warning"
					title={t(`alerts.pushProblems.${pushProblem}.title`)}
					message={t("alerts.pushProblems.message", {
						remedy: t(`alerts.pushProblems.${pushProblem}.remedy`),
					})}
				/>
			)}
		</>
	);
}

export function SubscriptionNotice({ connection }: ConnectionProps) {
	const { t } = useTranslation();
	const problem = useAtomValue(subscriptionProblemsAtom)[connection.id];
	const retryAction = useRetrySyncAction();
	if (!problem) {
		return null;
	}
	return (
		<Notice
			tone={problem.type === "relayUnreachable" ? "warning" : "error"}
			title={t(`alerts.problems.${problem.type}.title`, {
				name: connection.name,
			})}
			message={t(`alerts.problems.${problem.type}.message`, {
				cause: describeError(problem.error, connection.authType),
			})}
			trailing={<ActionIconButton action={retryAction} />}
		/>
	);
}
