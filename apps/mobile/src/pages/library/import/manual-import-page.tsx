import {
	applyImportEdits,
	getSelectedImportFiles,
	hasDuplicateMatch,
	type ImportCandidate,
	type ImportEdit,
	type MatchedImportCandidate,
} from "@palmrack/models";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native-unistyles";
import { useImportFilesAction } from "../../../actions/library/queue";
import { ActionButton } from "../../../components/action-button";
import { ResourceList } from "../../../components/resource/resource-list";
import { BottomBar } from "../../../components/screen/bottom-bar";
import { Screen } from "../../../components/screen/screen";
import type { ConnectionProps } from "../../../components/services/service-tab";
import { useSheet } from "../../../hooks/use-sheet";
import { FileIcon } from "../../../primitives/icons";
import { VStack } from "../../../primitives/stack";
import { Text } from "../../../primitives/text";
import { getImportCandidatesResource } from "../../../queries/library/activity";
import { useResource } from "../../../queries/use-resource";
import { useClosePage } from "../use-close-page";
import { FileCard } from "./file-card";
import { MatchSheet } from "./match-sheet";
import { QualitySheet } from "./quality-sheet";

interface ManualImportProps extends ConnectionProps {
	downloadId: string;
}

function ImportBar({
	connection,
	downloadId,
	files,
}: ManualImportProps & { files: MatchedImportCandidate[] }) {
	const { t } = useTranslation();
	const importAction = useImportFilesAction(
		connection.id,
		downloadId,
		files,
		useClosePage(),
	);
	return (
		<BottomBar>
			<VStack gap={1} style={styles.bar}>
				{hasDuplicateMatch(files) && (
					<Text tone="error" role="alert" isCentered>
						{t("library.import.duplicateMatch")}
					</Text>
				)}
				<ActionButton action={importAction} variant="primary" />
			</VStack>
		</BottomBar>
	);
}

export function ManualImportPage({
	connection,
	downloadId,
}: ManualImportProps) {
	const { t } = useTranslation();
	const { openSheet } = useSheet();
	const candidates = useResource(
		getImportCandidatesResource(connection.id, downloadId),
	);
	const [editsByFileId, setEditsByFileId] = useState<
		Record<string, ImportEdit>
	>({});
	const files = applyImportEdits(candidates.data?.items ?? [], editsByFileId);
	const editFile = ({ id }: ImportCandidate, edit: ImportEdit) =>
		setEditsByFileId((edits) => ({
			...edits,
			[id]: { ...edits[id], ...edit },
		}));
	const openMatchSheet = (file: ImportCandidate) =>
		openSheet(
			<MatchSheet
				connectionId={connection.id}
				fileName={file.name}
				// The files of one download usually belong to one season or album.
				initialMatch={file.match ?? files.find(({ match }) => match)?.match}
				onChange={(match) => editFile(file, { match, isSelected: true })}
			/>,
		);
	const openQualitySheet = (file: ImportCandidate) =>
		openSheet(
			<QualitySheet
				connectionId={connection.id}
				file={file}
				onChange={(correctedQuality) => editFile(file, { correctedQuality })}
			/>,
		);
	return (
		<Screen
			title={t("library.import.title")}
			subtitle={connection.name}
			hasServicesButton={false}
			bottomBar={
				files.length > 0 && (
					<ImportBar
						connection={connection}
						downloadId={downloadId}
						files={getSelectedImportFiles(files)}
					/>
				)
			}
		>
			<ResourceList
				state={candidates}
				items={files}
				renderItem={(file) => (
					<FileCard
						file={file}
						onToggle={() => editFile(file, { isSelected: !file.isSelected })}
						onEditMatch={() => openMatchSheet(file)}
						onEditQuality={() => openQualitySheet(file)}
					/>
				)}
				listProps={{ ItemSeparatorComponent: undefined }}
				header={
					files.length > 0 && (
						<Text tone="secondary">{t("library.import.hint")}</Text>
					)
				}
				empty={{
					icon: FileIcon,
					title: t("library.import.emptyTitle"),
					message: t("library.import.emptyMessage"),
				}}
			/>
		</Screen>
	);
}

const styles = StyleSheet.create((theme) => ({
	bar: { padding: theme.spacing(2) },
}));
