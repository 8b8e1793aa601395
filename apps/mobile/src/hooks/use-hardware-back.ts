import { useEffect, useEffectEvent } from "react";
import { BackHandler } from "react-native";

/** Handles Android's back button while the component is mounted. The latest mounted handler wins. */
export function useHardwareBack(onBack: () => void): void {
	const handleBackPress = useEffectEvent(() => {
		onBack();
		return true;
	});
	useEffect(() => {
		const subscription = BackHandler.addEventListener("hardwareBackPress", () =>
			handleBackPress(),
		);
		return () => subscription.remove();
	}, []);
}
