import { connectionsAtom } from "@palmrack/state";
import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { StyleSheet } from "react-native-unistyles";
import { useGoHomeAction } from "../../actions/navigation";
import { useSheet } from "../../hooks/use-sheet";
import { Icon } from "../../primitives/icon";
import { ServicesIcon } from "../../primitives/icons";
import { Pressable } from "../../primitives/pressable";
import { ServiceSwitcher } from "./service-switcher";

export function ServicesButton({ bottomInset }: { bottomInset: number }) {
	const { t } = useTranslation();
	const { right } = useSafeAreaInsets();
	const { openSheet } = useSheet();
	const goHomeAction = useGoHomeAction();
	if (useAtomValue(connectionsAtom).length === 0) {
		return null;
	}
	return (
		<Pressable
			aria-label={t("navigation.services")}
			accessibilityHint={t("navigation.servicesHint")}
			onPress={() => openSheet(<ServiceSwitcher />)}
			onLongPress={goHomeAction.run}
			style={[styles.button, { bottom: bottomInset, right }]}
		>
			<Icon glyph={ServicesIcon} size={26} tone="onAccent" isBold />
		</Pressable>
	);
}

const styles = StyleSheet.create((theme) => ({
	button: {
		position: "absolute",
		alignItems: "center",
		justifyContent: "center",
		width: theme.layout.servicesButtonSize,
		height: theme.layout.servicesButtonSize,
		margin: theme.spacing(2),
		borderRadius: theme.radius.card,
		backgroundColor: theme.colors.accentFill,
		boxShadow: "0 4px 16px rgba(0, 0, 0, 0.3)",
	},
}));
