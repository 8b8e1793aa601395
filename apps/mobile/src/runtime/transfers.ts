import type { TransferOptions, TransferProgress } from "@palmrack/api";
import { type AppStore, createId } from "@palmrack/state";
import { throttle } from "es-toolkit";
import { atom } from "jotai";

const PROGRESS_INTERVAL_MS = 200;

/** A file transfer in progress. It continues when its screen closes. */
export interface Transfer extends TransferProgress {
	id: string;
	connectionId: string;
	name: string;
	direction: "download" | "upload";
	cancel(): void;
}

export const transfersAtom = atom<Transfer[]>([]);

/** Lists the transfer in `transfersAtom` while `transferFile` runs. */
export async function trackTransfer(
	store: AppStore,
	fields: Pick<Transfer, "connectionId" | "name" | "direction" | "totalBytes">,
	transferFile: (options: TransferOptions) => Promise<void>,
): Promise<void> {
	const id = createId();
	const controller = new AbortController();
	const onProgress = throttle(
		(progress: TransferProgress) =>
			store.set(transfersAtom, (transfers) =>
				transfers.map((transfer) =>
					transfer.id === id ? { ...transfer, ...progress } : transfer,
				),
			),
		PROGRESS_INTERVAL_MS,
	);
	store.set(transfersAtom, (transfers) => [
		...transfers,
		{ ...fields, id, transferredBytes: 0, cancel: () => controller.abort() },
	]);
	try {
		await transferFile({ signal: controller.signal, onProgress });
	} finally {
		onProgress.cancel();
		store.set(transfersAtom, (transfers) =>
			transfers.filter((transfer) => transfer.id !== id),
		);
	}
}
