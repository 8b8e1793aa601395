import {
	emptyReleaseFilters,
	filterReleases,
	sortReleases,
} from "@palmrack/models";
import { getReleaseFiltersAtom, getReleaseSortAtom } from "@palmrack/state";
import { useAtom, useAtomValue } from "jotai";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import {
	useExpiredResultHandler,
	useSearchAgainAction,
} from "../../actions/search-again";
import {
	CloseIcon,
	FilterIcon,
	ManualSearchIcon,
} from "../../primitives/icons";
import {
	getReleasesResource,
	type ReleaseSource,
} from "../../queries/releases";
import { useSlowSearch } from "../../queries/use-slow-search";
import { SlowSearchList } from "../resource/slow-search-list";
import { ReleaseControls } from "./release-controls";
import { ReleaseRow } from "./release-row";

interface ReleaseBrowserProps {
	source: ReleaseSource;
	/** Shown above the controls, in every state. */
	header?: ReactNode;
}

/** Runs the search of `source`, and lists the results to filter, sort and grab. Give it a new React `key` for another search. */
export function ReleaseBrowser({ source, header }: ReleaseBrowserProps) {
	const { t } = useTranslation();
	const search = useSlowSearch(getReleasesResource(source));
	const [filters, setFilters] = useAtom(
		getReleaseFiltersAtom(source.connectionId),
	);
	const sort = useAtomValue(getReleaseSortAtom(source.connectionId));
	const [grabbedIds, setGrabbedIds] = useState<string[]>([]);
	const searchAgainAction = useSearchAgainAction(search.refresh);
	const handleExpiredResult = useExpiredResultHandler(search.refresh);

	const releases = search.data?.items ?? [];
	const visibleReleases = sortReleases(filterReleases(releases, filters), sort);
	const noResults = {
		icon: ManualSearchIcon,
		title: t("releases.emptyTitle"),
		message: t("releases.emptyMessage"),
		action: searchAgainAction,
	};
	const noMatches = {
		icon: FilterIcon,
		title: t("common.noMatches"),
		message: t("releases.allHidden", { count: releases.length }),
		action: {
			label: t("releases.clearFilters"),
			icon: CloseIcon,
			run: () => setFilters(emptyReleaseFilters),
		},
	};

	return (
		<SlowSearchList
			state={search}
			progressLabel={t("releases.searching")}
			items={visibleReleases}
			empty={releases.length === 0 ? noResults : noMatches}
			header={
				<>
					{header}
					{releases.length > 0 && (
						<ReleaseControls
							connectionId={source.connectionId}
							releases={releases}
							visibleCount={visibleReleases.length}
						/>
					)}
				</>
			}
			renderItem={(release) => (
				<ReleaseRow
					source={source}
					release={release}
					isGrabbed={grabbedIds.includes(release.id)}
					onGrabbed={() => setGrabbedIds((ids) => [...ids, release.id])}
					onError={handleExpiredResult}
				/>
			)}
		/>
	);
}
