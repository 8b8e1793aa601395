import type { RemoteFile } from "@palmrack/models";
import { formatBytes, formatRelativeTime, joinFacts } from "@palmrack/utils";
import { t } from "i18next";
import {
	useDeleteFileAction,
	useRenameFileAction,
} from "../../../actions/ssh/files";
import { useDownloadFileAction } from "../../../actions/ssh/transfers";
import { IconTile } from "../../../components/icon-tile";
import { Row } from "../../../components/row";
import { ContextMenu } from "../../../components/sheet/context-menu";
import { useSheet } from "../../../hooks/use-sheet";
import { DirectoryIcon, FileIcon } from "../../../primitives/icons";
import { NameSheet } from "./name-sheet";

interface FileProps {
	connectionId: string;
	file: RemoteFile;
}

function getRowContent({
	name,
	isDirectory,
	isSymbolicLink,
	sizeBytes,
	modifiedAt,
}: RemoteFile) {
	return {
		title: name,
		subtitle: joinFacts(
			isSymbolicLink && t("ssh.files.link"),
			!isDirectory && formatBytes(sizeBytes),
			modifiedAt > 0 && formatRelativeTime(modifiedAt),
		),
		leading: isDirectory ? (
			<IconTile icon={DirectoryIcon} />
		) : (
			<IconTile icon={FileIcon} tone="secondary" />
		),
	};
}

function RenameSheet({ connectionId, file }: FileProps) {
	const renameAction = useRenameFileAction(
		connectionId,
		file,
		useSheet().closeSheet,
	);
	return (
		<NameSheet
			title={renameAction.label}
			path={file.path}
			defaultName={file.name}
			action={renameAction}
		/>
	);
}

function FileMenu({ connectionId, file }: FileProps) {
	const { openSheet, closeSheet } = useSheet();
	const downloadAction = useDownloadFileAction(connectionId, file);
	const renameAction = {
		...useRenameFileAction(connectionId, file, closeSheet),
		run: () =>
			openSheet(<RenameSheet connectionId={connectionId} file={file} />),
	};
	const deleteAction = useDeleteFileAction(connectionId, file);
	return (
		<ContextMenu
			{...getRowContent(file)}
			groups={[
				[!file.isDirectory && downloadAction, renameAction],
				[deleteAction],
			]}
		/>
	);
}

export function FileRow({
	connectionId,
	file,
	onOpenDirectory,
}: FileProps & { onOpenDirectory(path: string): void }) {
	const { openSheet } = useSheet();
	return (
		<Row
			{...getRowContent(file)}
			onPress={file.isDirectory ? () => onOpenDirectory(file.path) : undefined}
			onOpenMenu={() =>
				openSheet(<FileMenu connectionId={connectionId} file={file} />)
			}
		/>
	);
}
