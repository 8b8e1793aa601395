import { formatBytes } from "@palmrack/utils";
import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Row } from "../../../components/row";
import { DividedList } from "../../../components/section";
import { useBarInsets, useContentPadding } from "../../../hooks/use-layout";
import { IconButton } from "../../../primitives/icon-button";
import { CloseIcon } from "../../../primitives/icons";
import { ProgressBar } from "../../../primitives/progress-bar";
import { type Transfer, transfersAtom } from "../../../runtime/transfers";

function TransferRow({ transfer }: { transfer: Transfer }) {
	const { t } = useTranslation();
	const { name, direction, transferredBytes, totalBytes } = transfer;
	return (
		<Row
			title={name}
			titleLineCount={1}
			subtitle={t(`ssh.files.progress.${direction}`, {
				transferred: formatBytes(transferredBytes),
				total: formatBytes(totalBytes),
			})}
			trailing={
				<IconButton
					icon={CloseIcon}
					tone="secondary"
					label={t("ssh.files.cancelTransfer", { name })}
					onPress={transfer.cancel}
				/>
			}
		>
			<ProgressBar progress={transferredBytes / totalBytes} />
		</Row>
	);
}

/** Floats beside the Services button, so it is seen wherever the list is scrolled. */
export function TransferList({ connectionId }: { connectionId: string }) {
	const transfers = useAtomValue(transfersAtom).filter(
		(transfer) => transfer.connectionId === connectionId,
	);
	const { bottom } = useBarInsets();
	const { paddingHorizontal } = useContentPadding();
	if (transfers.length === 0) {
		return null;
	}
	return (
		<View
			style={[
				styles.panel,
				{ bottom, left: paddingHorizontal, right: paddingHorizontal },
			]}
		>
			<DividedList>
				{transfers.map((transfer) => (
					<TransferRow key={transfer.id} transfer={transfer} />
				))}
			</DividedList>
		</View>
	);
}

const styles = StyleSheet.create((theme) => ({
	panel: {
		position: "absolute",
		marginBottom: theme.spacing(2),
		marginRight: theme.layout.servicesButtonSize + theme.spacing(1),
		paddingLeft: theme.spacing(2),
		borderWidth: 1,
		borderColor: theme.colors.divider,
		borderRadius: theme.radius.card,
		backgroundColor: theme.colors.raisedSurface,
	},
}));
