/** Returns `multiplier` grid units of 8 points. */
export function spacing(multiplier: number): number {
	return multiplier * 8;
}

export const radius = { control: 8, card: 16, pill: 999 };

export const layout = {
	touchTarget: 44,
	headerHeight: 56,
	tabBarHeight: 60,
	servicesButtonSize: 56,
	contentMaxWidth: 760,
	sheetMaxWidth: 600,
	tabletMinWidth: 768,
};

export const FADE_DURATION_MS = 200;

export const fonts = {
	regular: "Rubik_400Regular",
	medium: "Rubik_500Medium",
	semiBold: "Rubik_600SemiBold",
};
