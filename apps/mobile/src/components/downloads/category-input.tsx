import { useTranslation } from "react-i18next";
import { useServiceClient } from "../../hooks/use-connections";
import { HStack } from "../../primitives/stack";
import { TextInput } from "../../primitives/text-input";
import { getDownloadCategoriesResource } from "../../queries/downloads";
import { useResource } from "../../queries/use-resource";
import { Chip } from "../controls/control-bar";
import { Field } from "../form/field";
import type { ConnectionProps } from "../services/service-tab";

interface CategoryInputProps extends ConnectionProps {
	/** The empty string selects the client's default. */
	value: string;
	onChange(category: string): void;
}

/** Chips for the client's categories, and a text input where it accepts a new one. */
export function CategoryInput({
	connection,
	value,
	onChange,
}: CategoryInputProps) {
	const { t } = useTranslation();
	const acceptsNewCategory =
		useServiceClient(connection)?.downloads?.acceptsNewCategory;
	const { data: categories = [] } = useResource(
		getDownloadCategoriesResource(connection.id),
	);
	if (categories.length === 0 && !acceptsNewCategory) {
		return null;
	}
	return (
		<Field label={t("downloads.category")}>
			{acceptsNewCategory && (
				<TextInput
					aria-label={t("downloads.category")}
					placeholder={t("downloads.add.noCategory")}
					value={value}
					onChangeText={onChange}
				/>
			)}
			<HStack isWrapping style={{ rowGap: 0 }}>
				{categories.map((category) => (
					<Chip
						key={category}
						label={category}
						isSelected={category === value}
						onPress={() => onChange(category === value ? "" : category)}
					/>
				))}
			</HStack>
		</Field>
	);
}
