import type { Connection } from "@palmrack/models";
import { useRouter } from "expo-router";
import { useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";
import { useAddServiceAction } from "../../actions/navigation";
import { AddDownloadSheet } from "../../components/downloads/add-download-sheet";
import { EmptyState } from "../../components/empty-state";
import { Row } from "../../components/row";
import { RowGroup, Section } from "../../components/section";
import { ConnectionStateBadge } from "../../components/services/connection-state";
import { ServiceGlyph } from "../../components/services/service-glyph";
import { useConnectionsWith } from "../../hooks/use-connections";
import { useSheet } from "../../hooks/use-sheet";
import { DownloadIcon } from "../../primitives/icons";
import { HStack } from "../../primitives/stack";
import { useRuntime } from "../../runtime/runtime-context";
import { getServiceHref } from "./redirects";
import type { IncomingDownload } from "./use-incoming-download";

/** Lists the clients that accept `protocol`. Choosing one opens its add sheet. */
export function ClientChoice({ source, protocol }: IncomingDownload) {
	const { t } = useTranslation();
	const router = useRouter();
	const { clients } = useRuntime();
	const { openSheet } = useSheet();
	const addServiceAction = useAddServiceAction();
	const connections = useConnectionsWith("downloads").filter(
		(connection) =>
			clients.findClient(connection)?.downloads?.protocol === protocol,
	);
	const openAddSheet = (connection: Connection) =>
		openSheet(
			<AddDownloadSheet
				connection={connection}
				initialSource={source}
				onAdded={() => router.replace(getServiceHref(connection.id, "queue"))}
			/>,
		);

	const chooseOnlyClient = useEffectEvent(() => {
		if (connections[0] && connections.length === 1) {
			openAddSheet(connections[0]);
		}
	});
	useEffect(() => chooseOnlyClient(), []);

	if (connections.length === 0) {
		return (
			<EmptyState
				icon={DownloadIcon}
				title={t(`links.${protocol}.noClientTitle`)}
				message={t(`links.${protocol}.noClientMessage`)}
				action={addServiceAction}
			/>
		);
	}
	return (
		<Section title={t("links.chooseClient")}>
			<RowGroup>
				{connections.map((connection) => (
					<Row
						key={connection.id}
						title={connection.name}
						leading={<ServiceGlyph kind={connection.kind} size={44} />}
						hasChevron
						onPress={() => openAddSheet(connection)}
					>
						<HStack>
							<ConnectionStateBadge connection={connection} />
						</HStack>
					</Row>
				))}
			</RowGroup>
		</Section>
	);
}
