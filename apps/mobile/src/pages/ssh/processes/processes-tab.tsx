import type { RemoteProcess } from "@palmrack/models";
import { normalizeSearchText } from "@palmrack/utils";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { SearchField } from "../../../components/controls/search-field";
import { ResourceList } from "../../../components/resource/resource-list";
import type { ConnectionProps } from "../../../components/services/service-tab";
import { Card } from "../../../primitives/card";
import { SearchIcon } from "../../../primitives/icons";
import { getProcessesResource } from "../../../queries/ssh/resources";
import { useResource } from "../../../queries/use-resource";
import { LiveVitals } from "../live-vitals";
import { ProcessRow } from "./process-row";

function matchesSearch(
	{ pid, name, user, commandLine }: RemoteProcess,
	searchKey: string,
): boolean {
	return normalizeSearchText([pid, name, user, commandLine].join(" ")).includes(
		searchKey,
	);
}

export function ProcessesTab({ connection }: ConnectionProps) {
	const { t } = useTranslation();
	const processes = useResource(getProcessesResource(connection.id));
	const [searchText, setSearchText] = useState("");
	const searchKey = normalizeSearchText(searchText);
	return (
		<ResourceList
			state={processes}
			items={processes.data?.filter((item) => matchesSearch(item, searchKey))}
			renderItem={(item) => (
				<ProcessRow connectionId={connection.id} item={item} />
			)}
			header={
				processes.data && (
					<>
						<Card>
							<LiveVitals connectionId={connection.id} />
						</Card>
						<SearchField
							placeholder={t("ssh.processes.search")}
							value={searchText}
							onChangeText={setSearchText}
						/>
					</>
				)
			}
			empty={{
				icon: SearchIcon,
				title: t("common.noMatches"),
				message: t("common.noMatchesHint"),
			}}
		/>
	);
}
