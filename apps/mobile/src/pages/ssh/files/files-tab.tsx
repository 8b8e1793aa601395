import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ResourceList } from "../../../components/resource/resource-list";
import type { ConnectionProps } from "../../../components/services/service-tab";
import { IconButton } from "../../../primitives/icon-button";
import { DirectoryIcon, HideIcon, ShowIcon } from "../../../primitives/icons";
import { HStack } from "../../../primitives/stack";
import {
	getDirectoryResource,
	HOME_DIRECTORY_PATH,
} from "../../../queries/ssh/resources";
import { useResource } from "../../../queries/use-resource";
import { Breadcrumbs } from "./breadcrumbs";
import { DirectoryButtons } from "./directory-buttons";
import { FileRow } from "./file-row";
import { TransferList } from "./transfer-list";

export function FilesTab({ connection }: ConnectionProps) {
	const { t } = useTranslation();
	const [path, setPath] = useState(HOME_DIRECTORY_PATH);
	const [showsHiddenFiles, setShowsHiddenFiles] = useState(false);
	const directory = useResource(getDirectoryResource(connection.id, path));
	const header = (
		<>
			<Breadcrumbs path={directory.data?.path ?? path} onSelect={setPath} />
			{directory.data && (
				<HStack isWrapping>
					<DirectoryButtons
						connectionId={connection.id}
						path={directory.data.path}
					/>
					<IconButton
						icon={showsHiddenFiles ? HideIcon : ShowIcon}
						label={t(showsHiddenFiles ? "common.hide" : "common.show", {
							label: t("ssh.files.hiddenFiles"),
						})}
						isFilled
						onPress={() => setShowsHiddenFiles(!showsHiddenFiles)}
					/>
				</HStack>
			)}
		</>
	);
	return (
		<>
			<ResourceList
				// Each directory starts at the top.
				key={path}
				state={directory}
				items={directory.data?.items.filter(
					({ name }) => showsHiddenFiles || !name.startsWith("."),
				)}
				renderItem={(file) => (
					<FileRow
						connectionId={connection.id}
						file={file}
						onOpenDirectory={setPath}
					/>
				)}
				header={header}
				shape="square"
				empty={{
					icon: DirectoryIcon,
					title: t(
						directory.data?.items.length
							? "ssh.files.onlyHiddenTitle"
							: "ssh.files.emptyTitle",
					),
					message: t("ssh.files.emptyMessage"),
				}}
			/>
			<TransferList connectionId={connection.id} />
		</>
	);
}
