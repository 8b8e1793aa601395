import { useTranslation } from "react-i18next";
import { useCreateDirectoryAction } from "../../../actions/ssh/files";
import { useUploadFileAction } from "../../../actions/ssh/transfers";
import { ActionButton } from "../../../components/action-button";
import { useIsOffline } from "../../../hooks/use-connections";
import { useSheet } from "../../../hooks/use-sheet";
import { Button } from "../../../primitives/button";
import { NewDirectoryIcon } from "../../../primitives/icons";
import { NameSheet } from "./name-sheet";

interface DirectoryProps {
	connectionId: string;
	path: string;
}

function NewDirectorySheet({ connectionId, path }: DirectoryProps) {
	const { t } = useTranslation();
	const createAction = useCreateDirectoryAction(
		connectionId,
		path,
		useSheet().closeSheet,
	);
	return (
		<NameSheet
			title={t("ssh.files.newDirectory")}
			path={path}
			defaultName=""
			action={createAction}
		/>
	);
}

export function DirectoryButtons({ connectionId, path }: DirectoryProps) {
	const { t } = useTranslation();
	const { openSheet } = useSheet();
	const isOffline = useIsOffline(connectionId);
	const uploadAction = useUploadFileAction(connectionId, path);
	return (
		<>
			<ActionButton action={uploadAction} variant="primary" isFlexible />
			<Button
				label={t("ssh.files.newDirectory")}
				icon={NewDirectoryIcon}
				isDisabled={isOffline}
				isFlexible
				onPress={() =>
					openSheet(
						<NewDirectorySheet connectionId={connectionId} path={path} />,
					)
				}
			/>
		</>
	);
}
