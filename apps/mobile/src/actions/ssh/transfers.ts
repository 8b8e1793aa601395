import { hasErrorReason, joinRemotePath } from "@palmrack/api";
import type { RemoteFile } from "@palmrack/models";
import type { AppStore } from "@palmrack/state";
import { AbortError } from "es-toolkit";
import { t } from "i18next";
import type { InputFile } from "../../dependencies";
import { DownloadIcon, UploadIcon } from "../../primitives/icons";
import { getDirectoriesRef } from "../../queries/ssh/resources";
import { requestConfirmation } from "../../runtime/overlays";
import type { ServiceAccess } from "../../runtime/service-access";
import { trackTransfer } from "../../runtime/transfers";
import type { Action } from "../action";
import { useServiceAction } from "../use-service-action";

function isCancellation(error: unknown): boolean {
	return error instanceof AbortError;
}

async function downloadAndShare(
	{ runtime, getSshClient }: ServiceAccess,
	connectionId: string,
	{ name, path, sizeBytes }: RemoteFile,
): Promise<void> {
	const { fileAccess, shareSheet } = runtime.dependencies;
	const outputFile = fileAccess.createTemporaryFile(name);
	try {
		await trackTransfer(
			runtime.store,
			{ connectionId, name, direction: "download", totalBytes: sizeBytes },
			(options) => getSshClient().files.downloadFile(path, outputFile, options),
		);
	} catch (error) {
		outputFile.remove();
		throw error;
	}
	// The file stays in the cache, because an Android app reads it after the share sheet has closed.
	await shareSheet.shareFile(outputFile);
}

function confirmOverwrite(store: AppStore, name: string) {
	return requestConfirmation(store, {
		title: t("ssh.files.replaceTitle", { name }),
		message: t("ssh.files.replaceMessage"),
		verb: t("ssh.files.replaceVerb", { name }),
		isDestructive: true,
	});
}

/** The server decides whether the name is taken, because the listing on screen may be stale. */
async function uploadWithConfirmation(
	{ runtime, getSshClient }: ServiceAccess,
	connectionId: string,
	directoryPath: string,
	inputFile: InputFile,
): Promise<void> {
	const { sizeBytes } = inputFile;
	// An Android document provider can report a name with "/", which would leave `directoryPath`.
	const name = inputFile.name.replaceAll("/", "_");
	const uploadFile = (canOverwrite: boolean) =>
		trackTransfer(
			runtime.store,
			{ connectionId, name, direction: "upload", totalBytes: sizeBytes },
			(options) =>
				getSshClient().files.uploadFile(
					joinRemotePath(directoryPath, name),
					inputFile,
					{ ...options, canOverwrite },
				),
		);
	try {
		await uploadFile(false);
	} catch (error) {
		if (!hasErrorReason(error, "nameTaken")) {
			throw error;
		}
		if (await confirmOverwrite(runtime.store, name)) {
			await uploadFile(true);
		}
	} finally {
		inputFile.release();
	}
}

export function useDownloadFileAction(
	connectionId: string,
	file: RemoteFile,
): Action {
	return useServiceAction({
		connectionId,
		key: ["downloadFile", file.path],
		label: t("ssh.files.download"),
		icon: DownloadIcon,
		mutate: (access) => downloadAndShare(access, connectionId, file),
		onError: isCancellation,
	});
}

export function useUploadFileAction(
	connectionId: string,
	directoryPath: string,
): Action {
	return useServiceAction({
		connectionId,
		key: ["uploadFile", directoryPath],
		label: t("ssh.files.upload"),
		icon: UploadIcon,
		async mutate(access) {
			const inputFile = await access.runtime.dependencies.fileAccess.pickFile();
			if (inputFile) {
				await uploadWithConfirmation(
					access,
					connectionId,
					directoryPath,
					inputFile,
				);
			}
		},
		invalidates: [getDirectoriesRef(connectionId)],
		onError: isCancellation,
	});
}
