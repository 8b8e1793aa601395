import { connectionsAtom } from "@palmrack/state";
import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { useEditConnectionAction } from "../../actions/navigation";
import { Row } from "../../components/row";
import { DividedList, Section } from "../../components/section";
import { ServiceGlyph } from "../../components/services/service-glyph";
import type { ConnectionProps } from "../../components/services/service-tab";
import { Sheet } from "../../components/sheet/sheet";

function KeylessConnectionRow({ connection }: ConnectionProps) {
	const editAction = useEditConnectionAction(connection.id);
	return (
		<Row
			title={connection.name}
			subtitle={connection.primaryUrl}
			leading={<ServiceGlyph kind={connection.kind} />}
			hasChevron
			onPress={editAction.run}
		/>
	);
}

export function ImportSummary({ addedCount }: { addedCount: number }) {
	const { t } = useTranslation();
	const keylessConnections = useAtomValue(connectionsAtom).filter(
		({ secretRef }) => !secretRef,
	);
	return (
		<Sheet
			title={t("settings.import.title")}
			subtitle={t("settings.import.added", { count: addedCount })}
		>
			{keylessConnections.length > 0 && (
				<Section
					title={t("settings.import.needKey")}
					caption={t("settings.import.needKeyHint")}
				>
					<DividedList>
						{keylessConnections.map((connection) => (
							<KeylessConnectionRow
								key={connection.id}
								connection={connection}
							/>
						))}
					</DividedList>
				</Section>
			)}
		</Sheet>
	);
}
