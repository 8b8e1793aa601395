import { View, type ViewProps, type ViewStyle } from "react-native";
import { spacing } from "../theme/tokens";

interface StackProps extends ViewProps {
	/** In grid units of 8 points. */
	gap?: number;
	align?: ViewStyle["alignItems"];
	justify?: ViewStyle["justifyContent"];
	/** Takes the remaining space of its parent. */
	isFlexible?: boolean;
	isWrapping?: boolean;
}

/** Lays its children out from top to bottom. */
export function VStack({
	gap = 0,
	align,
	justify,
	isFlexible,
	isWrapping,
	style,
	...props
}: StackProps) {
	const stackStyle: ViewStyle = {
		gap: spacing(gap),
		alignItems: align,
		justifyContent: justify,
		flex: isFlexible ? 1 : undefined,
		flexWrap: isWrapping ? "wrap" : undefined,
	};
	// Hiding a flattened view would detach its native children and attach them to a new parent.
	const isCollapsable = props["aria-hidden"] === undefined;
	return (
		<View collapsable={isCollapsable} style={[stackStyle, style]} {...props} />
	);
}

/** Lays its children out side by side, centred vertically. */
export function HStack({
	gap = 1,
	align = "center",
	style,
	...props
}: StackProps) {
	return (
		<VStack
			gap={gap}
			align={align}
			style={[{ flexDirection: "row" }, style]}
			{...props}
		/>
	);
}
