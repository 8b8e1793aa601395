import { formatBytes } from "@palmrack/utils";
import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { IconTile } from "../../../components/icon-tile";
import { Row } from "../../../components/row";
import { RowGroup } from "../../../components/section";
import { IconButton } from "../../../primitives/icon-button";
import { CloseIcon, DownloadIcon, UploadIcon } from "../../../primitives/icons";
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
			leading={
				<IconTile icon={direction === "download" ? DownloadIcon : UploadIcon} />
			}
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

export function TransferList({ connectionId }: { connectionId: string }) {
	const transfers = useAtomValue(transfersAtom).filter(
		(transfer) => transfer.connectionId === connectionId,
	);
	if (transfers.length === 0) {
		return null;
	}
	return (
		<RowGroup>
			{transfers.map((transfer) => (
				<TransferRow key={transfer.id} transfer={transfer} />
			))}
		</RowGroup>
	);
}
