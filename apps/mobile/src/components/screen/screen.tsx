import { preferencesAtom } from "@palmrack/state";
import { BlurTargetView } from "expo-blur";
import { useAtomValue } from "jotai";
import { type ComponentRef, type ReactNode, useRef, useState } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { StyleSheet } from "react-native-unistyles";
import { BarInsetsContext } from "../../hooks/use-layout";
import { BlurTargetContext } from "../../primitives/blur-background";
import { layout } from "../../theme/tokens";
import { ServicesButton } from "../services/services-button";
import { GradientBackdrop } from "./backdrop";
import { Header, type HeaderProps } from "./header";

export interface ScreenProps extends HeaderProps {
	backdrop?: ReactNode;
	/** Pinned to the bottom edge. It pads itself for the home bar. */
	bottomBar?: ReactNode;
	hasServicesButton?: boolean;
	/** Extends under both bars; `useContentPadding` and `useBarInsets` give the room to leave. */
	children: ReactNode;
}

export function Screen({
	backdrop,
	bottomBar,
	hasServicesButton = true,
	children,
	...headerProps
}: ScreenProps) {
	const safeArea = useSafeAreaInsets();
	const { classicLayout } = useAtomValue(preferencesAtom);
	const blurTargetRef = useRef<ComponentRef<typeof View>>(null);
	const [headerHeight, setHeaderHeight] = useState(
		safeArea.top + layout.headerHeight,
	);
	const [bottomBarHeight, setBottomBarHeight] = useState(
		safeArea.bottom + layout.tabBarHeight,
	);
	const barInsets = {
		top: headerHeight,
		bottom: bottomBar ? bottomBarHeight : safeArea.bottom,
	};
	return (
		<BlurTargetContext value={blurTargetRef}>
			<View style={styles.screen}>
				<BlurTargetView ref={blurTargetRef} style={{ flex: 1 }}>
					{backdrop ?? <GradientBackdrop />}
					<BarInsetsContext value={barInsets}>{children}</BarInsetsContext>
				</BlurTargetView>
				<View
					style={styles.header}
					onLayout={({ nativeEvent }) =>
						setHeaderHeight(nativeEvent.layout.height)
					}
				>
					<Header {...headerProps} />
				</View>
				{bottomBar && (
					<View
						style={styles.bottomBar}
						onLayout={({ nativeEvent }) =>
							setBottomBarHeight(nativeEvent.layout.height)
						}
					>
						{bottomBar}
					</View>
				)}
				{hasServicesButton && !classicLayout && (
					<ServicesButton bottomInset={barInsets.bottom} />
				)}
			</View>
		</BlurTargetContext>
	);
}

const styles = StyleSheet.create({
	screen: { flex: 1 },
	header: { position: "absolute", top: 0, left: 0, right: 0 },
	bottomBar: { position: "absolute", bottom: 0, left: 0, right: 0 },
});
