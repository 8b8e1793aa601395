import { hasErrorReason, ServiceError } from "../../service-error";
import type { FileAttributes, SftpChannel } from "./sftp-channel";

/** Returns undefined when `path` does not exist. */
export async function findAttributes(
	sftp: SftpChannel,
	path: string,
): Promise<FileAttributes | undefined> {
	try {
		return await sftp.getAttributes(path);
	} catch (error) {
		if (hasErrorReason(error, "notFound")) {
			return undefined;
		}
		throw error;
	}
}

/** SFTP version 3 reports an existing path only as "Failure", so this names the cause beforehand. */
export async function assertPathUnused(
	sftp: SftpChannel,
	path: string,
): Promise<void> {
	if (await findAttributes(sftp, path)) {
		throw new ServiceError("rejected", { reason: "nameTaken" });
	}
}

/** Opening a FIFO would block the SFTP server, and a device may never end. */
export function assertRegularFile({ type }: FileAttributes): void {
	if (type !== "file") {
		throw new ServiceError("rejected", { detail: "Not a regular file" });
	}
}
