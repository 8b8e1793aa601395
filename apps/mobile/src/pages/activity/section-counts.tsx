import { formatCount } from "@palmrack/utils";
import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native-unistyles";
import { Pressable } from "../../primitives/pressable";
import { HStack } from "../../primitives/stack";
import { Text } from "../../primitives/text";
import { getSectionHref, type SectionId, sectionIds } from "./sections";

/** One figure for each section, which opens it. */
export function SectionCounts({
	counts,
}: {
	counts: Record<SectionId, number>;
}) {
	const { t } = useTranslation();
	const router = useRouter();
	return (
		<HStack isWrapping>
			{sectionIds.map((sectionId) => (
				<Pressable
					key={sectionId}
					onPress={() => router.navigate(getSectionHref(sectionId))}
					style={styles.figure}
				>
					<Text
						variant="screenTitle"
						tone={
							sectionId === "attention" && counts.attention > 0
								? "warning"
								: "text"
						}
						isNumeric
					>
						{formatCount(counts[sectionId])}
					</Text>
					<Text variant="caption" tone="secondary">
						{t(`activity.sections.${sectionId}.label`)}
					</Text>
				</Pressable>
			))}
		</HStack>
	);
}

const styles = StyleSheet.create((theme) => ({
	figure: {
		flexGrow: 1,
		minWidth: theme.spacing(8),
		minHeight: theme.layout.touchTarget,
	},
}));
