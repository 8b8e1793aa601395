import { getParentPath, joinRemotePath } from "@palmrack/api";
import type { RemoteFile } from "@palmrack/models";
import { useTranslation } from "react-i18next";
import { DeleteIcon, EditIcon, NewDirectoryIcon } from "../../primitives/icons";
import { getDirectoriesRef } from "../../queries/ssh/resources";
import type { Action } from "../action";
import { useServiceAction } from "../use-service-action";

/** Its input is the new directory's name. */
export function useCreateDirectoryAction(
	connectionId: string,
	parentPath: string,
	onSuccess: () => void,
): Action<string> {
	const { t } = useTranslation();
	return useServiceAction({
		connectionId,
		key: ["createDirectory", parentPath],
		label: t("ssh.files.create"),
		icon: NewDirectoryIcon,
		mutate: ({ getSshClient }, name) =>
			getSshClient().files.createDirectory(joinRemotePath(parentPath, name)),
		invalidates: [getDirectoriesRef(connectionId)],
		onSuccess,
	});
}

/** Its input is the new name. */
export function useRenameFileAction(
	connectionId: string,
	{ path }: RemoteFile,
	onSuccess: () => void,
): Action<string> {
	const { t } = useTranslation();
	return useServiceAction({
		connectionId,
		key: ["renameFile", path],
		label: t("ssh.files.rename"),
		icon: EditIcon,
		mutate: ({ getSshClient }, name) =>
			getSshClient().files.renameEntry(
				path,
				joinRemotePath(getParentPath(path), name),
			),
		invalidates: [getDirectoriesRef(connectionId)],
		onSuccess,
	});
}

export function useDeleteFileAction(
	connectionId: string,
	file: RemoteFile,
): Action {
	const { t } = useTranslation();
	const { name, isDirectory, isSymbolicLink } = file;
	const targetType = isDirectory ? "directory" : "file";
	return useServiceAction({
		connectionId,
		key: ["deleteFile", file.path],
		label: t("common.delete"),
		icon: DeleteIcon,
		isDestructive: true,
		getConfirmation: () => ({
			title: t("ssh.files.deleteTitle", { name }),
			message: t(
				`ssh.files.deleteMessages.${isSymbolicLink ? "link" : targetType}`,
			),
			verb: t("ssh.files.deleteVerb", { name }),
		}),
		mutate: ({ getSshClient }) => getSshClient().files.deleteEntry(file),
		invalidates: [getDirectoriesRef(connectionId)],
	});
}
