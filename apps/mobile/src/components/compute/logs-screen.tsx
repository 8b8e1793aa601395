import { hasErrorReason } from "@palmrack/api";
import { normalizeSearchText } from "@palmrack/utils";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useCopyAction } from "../../actions/use-copy-action";
import { LogsIcon } from "../../primitives/icons";
import {
	type ComputeSource,
	getComputeResource,
	getLogsResource,
} from "../../queries/compute";
import { useResource } from "../../queries/use-resource";
import { ActionIconButton } from "../action-button";
import { EmptyState } from "../empty-state";
import { Screen } from "../screen/screen";
import { LogList } from "./log-list";

interface LogsScreenProps {
	source: ComputeSource;
	containerId: string;
	/** Replaces "Logs", to name a limit of the source. */
	subtitle?: string;
}

export function LogsScreen({ source, containerId, subtitle }: LogsScreenProps) {
	const { t } = useTranslation();
	const compute = useResource(getComputeResource(source));
	const logs = useResource(getLogsResource(source, containerId));
	const [filterText, setFilterText] = useState("");
	const container = compute.data?.items.find(({ id }) => id === containerId);
	const filterKey = normalizeSearchText(filterText);
	const lines = (logs.data?.items ?? []).filter(({ message }) =>
		normalizeSearchText(message).includes(filterKey),
	);
	const copyAction = useCopyAction(
		lines.map(({ message }) => message).join("\n"),
		{ label: t("compute.logs.copy") },
	);
	return (
		<Screen
			title={container?.name ?? t("compute.logs.title")}
			subtitle={container && (subtitle ?? t("compute.logs.title"))}
			headerActions={<ActionIconButton action={copyAction} />}
		>
			{hasErrorReason(logs.error, "unsupported") ? (
				<EmptyState
					icon={LogsIcon}
					title={t("compute.logs.unsupportedTitle")}
					message={t("compute.logs.unsupportedMessage")}
				/>
			) : (
				<LogList
					state={logs}
					lines={lines}
					filterText={filterText}
					onChangeFilterText={setFilterText}
				/>
			)}
		</Screen>
	);
}
