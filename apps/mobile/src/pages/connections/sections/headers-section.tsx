import { useFieldArray } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { TextField } from "../../../components/form/text-field";
import { Section } from "../../../components/section";
import { Button } from "../../../primitives/button";
import { Card } from "../../../primitives/card";
import { IconButton } from "../../../primitives/icon-button";
import { AddIcon, DeleteIcon } from "../../../primitives/icons";
import type { EditorSectionProps } from "./section-props";

export function HeadersSection({ form: { control } }: EditorSectionProps) {
	const { t } = useTranslation();
	const { fields, append, remove } = useFieldArray({
		control,
		name: "headers",
	});
	return (
		<Section
			title={t("editor.headers.title")}
			caption={t("editor.headers.caption")}
		>
			{fields.map(({ id }, index) => (
				<Card key={id}>
					<TextField
						control={control}
						name={`headers.${index}.key`}
						label={t("editor.headers.name")}
						trailing={
							<IconButton
								icon={DeleteIcon}
								tone="secondary"
								label={t("editor.headers.remove")}
								onPress={() => remove(index)}
							/>
						}
					/>
					<TextField
						control={control}
						name={`headers.${index}.value`}
						label={t("editor.headers.value")}
						isSecret
					/>
				</Card>
			))}
			<Button
				label={t("editor.headers.add")}
				icon={AddIcon}
				onPress={() => append({ key: "", value: "" })}
			/>
		</Section>
	);
}
