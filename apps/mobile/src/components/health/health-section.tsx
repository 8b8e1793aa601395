import type { HealthIssue } from "@palmrack/models";
import { sortBy } from "es-toolkit";
import { useTranslation } from "react-i18next";
import { VStack } from "../../primitives/stack";
import { getHealthIssuesResource } from "../../queries/system-health";
import { useResource } from "../../queries/use-resource";
import { Notice } from "../notice";
import { ResourceView } from "../resource/resource-view";
import { Section } from "../section";

const SEVERITY_ORDER: HealthIssue["severity"][] = [
	"error",
	"warning",
	"notice",
];

function HealthIssueList({ issues }: { issues: HealthIssue[] }) {
	const { t } = useTranslation();
	if (issues.length === 0) {
		return <Notice tone="success" message={t("health.noIssues")} />;
	}
	return (
		<VStack gap={1}>
			{sortBy(issues, [({ severity }) => SEVERITY_ORDER.indexOf(severity)]).map(
				({ id, severity, message }) => (
					<Notice
						key={id}
						tone={severity === "notice" ? "secondary" : severity}
						message={message}
					/>
				),
			)}
		</VStack>
	);
}

/** The problems that a service with the `systemHealth` capability reports about itself. */
export function HealthSection({ connectionId }: { connectionId: string }) {
	const { t } = useTranslation();
	const issues = useResource(getHealthIssuesResource(connectionId));
	return (
		<Section title={t("health.title")}>
			<ResourceView state={issues}>
				{({ items }) => <HealthIssueList issues={items} />}
			</ResourceView>
		</Section>
	);
}
