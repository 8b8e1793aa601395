import BottomSheet, { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import { usePathname } from "expo-router";
import { useAtomValue, useSetAtom, useStore } from "jotai";
import { useEffect, useRef, useState } from "react";
import { useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { StyleSheet, useUnistyles } from "react-native-unistyles";
import { useTimeout } from "usehooks-ts";
import { useSheet } from "../../hooks/use-sheet";
import { BlurBackground } from "../../primitives/blur-background";
import { IsInSheetContext } from "../../primitives/text-input";
import {
	confirmDiscard,
	hasUnsavedSheetInputAtom,
	type OpenSheet,
	sheetAtom,
} from "../../runtime/overlays";
import { FADE_DURATION_MS, layout, spacing } from "../../theme/tokens";
import { Scrim } from "./scrim";

function SheetBackground() {
	return (
		<View style={styles.background}>
			<BlurBackground />
		</View>
	);
}

function PresentedSheet({ sheet }: { sheet: OpenSheet }) {
	const { colors } = useUnistyles().theme;
	const store = useStore();
	const setSheet = useSetAtom(sheetAtom);
	const hasUnsavedInput = useAtomValue(hasUnsavedSheetInputAtom);
	const { closeSheet } = useSheet();
	const { top, bottom } = useSafeAreaInsets();
	const { width } = useWindowDimensions();
	const sheetRef = useRef<BottomSheet>(null);
	const pathname = usePathname();
	const [initialPathname] = useState(pathname);

	const removeSheet = () =>
		setSheet((current) => (current?.id === sheet.id ? undefined : current));
	const dismissSheet = async () => {
		if (!hasUnsavedInput || (await confirmDiscard(store))) {
			closeSheet();
		}
	};

	// A sheet belongs to the screen that opened it.
	const isClosing = sheet.isClosing || pathname !== initialPathname;
	useEffect(() => {
		if (isClosing) {
			sheetRef.current?.close({ duration: FADE_DURATION_MS });
		}
	}, [isClosing]);
	// `onClose` is not called for a sheet that closes before its first layout.
	useTimeout(removeSheet, isClosing ? FADE_DURATION_MS : null);

	return (
		<View
			testID="sheet"
			accessibilityViewIsModal={!isClosing}
			aria-hidden={isClosing}
			onAccessibilityEscape={dismissSheet}
			style={[StyleSheet.absoluteFillObject, isClosing && styles.closing]}
		>
			{!isClosing && <Scrim onDismiss={dismissSheet} />}
			<BottomSheet
				ref={sheetRef}
				accessible={false}
				topInset={top + spacing(3)}
				enablePanDownToClose={!hasUnsavedInput}
				keyboardBlurBehavior="restore"
				backgroundComponent={SheetBackground}
				handleIndicatorStyle={{
					width: spacing(4),
					backgroundColor: colors.secondary,
				}}
				style={{
					marginHorizontal: Math.max(0, (width - layout.sheetMaxWidth) / 2),
				}}
				onClose={removeSheet}
			>
				<BottomSheetScrollView
					keyboardShouldPersistTaps="handled"
					contentContainerStyle={{
						paddingHorizontal: spacing(2),
						paddingBottom: bottom + spacing(2),
					}}
				>
					<IsInSheetContext value>{sheet.content}</IsInSheetContext>
				</BottomSheetScrollView>
			</BottomSheet>
		</View>
	);
}

export function SheetHost() {
	const sheet = useAtomValue(sheetAtom);
	return sheet ? <PresentedSheet key={sheet.id} sheet={sheet} /> : null;
}

const styles = StyleSheet.create((theme) => ({
	// The second tap of a double tap would repeat the action that closed the sheet.
	closing: { pointerEvents: "box-only" },
	background: {
		...StyleSheet.absoluteFillObject,
		overflow: "hidden",
		borderTopLeftRadius: theme.radius.card,
		borderTopRightRadius: theme.radius.card,
	},
}));
