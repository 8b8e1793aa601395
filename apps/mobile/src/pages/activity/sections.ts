import type {
	AttentionItem,
	ConnectionItem,
	JoinedDownload,
	MediaRequest,
	Stream,
} from "@palmrack/models";
import { sumBy } from "es-toolkit";
import type { Href } from "expo-router";
import type { Activity } from "../../queries/activity/use-activity";

export const sectionIds = [
	"attention",
	"streams",
	"requests",
	"downloads",
] as const;
export type SectionId = (typeof sectionIds)[number];

const OVERVIEW_ROW_COUNTS: Record<SectionId, number> = {
	attention: 3,
	streams: 2,
	requests: 2,
	downloads: 6,
};

export type ActivityRow = { id: string } & (
	| {
			type: "heading";
			sectionId: SectionId;
			count: number;
			isTruncated: boolean;
	  }
	| { type: "attention"; item: AttentionItem }
	| { type: "stream"; stream: ConnectionItem<Stream> }
	| { type: "request"; request: ConnectionItem<MediaRequest> }
	| { type: "unlistedRequests"; connectionId: string; count: number }
	| { type: "download"; download: JoinedDownload }
);

export function getSectionHref(sectionId: SectionId): Href {
	return { pathname: "/activity/[sectionId]", params: { sectionId } };
}

export function countSectionItems(
	activity: Activity,
): Record<SectionId, number> {
	return {
		attention: activity.attentionItems.length,
		streams: activity.streams.length,
		requests:
			activity.requests.length +
			sumBy(activity.unlistedRequests, ({ count }) => count),
		downloads: activity.downloads.length,
	};
}

export function listSectionRows(
	activity: Activity,
	sectionId: SectionId,
): ActivityRow[] {
	switch (sectionId) {
		case "attention":
			return activity.attentionItems.map((item) => ({
				type: "attention",
				id: item.id,
				item,
			}));
		case "streams":
			return activity.streams.map((stream) => ({
				type: "stream",
				id: `stream/${stream.item.id}`,
				stream,
			}));
		case "requests":
			return [
				...activity.requests.map(
					(request): ActivityRow => ({
						type: "request",
						id: `${request.connectionId}/${request.item.id}`,
						request,
					}),
				),
				...activity.unlistedRequests.map(
					(unlisted): ActivityRow => ({
						type: "unlistedRequests",
						id: unlisted.connectionId,
						...unlisted,
					}),
				),
			];
		case "downloads":
			return activity.downloads.map((download) => ({
				type: "download",
				id: download.id,
				download,
			}));
	}
}

/** Returns a heading and the first rows of each section that is not empty. */
export function listOverviewRows(activity: Activity): ActivityRow[] {
	const counts = countSectionItems(activity);
	return sectionIds
		.filter((sectionId) => counts[sectionId] > 0)
		.flatMap((sectionId): ActivityRow[] => {
			const count = counts[sectionId];
			const rows = listSectionRows(activity, sectionId).slice(
				0,
				OVERVIEW_ROW_COUNTS[sectionId],
			);
			return [
				{
					type: "heading",
					id: `heading/${sectionId}`,
					sectionId,
					count,
					isTruncated: count > rows.length,
				},
				...rows,
			];
		});
}
