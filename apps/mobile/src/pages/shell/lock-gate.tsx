import { preferencesAtom } from "@palmrack/state";
import { useAtomValue } from "jotai";
import {
	type PropsWithChildren,
	useEffect,
	useEffectEvent,
	useLayoutEffect,
	useState,
} from "react";
import { useTranslation } from "react-i18next";
import { AppState, BackHandler, Keyboard, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useLocalAction } from "../../actions/use-local-action";
import { EmptyState } from "../../components/empty-state";
import { GradientBackdrop } from "../../components/screen/backdrop";
import { useHardwareBack } from "../../hooks/use-hardware-back";
import { KeyIcon, LockIcon } from "../../primitives/icons";
import { VStack } from "../../primitives/stack";
import {
	isAuthenticatedAtom,
	isLockedAtom,
	lockIfDelayElapsed,
	recordBackgrounding,
} from "../../runtime/app-lock";
import { useRuntime } from "../../runtime/runtime-context";

function UnlockPrompt() {
	const { t } = useTranslation();
	const unlockAction = useLocalAction({
		label: t("lock.unlock"),
		icon: KeyIcon,
		perform: async ({ store, dependencies: { deviceLock } }) => {
			// Without a device passcode nothing could authenticate, and the owner would be locked out.
			const hasPasscode = await deviceLock.hasPasscode();
			store.set(
				isAuthenticatedAtom,
				!hasPasscode || (await deviceLock.authenticate(t("lock.prompt"))),
			);
		},
	});
	const promptOnce = useEffectEvent(() => {
		Keyboard.dismiss();
		unlockAction.run();
	});
	useEffect(() => promptOnce(), []);
	useHardwareBack(BackHandler.exitApp);
	return (
		<EmptyState
			icon={LockIcon}
			title={t("lock.locked")}
			action={unlockAction}
		/>
	);
}

/** Covers its children while the app is locked or in the app switcher. They stay mounted, so forms and shells survive. */
export function LockGate({ children }: PropsWithChildren) {
	const { store, dependencies } = useRuntime();
	const { appLock } = useAtomValue(preferencesAtom);
	const isLocked = useAtomValue(isLockedAtom);
	const [isActive, setIsActive] = useState(
		AppState.currentState !== "background",
	);
	// A recreated Android activity mounts the app again on the same store, after the "active" event.
	useLayoutEffect(() => lockIfDelayElapsed(store), [store]);
	useEffect(() => {
		const subscription = AppState.addEventListener("change", (appState) => {
			if (appState === "background") {
				recordBackgrounding(store);
			} else if (appState === "active") {
				lockIfDelayElapsed(store);
			}
			setIsActive(appState === "active");
		});
		return () => subscription.remove();
	}, [store]);
	useEffect(
		() => dependencies.deviceLock.setPreviewHidden(appLock),
		[dependencies, appLock],
	);

	const isCovered = isLocked || (appLock && !isActive);
	return (
		<>
			<VStack isFlexible aria-hidden={isCovered}>
				{children}
			</VStack>

			{isCovered && (
				<View style={StyleSheet.absoluteFillObject}>
					<GradientBackdrop />
					{isLocked && <UnlockPrompt />}
				</View>
			)}
		</>
	);
}
