import {
	Pressable as NativePressable,
	type PressableProps as NativePressableProps,
	type StyleProp,
	type ViewStyle,
} from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { playImpactHaptic } from "./haptics";

export interface PressableProps
	extends Omit<NativePressableProps, "style" | "onPress" | "onLongPress"> {
	style?: StyleProp<ViewStyle>;
	onPress?(): void;
	onLongPress?(): void;
}

export function Pressable({
	style,
	onPress,
	onLongPress,
	disabled,
	...props
}: PressableProps) {
	const handleLongPress = () => {
		playImpactHaptic();
		onLongPress?.();
	};
	return (
		<NativePressable
			role="button"
			disabled={disabled}
			onPress={() => onPress?.()}
			onLongPress={onLongPress && handleLongPress}
			style={({ pressed }) => [
				style,
				pressed && styles.pressed,
				disabled && styles.disabled,
			]}
			{...props}
		/>
	);
}

const styles = StyleSheet.create({
	pressed: { opacity: 0.65, transform: [{ scale: 0.98 }] },
	disabled: { opacity: 0.4 },
});
