import { orderBy } from "es-toolkit";
import { useTranslation } from "react-i18next";
import { useOpenAddMediaAction } from "../../../actions/library/navigation";
import { ActionButton } from "../../../components/action-button";
import { LibraryItemTile } from "../../../components/library/item-cells";
import { VStack } from "../../../primitives/stack";
import { getLibraryItemsResource } from "../../../queries/library/items";
import { useResource } from "../../../queries/use-resource";
import { type CardProps, CardResource } from "./card-parts";
import { PosterGrid } from "./poster-grid";

function NewestItems({ connectionId }: { connectionId: string }) {
	const state = useResource(getLibraryItemsResource(connectionId));
	const newestItems = orderBy(
		state.data?.items ?? [],
		[({ addedAt }) => addedAt ?? 0],
		["desc"],
	);
	return (
		<CardResource state={state}>
			{() => (
				<PosterGrid
					items={newestItems}
					size="medium"
					renderTile={(item) => (
						<LibraryItemTile connectionId={connectionId} item={item} />
					)}
				/>
			)}
		</CardResource>
	);
}

export function QuickAddCard({ connection, size }: CardProps) {
	const { t } = useTranslation();
	const addAction = useOpenAddMediaAction(connection.id);
	return (
		<VStack gap={1.5} justify="flex-end" style={{ flexGrow: 1 }}>
			<ActionButton
				action={addAction}
				variant="primary"
				label={size === "small" ? t("common.add") : addAction.label}
				accessibilityLabel={addAction.label}
			/>
			{size === "large" && <NewestItems connectionId={connection.id} />}
		</VStack>
	);
}
