import type { FileContent } from "@palmrack/api";
import type { DownloadProtocol } from "@palmrack/models";
import { formatBytes } from "@palmrack/utils";
import { type Control, useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { usePickDownloadFileAction } from "../../actions/downloads/pick-file";
import { useLocalAction } from "../../actions/use-local-action";
import { IconButton } from "../../primitives/icon-button";
import { CloseIcon, FileIcon, PasteIcon } from "../../primitives/icons";
import { VStack } from "../../primitives/stack";
import { ActionButton, ActionIconButton } from "../action-button";
import { TextField } from "../form/text-field";
import { IconTile } from "../icon-tile";
import { Row } from "../row";
import { RowGroup } from "../section";
import type { AddDownloadFormValues } from "./add-download-form";

interface SourceInputProps {
	control: Control<AddDownloadFormValues>;
	protocol: DownloadProtocol;
	file: FileContent | undefined;
	onChangeFile(file: FileContent | undefined): void;
}

/** The link field and the file button, or the chosen file. */
export function SourceInput({
	control,
	protocol,
	file,
	onChangeFile,
}: SourceInputProps) {
	const { t } = useTranslation();
	const { field: linkField } = useController({ control, name: "link" });
	const pickFileAction = usePickDownloadFileAction(protocol, onChangeFile);
	const pasteAction = useLocalAction({
		label: t("downloads.add.paste"),
		icon: PasteIcon,
		perform: async ({ dependencies }) =>
			linkField.onChange(await dependencies.clipboard.getText()),
	});
	if (file) {
		const removeButton = (
			<IconButton
				icon={CloseIcon}
				tone="secondary"
				label={t("downloads.add.removeFile")}
				onPress={() => onChangeFile(undefined)}
			/>
		);
		return (
			<RowGroup>
				<Row
					title={file.name}
					subtitle={formatBytes(file.bytes.length)}
					leading={<IconTile icon={FileIcon} />}
					trailing={removeButton}
				/>
			</RowGroup>
		);
	}
	return (
		<VStack gap={1}>
			<TextField
				control={control}
				name="link"
				label={t(`downloads.add.${protocol}.link`)}
				placeholder={t(`downloads.add.${protocol}.placeholder`)}
				keyboardType="url"
				trailing={<ActionIconButton action={pasteAction} tone="secondary" />}
			/>
			<ActionButton action={pickFileAction} />
		</VStack>
	);
}
