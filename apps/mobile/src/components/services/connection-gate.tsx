import type { Connection } from "@palmrack/models";
import { Fragment, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import {
	useEditConnectionAction,
	useGoHomeAction,
} from "../../actions/navigation";
import { useConnection } from "../../hooks/use-connections";
import { OfflineIcon } from "../../primitives/icons";
import { EmptyState } from "../empty-state";
import { Screen } from "../screen/screen";

interface ConnectionGateProps {
	connectionId: string;
	allowsDisabled?: boolean;
	children(connection: Connection): ReactNode;
}

/** Resolves a route's connection, or explains that it is deleted or disabled. */
export function ConnectionGate({
	connectionId,
	allowsDisabled,
	children,
}: ConnectionGateProps) {
	const { t } = useTranslation();
	const connection = useConnection(connectionId);
	const goHomeAction = useGoHomeAction();
	const editAction = useEditConnectionAction(connectionId);
	if (!connection) {
		return (
			<Screen title={t("navigation.services")}>
				<EmptyState
					icon={OfflineIcon}
					title={t("services.missingTitle")}
					message={t("services.missingMessage")}
					action={goHomeAction}
				/>
			</Screen>
		);
	}
	if (!connection.enabled && !allowsDisabled) {
		return (
			<Screen title={connection.name}>
				<EmptyState
					icon={OfflineIcon}
					title={t("services.disabled")}
					message={t("services.disabledMessage")}
					action={editAction}
				/>
			</Screen>
		);
	}
	// The key keeps two connections from sharing screen state.
	return <Fragment key={connectionId}>{children(connection)}</Fragment>;
}
