import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native-unistyles";
import { useInterval } from "usehooks-ts";
import { playSelectionHaptic } from "../../../primitives/haptics";
import { Icon, type IconGlyph } from "../../../primitives/icon";
import {
	ArrowDownKeyIcon,
	ArrowLeftKeyIcon,
	ArrowRightKeyIcon,
	ArrowUpKeyIcon,
	KeyboardIcon,
} from "../../../primitives/icons";
import { Pressable } from "../../../primitives/pressable";
import { HStack, VStack } from "../../../primitives/stack";
import { Text } from "../../../primitives/text";
import type { TerminalInput } from "./use-terminal-input";

const REPEAT_DELAY_MS = 350;
const REPEAT_INTERVAL_MS = 60;

const ARROW_KEYS = [
	{ key: "left", icon: ArrowLeftKeyIcon },
	{ key: "down", icon: ArrowDownKeyIcon },
	{ key: "up", icon: ArrowUpKeyIcon },
	{ key: "right", icon: ArrowRightKeyIcon },
] as const;

interface KeyProps {
	label: string;
	/** Replaces the visible label. */
	icon?: IconGlyph;
	isSelected?: boolean;
	/** Calls `onPress` repeatedly while the key is held. */
	isRepeatable?: boolean;
	onPress(): void;
}

function Key({ label, icon, isSelected, isRepeatable, onPress }: KeyProps) {
	const [isRepeating, setIsRepeating] = useState(false);
	useInterval(onPress, isRepeating ? REPEAT_INTERVAL_MS : null);
	const tone = isSelected ? "onAccent" : "text";
	const handlePress = () => {
		playSelectionHaptic();
		onPress();
	};
	const startRepeating = () => {
		onPress();
		setIsRepeating(true);
	};
	return (
		<Pressable
			aria-label={label}
			aria-selected={isSelected}
			onPress={handlePress}
			delayLongPress={REPEAT_DELAY_MS}
			onLongPress={isRepeatable ? startRepeating : undefined}
			onPressOut={() => setIsRepeating(false)}
			style={styles.touchTarget}
		>
			<VStack
				align="center"
				justify="center"
				style={[styles.key, isSelected && styles.selectedKey]}
			>
				{icon ? (
					<Icon glyph={icon} size={20} tone={tone} />
				) : (
					<Text
						variant="label"
						tone={tone}
						numberOfLines={1}
						maxFontSizeMultiplier={1.2}
					>
						{label}
					</Text>
				)}
			</VStack>
		</Pressable>
	);
}

/** The keys that a soft keyboard lacks. */
export function KeyBar({ input }: { input: TerminalInput }) {
	const { t } = useTranslation();
	const { isKeyboardOpen } = input;
	return (
		<HStack role="toolbar" gap={0} style={styles.bar}>
			<Key
				label={t("ssh.keys.escape")}
				onPress={() => input.sendKey("escape")}
			/>
			<Key label={t("ssh.keys.tab")} onPress={() => input.sendKey("tab")} />
			<Key
				label={t("ssh.keys.control")}
				isSelected={input.isControlPressed}
				onPress={input.toggleControl}
			/>
			{ARROW_KEYS.map(({ key, icon }) => (
				<Key
					key={key}
					label={t(`ssh.keys.${key}`)}
					icon={icon}
					isRepeatable
					onPress={() => input.sendKey(key)}
				/>
			))}
			<Key
				label={t(isKeyboardOpen ? "common.hide" : "common.show", {
					label: t("ssh.keys.keyboard"),
				})}
				icon={KeyboardIcon}
				onPress={() => input.setIsKeyboardOpen(!isKeyboardOpen)}
			/>
		</HStack>
	);
}

const styles = StyleSheet.create((theme) => ({
	bar: { marginHorizontal: theme.spacing(-0.25) },
	// The gap between two keys belongs to their touch targets.
	touchTarget: { flex: 1, paddingHorizontal: theme.spacing(0.25) },
	key: {
		height: theme.layout.touchTarget,
		borderRadius: theme.radius.control,
		backgroundColor: theme.colors.fill,
	},
	selectedKey: { backgroundColor: theme.colors.accentFill },
}));
