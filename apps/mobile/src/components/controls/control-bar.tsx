import type { PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useSheet } from "../../hooks/use-sheet";
import { Icon, type IconGlyph } from "../../primitives/icon";
import {
	AscendingIcon,
	DescendingIcon,
	FilterIcon,
} from "../../primitives/icons";
import { Pressable } from "../../primitives/pressable";
import { Text } from "../../primitives/text";
import { spacing } from "../../theme/tokens";
import { Sheet } from "../sheet/sheet";
import { OptionList, OptionSheet, type SelectionProps } from "./option-list";
import type { Option } from "./option-row";
import { SegmentedControl } from "./segmented-control";

/** The row of chips above a list. It scrolls sideways when they do not fit. */
export function ControlBar({ children }: PropsWithChildren) {
	return (
		<ScrollView
			horizontal
			showsHorizontalScrollIndicator={false}
			keyboardShouldPersistTaps="handled"
			style={styles.bar}
			contentContainerStyle={{ gap: spacing(1) }}
		>
			{children}
		</ScrollView>
	);
}

interface ChipProps {
	label?: string;
	icon?: IconGlyph;
	accessibilityLabel?: string;
	isSelected?: boolean;
	onPress(): void;
}

export function Chip({
	label,
	icon,
	accessibilityLabel,
	isSelected,
	onPress,
}: ChipProps) {
	const tone = isSelected ? "onAccent" : "text";
	return (
		<Pressable
			aria-label={accessibilityLabel}
			aria-selected={isSelected}
			onPress={onPress}
			style={styles.touchTarget}
		>
			<View style={[styles.chip, isSelected && styles.selectedChip]}>
				{icon && <Icon glyph={icon} size={18} tone={tone} />}
				{label ? (
					<Text variant="label" tone={tone} numberOfLines={1}>
						{label}
					</Text>
				) : null}
			</View>
		</Pressable>
	);
}

/** A chip that opens a sheet of `options`. It is highlighted unless the first is selected. */
export function FilterChip<Value extends string | number>({
	icon = FilterIcon,
	...props
}: SelectionProps<Value> & { title: string; icon?: IconGlyph }) {
	const { openSheet } = useSheet();
	const selectedIndex = props.options.findIndex(
		(option) => option.value === props.value,
	);
	const label = props.options[selectedIndex]?.label ?? props.title;
	return (
		<Chip
			label={label}
			icon={icon}
			accessibilityLabel={`${props.title}: ${label}`}
			isSelected={selectedIndex > 0}
			onPress={() => openSheet(<OptionSheet {...props} />)}
		/>
	);
}

export interface SortOrder<Key> {
	key: Key;
	direction: "ascending" | "descending";
}

interface SortChipProps<Key> {
	options: readonly Option<Key>[];
	value: SortOrder<Key>;
	onChange(order: SortOrder<Key>): void;
}

export function SortChip<Key extends string>({
	options,
	value,
	onChange,
}: SortChipProps<Key>) {
	const { t } = useTranslation();
	const { openSheet, closeSheet } = useSheet();
	const label = options.find((option) => option.value === value.key)?.label;
	const directionOptions = (["ascending", "descending"] as const).map(
		(direction) => ({ value: direction, label: t(`common.${direction}`) }),
	);
	const changeOrder = (changes: Partial<SortOrder<Key>>) => {
		closeSheet();
		onChange({ ...value, ...changes });
	};
	const openOptions = () =>
		openSheet(
			<Sheet title={t("common.sortBy")}>
				<SegmentedControl
					options={directionOptions}
					value={value.direction}
					onChange={(direction) => changeOrder({ direction })}
				/>
				<OptionList
					options={options}
					value={value.key}
					onChange={(key) => changeOrder({ key })}
				/>
			</Sheet>,
		);
	return (
		<Chip
			label={label}
			icon={value.direction === "ascending" ? AscendingIcon : DescendingIcon}
			accessibilityLabel={`${t("common.sortBy")}: ${label}`}
			onPress={openOptions}
		/>
	);
}

const styles = StyleSheet.create((theme) => ({
	bar: { flexGrow: 0, marginVertical: theme.spacing(-0.5) },
	touchTarget: {
		justifyContent: "center",
		minHeight: theme.layout.touchTarget,
	},
	chip: {
		flexDirection: "row",
		alignItems: "center",
		justifyContent: "center",
		gap: theme.spacing(1),
		minWidth: theme.layout.touchTarget,
		minHeight: 36,
		paddingHorizontal: theme.spacing(1.5),
		borderRadius: theme.radius.control,
		backgroundColor: theme.colors.fill,
	},
	selectedChip: { backgroundColor: theme.colors.accentFill },
}));
