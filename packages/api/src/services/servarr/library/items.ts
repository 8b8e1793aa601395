import { sortItemsByTitle } from "@palmrack/models";
import type { LibraryCapability } from "../../../capabilities";
import { encodeComponent, encodeJson } from "../../../http/encoding";
import { LIBRARY_TIMEOUT_MS } from "../../../http/service-request";
import type { LibraryDialect } from "./dialect";
import type { ManagerApi } from "./manager-api";

export function createItemOperations(api: ManagerApi, dialect: LibraryDialect) {
	const { itemPath, children } = dialect;

	/** The editor route changes only `fields`, so it cannot overwrite a concurrent edit. */
	async function editItem(itemId: string, fields: object): Promise<void> {
		await api.write({
			method: "PUT",
			path: `${itemPath}/editor`,
			body: encodeJson({ [dialect.itemIdsField]: [Number(itemId)], ...fields }),
		});
	}

	return {
		async listItems(options) {
			const { items, skippedCount } = await api.readList(
				dialect.schemas.itemSchema,
				{
					path: itemPath,
					query: dialect.queries.items,
					timeoutMs: LIBRARY_TIMEOUT_MS,
					...options,
				},
			);
			return { items: sortItemsByTitle(items), skippedCount };
		},
		getItem: (itemId, options) => dialect.getItem(api, itemId, options),
		listEntries:
			children &&
			((itemId, groupId, options) =>
				children.listEntries(api, itemId, groupId, options)),
		setMonitored: (target, isMonitored) =>
			children && target.groupId !== undefined
				? children.setMonitored(api, target, isMonitored)
				: editItem(target.itemId, { monitored: isMonitored }),
		setQualityProfile: (itemId, qualityProfileId) =>
			editItem(itemId, { qualityProfileId: Number(qualityProfileId) }),
		async deleteItem(itemId, { shouldDeleteFiles }) {
			await api.write({
				method: "DELETE",
				path: `${itemPath}/${encodeComponent(itemId)}`,
				query: { deleteFiles: shouldDeleteFiles },
			});
		},
	} satisfies Partial<LibraryCapability>;
}
