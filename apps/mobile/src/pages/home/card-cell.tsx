import { ErrorBoundary } from "react-error-boundary";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { ActionIconButton } from "../../components/action-button";
import { useConnection } from "../../hooks/use-connections";
import { useSheet } from "../../hooks/use-sheet";
import { Card } from "../../primitives/card";
import { IconButton } from "../../primitives/icon-button";
import { ErrorIcon, MenuIcon, OfflineIcon } from "../../primitives/icons";
import { useRuntime } from "../../runtime/runtime-context";
import { CardHeader } from "./card-header";
import { type CardLocation, CardMenu } from "./card-menu";
import { CardMessage } from "./cards/card-parts";
import { cardDefinitions } from "./cards/definitions";
import { useRemoveCardAction } from "./edit-actions";

function CardBody({ card }: Pick<CardLocation, "card">) {
	const { t } = useTranslation();
	const connection = useConnection(card.connectionId);
	const definition = cardDefinitions[card.type];
	if ("GlobalBody" in definition) {
		return <definition.GlobalBody size={card.size} />;
	}
	return connection?.enabled ? (
		<definition.Body connection={connection} size={card.size} />
	) : (
		<CardMessage icon={OfflineIcon} message={t("services.disabled")} />
	);
}

function EditControls(location: CardLocation) {
	const { t } = useTranslation();
	const { openSheet } = useSheet();
	const removeAction = useRemoveCardAction(location.card);
	const title = t(`home.cards.${location.card.type}.title`);
	return (
		<View style={styles.editOverlay}>
			<View style={styles.editButtons}>
				<ActionIconButton
					action={removeAction}
					label={t("home.removeCard", { title })}
				/>
				<IconButton
					icon={MenuIcon}
					label={t("common.moreFor", { title })}
					onPress={() => openSheet(<CardMenu {...location} />)}
				/>
			</View>
		</View>
	);
}

export function CardCell({
	isEditing,
	...location
}: CardLocation & { isEditing: boolean }) {
	const { t } = useTranslation();
	const { reportError } = useRuntime();
	const { card } = location;
	return (
		<View style={styles.container}>
			<Card aria-hidden={isEditing} style={styles.container}>
				<CardHeader card={card} />
				<ErrorBoundary
					resetKeys={[card]}
					fallback={
						<CardMessage icon={ErrorIcon} message={t("errors.unknown")} />
					}
					onError={(error) => reportError(error, card.connectionId)}
				>
					<CardBody card={card} />
				</ErrorBoundary>
			</Card>
			{isEditing && <EditControls {...location} />}
		</View>
	);
}

const styles = StyleSheet.create((theme) => ({
	container: { flexGrow: 1 },
	editOverlay: {
		...StyleSheet.absoluteFillObject,
		alignItems: "flex-end",
		justifyContent: "flex-end",
		padding: theme.spacing(0.5),
		borderWidth: 1,
		borderColor: theme.colors.accentFill,
		borderRadius: theme.radius.card,
	},
	editButtons: {
		flexDirection: "row",
		borderRadius: theme.radius.card - 4,
		backgroundColor: theme.colors.raisedSurface,
		boxShadow: "0 2px 10px rgba(0, 0, 0, 0.25)",
	},
}));
