import type { Icon as IconsaxIcon } from "iconsax-react-nativejs";
import { useUnistyles } from "react-native-unistyles";
import type { Tone } from "../theme/colors";

export type IconGlyph = IconsaxIcon;

interface IconProps {
	glyph: IconGlyph;
	size?: number;
	tone?: Tone;
	/** Overrides `tone`. */
	color?: string;
	isBold?: boolean;
}

export function Icon({
	glyph: Glyph,
	size = 22,
	tone = "text",
	color,
	isBold,
}: IconProps) {
	const { theme } = useUnistyles();
	return (
		<Glyph
			size={size}
			color={color ?? theme.colors[tone]}
			variant={isBold ? "Bold" : "Linear"}
		/>
	);
}
