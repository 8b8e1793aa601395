import { type FileContent, ServiceError } from "@palmrack/api";
import {
	type DownloadProtocol,
	MAX_DOWNLOAD_FILE_BYTES,
} from "@palmrack/models";
import { formatBytes } from "@palmrack/utils";
import { useTranslation } from "react-i18next";
import type { InputFile } from "../../dependencies";
import { FileIcon } from "../../primitives/icons";
import type { Action } from "../action";
import { useLocalAction } from "../use-local-action";

/** Reads `file` and releases it. The size is checked first, because the picker also offers multi-gigabyte videos. */
export async function readDownloadFile(file: InputFile): Promise<FileContent> {
	try {
		if (file.sizeBytes > MAX_DOWNLOAD_FILE_BYTES) {
			throw new ServiceError("rejected", {
				reason: "fileTooLarge",
				detail: formatBytes(MAX_DOWNLOAD_FILE_BYTES),
			});
		}
		return { name: file.name, bytes: await file.readBytes(0, file.sizeBytes) };
	} finally {
		file.release();
	}
}

export function usePickDownloadFileAction(
	protocol: DownloadProtocol,
	onPicked: (file: FileContent) => void,
): Action {
	const { t } = useTranslation();
	return useLocalAction({
		label: t(`downloads.add.${protocol}.chooseFile`),
		icon: FileIcon,
		async perform({ dependencies }) {
			const file = await dependencies.fileAccess.pickFile();
			if (file) {
				onPicked(await readDownloadFile(file));
			}
		},
	});
}
