import type {
	AddMediaChoices,
	LibraryItem,
	LookupResult,
} from "@palmrack/models";
import { getAddMediaChoicesAtom } from "@palmrack/state";
import { useTranslation } from "react-i18next";
import { useMediaTraits } from "../../hooks/use-media-traits";
import { AddIcon, DeleteIcon, QualityIcon } from "../../primitives/icons";
import {
	getMissingResource,
	getUpcomingResource,
} from "../../queries/library/activity";
import {
	getLibraryItemResource,
	getLibraryItemsResource,
	getLookupsRef,
	storeLibraryItem,
} from "../../queries/library/items";
import { createOptimisticUpdate } from "../../queries/optimistic-updates";
import type { ResourceRef } from "../../queries/resource";
import type { Action } from "../action";
import { useServiceAction } from "../use-service-action";

const DELETE_FILES_OPTION_ID = "deleteFiles";

/** The resources that change when an item is added or deleted, apart from the library list. */
function getDependentRefs(connectionId: string): ResourceRef[] {
	return [
		getLookupsRef(connectionId),
		getMissingResource(connectionId),
		getUpcomingResource(connectionId),
	];
}

export function useAddItemAction(
	connectionId: string,
	result: LookupResult,
	onSuccess: () => void,
): Action<AddMediaChoices> {
	const { t } = useTranslation();
	return useServiceAction({
		connectionId,
		key: ["add", result.id],
		label: t("library.add.submit"),
		icon: AddIcon,
		async mutate({ getCapability, runtime }, choices: AddMediaChoices) {
			const item = await getCapability("library").addItem(result, choices);
			storeLibraryItem(runtime, connectionId, item);
			runtime.store.set(getAddMediaChoicesAtom(connectionId), choices);
		},
		invalidates: getDependentRefs(connectionId),
		successMessage: t("library.add.success", { title: result.title }),
		onSuccess,
	});
}

/** Its input is the id of the profile. */
export function useSetQualityProfileAction(
	connectionId: string,
	itemId: string,
): Action<string> {
	const { t } = useTranslation();
	return useServiceAction<string>({
		connectionId,
		key: ["quality-profile", itemId],
		label: t("library.qualityProfile"),
		icon: QualityIcon,
		getOptimisticUpdates: (qualityProfileId) => [
			createOptimisticUpdate(
				getLibraryItemResource(connectionId, itemId),
				(detail) => ({ ...detail, qualityProfileId }),
			),
		],
		mutate: ({ getCapability }, qualityProfileId) =>
			getCapability("library").setQualityProfile(itemId, qualityProfileId),
	});
}

export function useDeleteItemAction(
	connectionId: string,
	{ id, title, fileCount }: LibraryItem,
	onSuccess?: () => void,
): Action {
	const { t } = useTranslation();
	const { mediaType } = useMediaTraits(connectionId);
	return useServiceAction({
		connectionId,
		key: ["delete", id],
		label: t(`library.${mediaType}.delete`),
		icon: DeleteIcon,
		isDestructive: true,
		getConfirmation: () => ({
			title: t("library.delete.title", { title }),
			message: t("library.delete.message"),
			verb: t(`library.${mediaType}.delete`),
			options:
				fileCount > 0
					? [{ id: DELETE_FILES_OPTION_ID, label: t("library.delete.files") }]
					: [],
		}),
		getOptimisticUpdates: () => [
			createOptimisticUpdate(getLibraryItemsResource(connectionId), (list) => ({
				...list,
				items: list.items.filter((item) => item.id !== id),
			})),
		],
		mutate: ({ getCapability, checkedOptionIds }) =>
			getCapability("library").deleteItem(id, {
				shouldDeleteFiles: checkedOptionIds.includes(DELETE_FILES_OPTION_ID),
			}),
		invalidates: getDependentRefs(connectionId),
		successMessage: t("library.delete.success", { title }),
		onSuccess,
	});
}
