import type { LibraryTarget, List } from "@palmrack/models";
import { useTranslation } from "react-i18next";
import { MonitoredIcon, UnmonitoredIcon } from "../../primitives/icons";
import {
	getMissingResource,
	getUpcomingResource,
} from "../../queries/library/activity";
import {
	getLibraryEntriesResource,
	getLibraryItemRef,
	getLibraryItemResource,
	getLibraryItemsResource,
} from "../../queries/library/items";
import {
	createOptimisticUpdate,
	type OptimisticUpdate,
} from "../../queries/optimistic-updates";
import type { Resource } from "../../queries/resource";
import type { Action } from "../action";
import { useServiceAction } from "../use-service-action";

function getMonitoringUpdates(
	connectionId: string,
	{ itemId, groupId, entryId }: LibraryTarget,
	isMonitored: boolean,
): OptimisticUpdate[] {
	const updateRows = <Row extends { id: string }>(rows: Row[], id: string) =>
		rows.map((row) => (row.id === id ? { ...row, isMonitored } : row));
	const updateList = <Row extends { id: string }>(
		resource: Resource<List<Row>>,
		id: string,
	) =>
		createOptimisticUpdate(resource, (list) => ({
			...list,
			items: updateRows(list.items, id),
		}));
	const detailResource = getLibraryItemResource(connectionId, itemId);

	if (groupId === undefined) {
		return [
			updateList(getLibraryItemsResource(connectionId), itemId),
			createOptimisticUpdate(detailResource, (detail) => ({
				...detail,
				isMonitored,
			})),
		];
	}
	if (entryId === undefined) {
		return [
			createOptimisticUpdate(detailResource, (detail) => ({
				...detail,
				groups: updateRows(detail.groups, groupId),
			})),
		];
	}
	return [
		updateList(
			getLibraryEntriesResource(connectionId, itemId, groupId),
			entryId,
		),
	];
}

export function useToggleMonitoredAction(
	connectionId: string,
	target: LibraryTarget,
	isMonitored: boolean,
): Action {
	const { t } = useTranslation();
	return useServiceAction({
		connectionId,
		key: ["monitor", JSON.stringify(target)],
		label: t(isMonitored ? "library.unmonitor" : "library.monitor"),
		icon: isMonitored ? UnmonitoredIcon : MonitoredIcon,
		getOptimisticUpdates: () =>
			getMonitoringUpdates(connectionId, target, !isMonitored),
		mutate: ({ getCapability }) =>
			getCapability("library").setMonitored(target, !isMonitored),
		invalidates: [
			getLibraryItemRef(connectionId, target.itemId),
			getMissingResource(connectionId),
			getUpcomingResource(connectionId),
		],
	});
}
