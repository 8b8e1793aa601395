import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { SegmentedField } from "../../../components/form/select-field";
import { TextField } from "../../../components/form/text-field";
import { Section } from "../../../components/section";
import { Card } from "../../../primitives/card";
import { needsUsername } from "../connection-form-schema";
import { PrivateKeyField } from "../private-key/private-key-field";
import type { EditorSectionProps } from "./section-props";

export function CredentialsSection({
	form: { control },
	target: { definition },
}: EditorSectionProps) {
	const { t } = useTranslation();
	const authType = useWatch({ control, name: "authType" });
	const authTypeOptions = definition.authTypes.map((value) => ({
		value,
		label: t(`editor.credentials.types.${value}`),
	}));
	return (
		<Section title={t("editor.credentials.title")}>
			<Card>
				{authTypeOptions.length > 1 && (
					<SegmentedField
						control={control}
						name="authType"
						label={t("editor.credentials.method")}
						options={authTypeOptions}
					/>
				)}
				{needsUsername(definition, authType) && (
					<TextField
						control={control}
						name="username"
						label={t("editor.credentials.username")}
						autoComplete="username"
					/>
				)}
				{authType === "sshKey" ? (
					<PrivateKeyField control={control} />
				) : (
					<TextField
						control={control}
						name="secret"
						label={t(`editor.credentials.types.${authType}`)}
						hint={t(`kinds.${definition.kind}.credentialHint`)}
						isSecret
					/>
				)}
			</Card>
		</Section>
	);
}
