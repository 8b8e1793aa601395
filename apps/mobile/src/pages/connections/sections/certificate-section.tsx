import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { SegmentedField } from "../../../components/form/select-field";
import { SwitchField } from "../../../components/form/switch-field";
import { Notice } from "../../../components/notice";
import { RowGroup, Section } from "../../../components/section";
import type { EditorSectionProps } from "./section-props";

export function CertificateSection({ form: { control } }: EditorSectionProps) {
	const { t } = useTranslation();
	const [allowSelfSigned, fallbackUrl] = useWatch({
		control,
		name: ["allowSelfSigned", "fallbackUrl"],
	});
	const scopeOptions = [
		{ value: "primary", label: t("services.state.primary") },
		{ value: "fallback", label: t("services.state.fallback") },
		{ value: "both", label: t("editor.certificate.both") },
	];
	return (
		<Section title={t("editor.certificate.title")}>
			<RowGroup>
				<SwitchField
					control={control}
					name="allowSelfSigned"
					label={t("editor.certificate.accept")}
				/>
			</RowGroup>
			{allowSelfSigned && (
				<Notice tone="warning" message={t("editor.certificate.warning")} />
			)}
			{allowSelfSigned && fallbackUrl.trim() !== "" && (
				<SegmentedField
					control={control}
					name="selfSignedScope"
					label={t("editor.certificate.scope")}
					options={scopeOptions}
				/>
			)}
		</Section>
	);
}
