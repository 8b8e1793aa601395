import {
	getImportQualityName,
	type ImportCandidate,
	type LibraryQuality,
} from "@palmrack/models";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { OptionRow } from "../../../components/controls/option-row";
import { ResourceView } from "../../../components/resource/resource-view";
import { Sheet } from "../../../components/sheet/sheet";
import { useSheet } from "../../../hooks/use-sheet";
import { getQualitiesResource } from "../../../queries/library/activity";
import { useResource } from "../../../queries/use-resource";

interface QualitySheetProps {
	connectionId: string;
	file: ImportCandidate;
	onChange(quality: LibraryQuality): void;
}

export function QualitySheet({
	connectionId,
	file,
	onChange,
}: QualitySheetProps) {
	const { t } = useTranslation();
	const { closeSheet } = useSheet();
	const qualities = useResource(getQualitiesResource(connectionId));
	const submitQuality = (quality: LibraryQuality) => {
		closeSheet();
		onChange(quality);
	};
	return (
		<Sheet title={t("library.import.quality")} subtitle={file.name}>
			<ResourceView state={qualities}>
				{({ items }) => (
					<View role="radiogroup">
						{items.map((quality) => (
							<OptionRow
								key={quality.id}
								type="radio"
								label={quality.name}
								isSelected={quality.name === getImportQualityName(file)}
								onPress={() => submitQuality(quality)}
							/>
						))}
					</View>
				)}
			</ResourceView>
		</Sheet>
	);
}
