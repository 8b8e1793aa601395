import type { RemoteTerminal } from "@palmrack/api";
import { terminalFontSizeAtom } from "@palmrack/state";
import { noop } from "es-toolkit";
import { useAtomValue } from "jotai";
import { useEffect, useState, useSyncExternalStore } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import { StyleSheet, useUnistyles } from "react-native-unistyles";
import { useIsVisible } from "../../../hooks/use-is-visible";
import { useSheet } from "../../../hooks/use-sheet";
import { Button } from "../../../primitives/button";
import { playImpactHaptic } from "../../../primitives/haptics";
import { MoveDownIcon } from "../../../primitives/icons";
import { terminalPalettes } from "../../../theme/terminal-palettes";
import { CharacterMeasurer } from "./character-measurer";
import { ClipboardSheet } from "./clipboard-sheet";
import { TerminalGrid } from "./terminal-grid";
import { useScrollGesture } from "./use-scroll-gesture";

const LINE_HEIGHT_RATIO = 1.3;

interface TerminalViewportProps {
	terminal: RemoteTerminal;
	onPress(): void;
}

/** Draws the terminal, and resizes it to as many cells as fit. */
export function TerminalViewport({ terminal, onPress }: TerminalViewportProps) {
	const { t } = useTranslation();
	const { openSheet } = useSheet();
	const palette = terminalPalettes[useUnistyles().theme.scheme];
	const frame = useSyncExternalStore(
		useIsVisible() ? terminal.subscribe : () => noop,
		terminal.getFrame,
	);
	const fontSize = useAtomValue(terminalFontSizeAtom);
	const [area, setArea] = useState({ width: 0, height: 0 });
	const [cellWidth, setCellWidth] = useState(0);
	const cellHeight = Math.round(fontSize * LINE_HEIGHT_RATIO);
	const scrollGesture = useScrollGesture(cellHeight, (lineCount) =>
		terminal.emulator.scrollLines(lineCount),
	);

	useEffect(() => {
		// Both are 0 before the first layout, and while the tab is hidden.
		if (cellWidth > 0 && area.height >= cellHeight) {
			terminal.resize({
				columnCount: Math.floor(area.width / cellWidth),
				rowCount: Math.floor(area.height / cellHeight),
			});
		}
	}, [terminal, area, cellWidth, cellHeight]);

	const openClipboardSheet = () => {
		playImpactHaptic();
		openSheet(<ClipboardSheet terminal={terminal} />);
	};

	return (
		<View style={[styles.viewport, { backgroundColor: palette.background }]}>
			<CharacterMeasurer fontSize={fontSize} onMeasure={setCellWidth} />
			<GestureDetector gesture={scrollGesture}>
				<Pressable
					testID="terminal"
					accessibilityHint={t("ssh.terminal.hint")}
					onLayout={({ nativeEvent }) => setArea(nativeEvent.layout)}
					onPress={onPress}
					onLongPress={openClipboardSheet}
					style={styles.grid}
				>
					<TerminalGrid
						frame={frame}
						cell={{ fontSize, width: cellWidth, height: cellHeight }}
						palette={palette}
					/>
				</Pressable>
			</GestureDetector>
			{frame.isScrolledBack && (
				<View style={styles.latestButton}>
					<Button
						label={t("ssh.terminal.latest")}
						icon={MoveDownIcon}
						variant="primary"
						onPress={() => terminal.emulator.scrollToBottom()}
					/>
				</View>
			)}
		</View>
	);
}

const styles = StyleSheet.create((theme) => ({
	viewport: {
		flex: 1,
		overflow: "hidden",
		padding: theme.spacing(1.5),
		borderRadius: theme.radius.card,
	},
	grid: { flex: 1 },
	latestButton: {
		position: "absolute",
		right: theme.spacing(1),
		bottom: theme.spacing(1),
	},
}));
