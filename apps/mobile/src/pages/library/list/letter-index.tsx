import type { LetterIndexEntry } from "@palmrack/models";
import { clamp } from "es-toolkit";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { GestureDetector, usePanGesture } from "react-native-gesture-handler";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { StyleSheet } from "react-native-unistyles";
import { useContentPadding } from "../../../hooks/use-layout";
import { playSelectionHaptic } from "../../../primitives/haptics";
import { Text } from "../../../primitives/text";

export const LETTER_INDEX_WIDTH = 32;
const LETTER_HEIGHT = 20;
const PREVIEW_SIZE = 56;

interface LetterIndexProps {
	entries: LetterIndexEntry[];
	onSelect(itemIndex: number): void;
}

/** The A–Z strip at the edge of a list. A tap, a drag or a screen reader's adjustment selects a letter. */
export function LetterIndex({ entries, onSelect }: LetterIndexProps) {
	const { t } = useTranslation();
	const { paddingTop, paddingBottom } = useContentPadding();
	const { right } = useSafeAreaInsets();
	const [stripHeight, setStripHeight] = useState(
		entries.length * LETTER_HEIGHT,
	);
	const [selectedIndex, setSelectedIndex] = useState(0);
	const [isDragging, setIsDragging] = useState(false);
	const letterHeight = stripHeight / entries.length;
	const selectedLetter = entries[selectedIndex]?.letter;

	const selectEntry = (index: number) => {
		const entry = entries[index];
		if (entry) {
			setSelectedIndex(index);
			playSelectionHaptic();
			onSelect(entry.itemIndex);
		}
	};
	const getIndexAt = (y: number) =>
		clamp(Math.floor(y / letterHeight), 0, entries.length - 1);
	const gesture = usePanGesture({
		testID: "letter-index",
		disableReanimated: true,
		minDistance: 0,
		onBegin: ({ y }) => {
			setIsDragging(true);
			selectEntry(getIndexAt(y));
		},
		onUpdate: ({ y }) => {
			if (getIndexAt(y) !== selectedIndex) {
				selectEntry(getIndexAt(y));
			}
		},
		onFinalize: () => setIsDragging(false),
	});

	return (
		<View
			style={[
				styles.container,
				{ top: paddingTop, bottom: paddingBottom, right },
			]}
		>
			<GestureDetector gesture={gesture}>
				<View
					accessible
					accessibilityRole="adjustable"
					aria-label={t("library.letterIndex")}
					aria-valuetext={selectedLetter}
					accessibilityActions={[{ name: "increment" }, { name: "decrement" }]}
					onAccessibilityAction={({ nativeEvent }) =>
						selectEntry(
							selectedIndex + (nativeEvent.actionName === "increment" ? 1 : -1),
						)
					}
					onLayout={({ nativeEvent }) =>
						setStripHeight(nativeEvent.layout.height)
					}
					style={styles.strip}
				>
					{entries.map(({ letter }) => (
						<View key={letter} style={styles.letter}>
							<Text
								variant="captionLabel"
								tone="accent"
								allowFontScaling={false}
							>
								{letter}
							</Text>
						</View>
					))}
					{isDragging && (
						<View
							style={[
								styles.preview,
								{
									top: (selectedIndex + 0.5) * letterHeight - PREVIEW_SIZE / 2,
								},
							]}
						>
							<Text
								variant="detailTitle"
								tone="onAccent"
								allowFontScaling={false}
							>
								{selectedLetter}
							</Text>
						</View>
					)}
				</View>
			</GestureDetector>
		</View>
	);
}

const styles = StyleSheet.create((theme) => ({
	container: {
		position: "absolute",
		justifyContent: "center",
		pointerEvents: "box-none",
	},
	strip: {
		flexShrink: 1,
		width: theme.layout.touchTarget,
		alignItems: "flex-end",
	},
	letter: {
		flexShrink: 1,
		width: LETTER_INDEX_WIDTH,
		height: LETTER_HEIGHT,
		alignItems: "center",
		justifyContent: "center",
	},
	preview: {
		position: "absolute",
		right: LETTER_INDEX_WIDTH + theme.spacing(2),
		width: PREVIEW_SIZE,
		height: PREVIEW_SIZE,
		alignItems: "center",
		justifyContent: "center",
		borderRadius: theme.radius.card,
		backgroundColor: theme.colors.accentFill,
	},
}));
