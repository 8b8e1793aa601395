import { hasErrorReason } from "@palmrack/api";
import { normalizeSearchText } from "@palmrack/utils";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useLocalAction } from "../../actions/use-local-action";
import { CopyIcon, LogsIcon } from "../../primitives/icons";
import { showSuccessToast } from "../../primitives/toast";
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
	const copyAction = useLocalAction({
		label: t("compute.logs.copy"),
		icon: CopyIcon,
		isDisabled: lines.length === 0,
		async perform({ dependencies }) {
			await dependencies.clipboard.setText(
				lines.map(({ message }) => message).join("\n"),
			);
			showSuccessToast(t("common.copied"));
		},
	});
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
