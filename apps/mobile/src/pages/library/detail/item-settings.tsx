import type { LibraryItemDetail } from "@palmrack/models";
import { useSetQualityProfileAction } from "../../../actions/library/items";
import { useOpenHistoryAction } from "../../../actions/library/navigation";
import { OptionSheet } from "../../../components/controls/option-list";
import { IconTile } from "../../../components/icon-tile";
import { Row } from "../../../components/row";
import { RowGroup } from "../../../components/section";
import { useSheet } from "../../../hooks/use-sheet";
import { toProfileOptions } from "../../../labels/library";
import { getAddOptionsResource } from "../../../queries/library/items";
import { useResource } from "../../../queries/use-resource";

export interface ItemDetailProps {
	connectionId: string;
	item: LibraryItemDetail;
}

function QualityProfileRow({ connectionId, item }: ItemDetailProps) {
	const { openSheet } = useSheet();
	const profiles =
		useResource(getAddOptionsResource(connectionId)).data?.qualityProfiles ??
		[];
	const action = useSetQualityProfileAction(connectionId, item.id);
	const isEditable = profiles.length > 0 && !action.isDisabled;
	const openProfiles = () =>
		openSheet(
			<OptionSheet
				title={action.label}
				options={toProfileOptions(profiles)}
				value={item.qualityProfileId}
				onChange={action.run}
			/>,
		);
	return (
		<Row
			title={action.label}
			subtitle={profiles.find(({ id }) => id === item.qualityProfileId)?.name}
			leading={<IconTile icon={action.icon} />}
			hasChevron={isEditable}
			onPress={isEditable ? openProfiles : undefined}
		/>
	);
}

export function ItemSettings({ connectionId, item }: ItemDetailProps) {
	const historyAction = useOpenHistoryAction(connectionId, item.id);
	return (
		<RowGroup>
			<QualityProfileRow connectionId={connectionId} item={item} />
			<Row
				title={historyAction.label}
				leading={<IconTile icon={historyAction.icon} />}
				hasChevron
				onPress={historyAction.run}
			/>
		</RowGroup>
	);
}
