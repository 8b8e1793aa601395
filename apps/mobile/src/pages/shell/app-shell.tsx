import { Rubik_400Regular } from "@expo-google-fonts/rubik/400Regular";
import { Rubik_500Medium } from "@expo-google-fonts/rubik/500Medium";
import { Rubik_600SemiBold } from "@expo-google-fonts/rubik/600SemiBold";
import { BlurTargetView } from "expo-blur";
import { useFonts } from "expo-font";
import { SplashScreen } from "expo-router";
import { useAtomValue } from "jotai";
import {
	type ComponentRef,
	type PropsWithChildren,
	useEffect,
	useRef,
} from "react";
import type { View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { ConfirmationHost } from "../../components/sheet/confirmation-host";
import { SheetHost } from "../../components/sheet/sheet-host";
import { useAppliedTheme } from "../../hooks/use-applied-theme";
import { BlurTargetContext } from "../../primitives/blur-background";
import { VStack } from "../../primitives/stack";
import { ToastHost } from "../../primitives/toast";
import { useConnectionMonitor } from "../../queries/connection-monitor";
import { confirmationAtom, sheetAtom } from "../../runtime/overlays";
import { useDependencies } from "../../runtime/runtime-context";
import { LockGate } from "./lock-gate";
import { ShortcutListener } from "./shortcut-listener";
import { ThemeProviders } from "./theme-providers";

/** Stacks the screens, the sheet and the confirmation. A screen reader reaches only the top one. */
function OverlayStack({ children }: PropsWithChildren) {
	const blurTargetRef = useRef<ComponentRef<typeof View>>(null);
	const isSheetOpen = useAtomValue(sheetAtom)?.isClosing === false;
	const isConfirming = useAtomValue(confirmationAtom) !== undefined;
	return (
		<VStack isFlexible>
			<VStack isFlexible aria-hidden={isConfirming}>
				<BlurTargetView ref={blurTargetRef} style={{ flex: 1 }}>
					<VStack isFlexible aria-hidden={isSheetOpen}>
						{children}
					</VStack>
				</BlurTargetView>
				<BlurTargetContext value={blurTargetRef}>
					<SheetHost />
				</BlurTargetContext>
			</VStack>
			<ConfirmationHost />
		</VStack>
	);
}

/** Runs at launch, because the receiving app can still read a shared file after the share sheet has closed. */
function useTemporaryFileCleanup(): void {
	const { fileAccess } = useDependencies();
	useEffect(() => {
		fileAccess.removeTemporaryFiles();
	}, [fileAccess]);
}

export function AppShell({ children }: PropsWithChildren) {
	const [areFontsLoaded, fontError] = useFonts({
		Rubik_400Regular,
		Rubik_500Medium,
		Rubik_600SemiBold,
	});
	const isReady = areFontsLoaded || fontError !== null;
	useAppliedTheme();
	useConnectionMonitor();
	useTemporaryFileCleanup();
	useEffect(() => {
		if (isReady) {
			void SplashScreen.hideAsync();
		}
	}, [isReady]);
	if (!isReady) {
		return null;
	}
	return (
		<GestureHandlerRootView>
			<KeyboardProvider>
				<ThemeProviders>
					<LockGate>
						<OverlayStack>{children}</OverlayStack>
						<ToastHost />
						<ShortcutListener />
					</LockGate>
				</ThemeProviders>
			</KeyboardProvider>
		</GestureHandlerRootView>
	);
}
