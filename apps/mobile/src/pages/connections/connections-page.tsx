import { getServiceDefinition } from "@palmrack/api";
import { connectionsAtom, reorderConnectionsAtom } from "@palmrack/state";
import { useAtomValue, useSetAtom } from "jotai";
import { useTranslation } from "react-i18next";
import type { ActionList } from "../../actions/action";
import {
	useDeleteConnectionAction,
	useToggleConnectionAction,
} from "../../actions/connections";
import { useFindServicesAction } from "../../actions/discovery";
import {
	useAddServiceAction,
	useEditConnectionAction,
} from "../../actions/navigation";
import { ActionIconButton } from "../../components/action-button";
import { EmptyState } from "../../components/empty-state";
import { DragHandle, ReorderList } from "../../components/reorder-list";
import { Row } from "../../components/row";
import { Screen } from "../../components/screen/screen";
import {
	ConnectionFailureText,
	ConnectionStateBadge,
} from "../../components/services/connection-state";
import { ServiceGlyph } from "../../components/services/service-glyph";
import type { ConnectionProps } from "../../components/services/service-tab";
import { ContextMenu } from "../../components/sheet/context-menu";
import { useSheet } from "../../hooks/use-sheet";
import { ServicesIcon } from "../../primitives/icons";
import { HStack } from "../../primitives/stack";

type ConnectionRowProps = ConnectionProps & { moveActions: ActionList };

function ConnectionMenu({ connection, moveActions }: ConnectionRowProps) {
	const groups = [
		[
			useEditConnectionAction(connection.id),
			useToggleConnectionAction(connection),
			useFindServicesAction(connection),
		],
		moveActions,
		[useDeleteConnectionAction(connection)],
	];
	return (
		<ContextMenu
			title={connection.name}
			subtitle={getServiceDefinition(connection.kind).displayName}
			leading={<ServiceGlyph kind={connection.kind} size={48} />}
			groups={groups}
		/>
	);
}

function ConnectionRow({ connection, moveActions }: ConnectionRowProps) {
	const { openSheet } = useSheet();
	const editAction = useEditConnectionAction(connection.id);
	return (
		<Row
			title={connection.name}
			subtitle={connection.primaryUrl}
			leading={<ServiceGlyph kind={connection.kind} size={48} />}
			trailing={<DragHandle title={connection.name} />}
			onPress={editAction.run}
			onOpenMenu={() =>
				openSheet(
					<ConnectionMenu connection={connection} moveActions={moveActions} />,
				)
			}
		>
			<HStack>
				<ConnectionStateBadge connection={connection} />
			</HStack>
			<ConnectionFailureText connection={connection} />
		</Row>
	);
}

export function ConnectionsPage() {
	const { t } = useTranslation();
	const connections = useAtomValue(connectionsAtom);
	const reorderConnections = useSetAtom(reorderConnectionsAtom);
	const addServiceAction = useAddServiceAction();
	return (
		<Screen
			title={t("services.connections")}
			headerActions={<ActionIconButton action={addServiceAction} />}
			hasServicesButton={false}
		>
			{connections.length === 0 ? (
				<EmptyState
					icon={ServicesIcon}
					title={t("services.emptyTitle")}
					message={t("services.emptyMessage")}
					action={addServiceAction}
				/>
			) : (
				<ReorderList
					items={connections}
					onReorder={reorderConnections}
					renderRow={(connection, moveActions) => (
						<ConnectionRow connection={connection} moveActions={moveActions} />
					)}
				/>
			)}
		</Screen>
	);
}
