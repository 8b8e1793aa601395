import type { LibraryRootFolder } from "@palmrack/models";
import { uniqBy } from "es-toolkit";
import * as v from "valibot";
import type { LibraryCapability } from "../../../capabilities";
import { encodeJson } from "../../../http/encoding";
import type { LibraryDialect } from "./dialect";
import { idSchema, optionalNumber } from "./fields";
import type { ManagerApi } from "./manager-api";

/** A lookup and an add both wait for the manager's metadata server. */
const METADATA_TIMEOUT_MS = 60_000;

const profileSchema = v.object({ id: idSchema, name: v.string() });
const rootFolderSchema = v.pipe(
	v.object({ path: v.string(), freeSpace: optionalNumber }),
	v.transform(
		({ path, freeSpace }): LibraryRootFolder => ({
			path,
			freeBytes: freeSpace,
		}),
	),
);

export function createAddOperations(api: ManagerApi, dialect: LibraryDialect) {
	return {
		async lookUpTitles(term, options) {
			const { items, skippedCount } = await api.readList(
				dialect.schemas.lookupResultSchema,
				{
					path: `${dialect.itemPath}/lookup`,
					query: { term },
					timeoutMs: METADATA_TIMEOUT_MS,
					...options,
				},
			);
			return { items: uniqBy(items, ({ id }) => id), skippedCount };
		},
		async getAddOptions(options) {
			const [qualityProfiles, rootFolders, metadataProfiles] =
				await Promise.all([
					api.readList(profileSchema, { path: "/qualityprofile", ...options }),
					api.readList(rootFolderSchema, { path: "/rootfolder", ...options }),
					dialect.hasMetadataProfiles
						? api.readList(profileSchema, {
								path: "/metadataprofile",
								...options,
							})
						: undefined,
				]);
			return {
				qualityProfiles: qualityProfiles.items,
				rootFolders: rootFolders.items,
				metadataProfiles: metadataProfiles?.items,
				monitorOptions: dialect.monitorOptions,
				seriesTypes: dialect.seriesTypes,
			};
		},
		async addItem(result, choices) {
			const response = await api.write({
				path: dialect.itemPath,
				body: encodeJson({
					qualityProfileId: Number(choices.qualityProfileId),
					rootFolderPath: choices.rootFolderPath,
					monitored: choices.monitorOption !== "none",
					...dialect.toAddFields(result, choices),
				}),
				timeoutMs: METADATA_TIMEOUT_MS,
			});
			return response.parse(dialect.schemas.itemSchema);
		},
	} satisfies Partial<LibraryCapability>;
}
