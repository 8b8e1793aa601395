import { getServiceDefinition } from "@palmrack/api";
import { type ErrorLogEntry, errorLogAtom } from "@palmrack/state";
import { formatTimestamp, joinFacts } from "@palmrack/utils";
import Constants from "expo-constants";
import { Image } from "expo-image";
import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import { Notice } from "../../components/notice";
import { Row } from "../../components/row";
import { Screen } from "../../components/screen/screen";
import { ScrollPage } from "../../components/screen/scroll-page";
import { RowGroup, Section } from "../../components/section";
import { ServiceGlyph } from "../../components/services/service-glyph";
import { Button } from "../../primitives/button";
import { CopyIcon } from "../../primitives/icons";
import { VStack } from "../../primitives/stack";
import { Text } from "../../primitives/text";
import { showSuccessToast } from "../../primitives/toast";
import { describeFailure } from "../../runtime/describe-error";
import { useDependencies } from "../../runtime/runtime-context";

const version = Constants.expoConfig?.version;

function formatEntry({
	occurredAt,
	kind,
	code,
	reason,
	status,
}: ErrorLogEntry): string {
	return joinFacts(
		new Date(occurredAt).toISOString(),
		kind,
		code,
		reason,
		status,
	);
}

function ErrorRow({ entry }: { entry: ErrorLogEntry }) {
	const { displayName, authTypes } = getServiceDefinition(entry.kind);
	return (
		<Row
			title={joinFacts(displayName, formatTimestamp(entry.occurredAt))}
			subtitle={describeFailure(entry, authTypes[0])}
			leading={<ServiceGlyph kind={entry.kind} />}
		/>
	);
}

export function AboutPage() {
	const { t } = useTranslation();
	const { clipboard } = useDependencies();
	const entries = useAtomValue(errorLogAtom);
	const copyLog = async () => {
		await clipboard.setText(
			[
				`Palmrack ${version} on ${Platform.OS} ${Platform.Version}`,
				...entries.map(formatEntry),
			].join("\n"),
		);
		showSuccessToast(t("common.copied"));
	};
	return (
		<Screen title={t("settings.about.title")}>
			<ScrollPage>
				<VStack align="center">
					<Image
						source={require("../../../assets/splash-icon.png")}
						style={{ width: 128, height: 128 }}
					/>
					<Text variant="detailTitle">{t("common.appName")}</Text>
					<Text tone="secondary">
						{t("settings.about.version", { version })}
					</Text>
				</VStack>
				<Section
					title={t("settings.about.errors")}
					caption={t("settings.about.errorsHint")}
					trailing={
						<Button
							label={t("common.copy")}
							icon={CopyIcon}
							onPress={copyLog}
						/>
					}
				>
					{entries.length === 0 ? (
						<Notice tone="success" message={t("settings.about.noErrors")} />
					) : (
						<RowGroup>
							{entries.map((entry) => (
								<ErrorRow key={formatEntry(entry)} entry={entry} />
							))}
						</RowGroup>
					)}
				</Section>
			</ScrollPage>
		</Screen>
	);
}
