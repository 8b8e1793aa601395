import { enabledConnectionsAtom } from "@palmrack/state";
import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { OfflineIcon } from "../../primitives/icons";
import type { ResourceState } from "../../queries/use-resource";
import { useSlowConnectionIds } from "../../queries/use-slow-connection-ids";
import { Notice } from "../notice";

/** Names the services of a combined screen that failed or are slow to answer. Renders nothing when there are none. */
export function MissingServicesNotice({
	states,
}: {
	states: ResourceState<unknown>[];
}) {
	const { t } = useTranslation();
	const slowIds = useSlowConnectionIds();
	const missingIds = states
		.filter(
			({ connectionId, error }) => error || slowIds.includes(connectionId),
		)
		.map(({ connectionId }) => connectionId);
	const names = useAtomValue(enabledConnectionsAtom)
		.filter(({ id }) => missingIds.includes(id))
		.map(({ name }) => name);
	if (names.length === 0) {
		return null;
	}
	return (
		<Notice
			tone="warning"
			icon={OfflineIcon}
			title={t("missingServices.title", { names: names.join(", ") })}
			message={t("missingServices.message", { count: names.length })}
		/>
	);
}
