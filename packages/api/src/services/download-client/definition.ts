import {
	type DownloadItem,
	type DownloadProtocol,
	isDownloadLink,
	isValidSpeedLimit,
	MAX_DOWNLOAD_FILE_BYTES,
} from "@palmrack/models";
import { formatBytes } from "@palmrack/utils";
import type { DownloadSource, DownloadsCapability } from "../../capabilities";
import type { FileContent } from "../../http/encoding";
import type {
	HttpServiceDefinition,
	ServiceContext,
} from "../../service-definition";
import { ServiceError } from "../../service-error";

type DownloadClientOptions = Omit<
	HttpServiceDefinition,
	"protocol" | "category" | "capabilities"
> & {
	createDownloads(context: ServiceContext): DownloadsCapability;
};

export function assertFileSize(file: FileContent, maxBytes: number): void {
	if (file.bytes.length > maxBytes) {
		throw new ServiceError("rejected", {
			reason: "fileTooLarge",
			detail: formatBytes(maxBytes),
		});
	}
}

function assertValidInput(isValid: boolean): void {
	if (!isValid) {
		throw new ServiceError("rejected", { reason: "invalidInput" });
	}
}

function assertValidSource(
	source: DownloadSource,
	protocol: DownloadProtocol,
): void {
	if (source.type === "file") {
		assertValidInput(source.file.bytes.length > 0);
		assertFileSize(source.file, MAX_DOWNLOAD_FILE_BYTES);
	} else {
		// Several clients would read any other text as a path on the server.
		assertValidInput(isDownloadLink(source.url, protocol));
	}
}

function reuseIfUnchanged(
	item: DownloadItem,
	previousItem?: DownloadItem,
): DownloadItem {
	if (!previousItem || previousItem === item) {
		return item;
	}
	// `JSON.stringify` is native, so it is faster in Hermes than a deep comparison.
	return JSON.stringify(previousItem) === JSON.stringify(item)
		? previousItem
		: item;
}

/** Adds the input validation and the stable item identity that `DownloadsCapability` specifies. */
function addCommonRules(downloads: DownloadsCapability): DownloadsCapability {
	let previousItemsById = new Map<string, DownloadItem>();
	return {
		...downloads,
		async getQueue(options) {
			const queue = await downloads.getQueue(options);
			const items = queue.items.map((item) =>
				reuseIfUnchanged(item, previousItemsById.get(item.id)),
			);
			previousItemsById = new Map(items.map((item) => [item.id, item]));
			return { ...queue, items };
		},
		async setSpeedLimit(kilobytesPerSecond) {
			assertValidInput(isValidSpeedLimit(kilobytesPerSecond));
			await downloads.setSpeedLimit(kilobytesPerSecond);
		},
		async addDownload(source, category) {
			assertValidSource(source, downloads.protocol);
			await downloads.addDownload(source, category);
		},
	};
}

/** Builds the definition that the usenet and torrent clients have in common. */
export function defineDownloadClient({
	createDownloads,
	...options
}: DownloadClientOptions): HttpServiceDefinition {
	return {
		...options,
		protocol: "http",
		category: "downloads",
		capabilities: {
			downloads: (context) => addCommonRules(createDownloads(context)),
		},
	};
}
