import { useTranslation } from "react-i18next";
import { EmptyState } from "../../components/empty-state";
import { ResourcePage } from "../../components/resource/resource-view";
import { RowGroup, Section } from "../../components/section";
import type { ConnectionProps } from "../../components/services/service-tab";
import { useServiceClient } from "../../hooks/use-connections";
import { CollectionIcon } from "../../primitives/icons";
import { getCollectionLibrariesResource } from "../../queries/media";
import { useResource } from "../../queries/use-resource";
import {
	BreakdownSection,
	GrowthSection,
	RecentlyAddedSection,
} from "./collection-sections";
import { LibraryRow } from "./library-row";

export function CollectionTab({ connection }: ConnectionProps) {
	const { t } = useTranslation();
	const collection = useServiceClient(connection)?.collection;
	// Polled more often than on Home, to show the end of a scan.
	const state = useResource({
		...getCollectionLibrariesResource(connection.id),
		refresh: "standard",
	});
	return (
		<ResourcePage state={state}>
			{({ items: libraries }) =>
				libraries.length === 0 ? (
					<EmptyState
						icon={CollectionIcon}
						title={t("media.collection.emptyTitle")}
						message={t("media.collection.emptyMessage")}
					/>
				) : (
					<>
						{collection?.listRecentlyAdded && (
							<RecentlyAddedSection connectionId={connection.id} />
						)}
						<BreakdownSection libraries={libraries} />
						<GrowthSection connectionId={connection.id} />
						<Section title={t("media.collection.libraries")}>
							<RowGroup>
								{libraries.map((library) => (
									<LibraryRow
										key={library.id}
										connectionId={connection.id}
										library={library}
										canScan={collection?.scanLibrary !== undefined}
									/>
								))}
							</RowGroup>
						</Section>
					</>
				)
			}
		</ResourcePage>
	);
}
