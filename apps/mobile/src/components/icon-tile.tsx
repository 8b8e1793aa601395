import { View } from "react-native";
import { useUnistyles } from "react-native-unistyles";
import { Icon, type IconGlyph } from "../primitives/icon";
import {
	applyOpacity,
	MIN_GRAPHIC_CONTRAST,
	makeReadable,
	type Tone,
} from "../theme/colors";

interface IconTileProps {
	icon: IconGlyph;
	size?: number;
	tone?: Tone;
	/** Overrides `tone`. */
	tint?: string;
}

/** A bold glyph on a tinted square. */
export function IconTile({
	icon,
	size = 40,
	tone = "accent",
	tint,
}: IconTileProps) {
	const { colors, scheme } = useUnistyles().theme;
	const fill = tint ?? colors.fills[tone];
	const color = makeReadable(fill, scheme, MIN_GRAPHIC_CONTRAST);
	const backgroundColor = applyOpacity(fill, 0.16);
	return (
		<View
			style={{
				width: size,
				height: size,
				borderRadius: size * 0.3,
				alignItems: "center",
				justifyContent: "center",
				backgroundColor,
			}}
		>
			<Icon glyph={icon} size={size * 0.54} color={color} isBold />
		</View>
	);
}
