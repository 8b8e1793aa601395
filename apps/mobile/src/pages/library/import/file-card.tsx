import {
	getImportQualityName,
	type ImportCandidate,
	type ImportMatch,
} from "@palmrack/models";
import { formatBytes, joinFacts } from "@palmrack/utils";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native-unistyles";
import { OptionRow } from "../../../components/controls/option-row";
import { IconTile } from "../../../components/icon-tile";
import { Row } from "../../../components/row";
import { RowGroup } from "../../../components/section";
import { getGroupTitle } from "../../../labels/library";
import { LinkIcon, QualityIcon, WarningIcon } from "../../../primitives/icons";
import { VStack } from "../../../primitives/stack";
import { Text } from "../../../primitives/text";

interface FileCardProps {
	file: ImportCandidate & { isSelected: boolean };
	onToggle(): void;
	onEditMatch(): void;
	onEditQuality(): void;
}

function describeEntries({ group, entries }: ImportMatch): string {
	return joinFacts(
		group && getGroupTitle(group),
		entries.map(({ number, title }) => `${number}. ${title}`).join(", "),
	);
}

export function FileCard({
	file,
	onToggle,
	onEditMatch,
	onEditQuality,
}: FileCardProps) {
	const { t } = useTranslation();
	const { name, match, sizeBytes, rejections } = file;
	return (
		<VStack style={styles.card}>
			<RowGroup>
				<VStack gap={0.5} style={styles.file}>
					<OptionRow
						type="checkbox"
						label={name}
						description={sizeBytes ? formatBytes(sizeBytes) : undefined}
						isSelected={file.isSelected}
						onPress={match ? onToggle : onEditMatch}
					/>
					{rejections.map((reason) => (
						<Text key={reason} variant="caption" tone="warning">
							{reason}
						</Text>
					))}
				</VStack>
				<Row
					title={match?.item.title ?? t("library.import.noMatch")}
					subtitle={match && describeEntries(match)}
					leading={
						match ? (
							<IconTile icon={LinkIcon} />
						) : (
							<IconTile icon={WarningIcon} tone="warning" />
						)
					}
					hasChevron
					onPress={onEditMatch}
				>
					<Text variant="captionLabel" tone="accent">
						{t(
							match
								? "library.import.changeMatch"
								: "library.import.chooseMatch",
						)}
					</Text>
				</Row>
				<Row
					title={getImportQualityName(file) ?? t("library.import.noQuality")}
					leading={<IconTile icon={QualityIcon} />}
					hasChevron
					onPress={onEditQuality}
				>
					<Text variant="captionLabel" tone="accent">
						{t("library.import.changeQuality")}
					</Text>
				</Row>
			</RowGroup>
		</VStack>
	);
}

const styles = StyleSheet.create((theme) => ({
	card: { paddingVertical: theme.spacing(0.5) },
	file: { paddingVertical: theme.spacing(1.5) },
}));
