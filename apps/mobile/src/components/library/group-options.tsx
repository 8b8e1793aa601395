import type { LibraryGroup } from "@palmrack/models";
import { getGroupTitle } from "../../labels/library";
import { getLibraryItemResource } from "../../queries/library/items";
import { useResource } from "../../queries/use-resource";
import { ResourceView } from "../resource/resource-view";
import { Row } from "../row";
import { DividedList } from "../section";

interface GroupOptionsProps {
	connectionId: string;
	itemId: string;
	onSelect(group: LibraryGroup): void;
}

/** An item's seasons or albums, to choose one of. */
export function GroupOptions({
	connectionId,
	itemId,
	onSelect,
}: GroupOptionsProps) {
	const detail = useResource(getLibraryItemResource(connectionId, itemId));
	return (
		<ResourceView state={detail}>
			{({ groups }) => (
				<DividedList>
					{groups.map((group) => (
						<Row
							key={group.id}
							title={getGroupTitle(group)}
							hasChevron
							onPress={() => onSelect(group)}
						/>
					))}
				</DividedList>
			)}
		</ResourceView>
	);
}
