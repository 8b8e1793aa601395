import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native-unistyles";
import { Icon } from "../../../primitives/icon";
import { IconButton } from "../../../primitives/icon-button";
import { ChevronIcon, HomeIcon, ServerIcon } from "../../../primitives/icons";
import { Pressable } from "../../../primitives/pressable";
import { HStack } from "../../../primitives/stack";
import { Text } from "../../../primitives/text";
import { HOME_DIRECTORY_PATH } from "../../../queries/ssh/resources";

interface BreadcrumbsProps {
	path: string;
	onSelect(path: string): void;
}

/** Returns each directory below the root, down to `path`. */
function listSegments(path: string): { name: string; path: string }[] {
	const names = path.split("/").slice(1).filter(Boolean);
	return names.map((name, index) => ({
		name,
		path: `/${names.slice(0, index + 1).join("/")}`,
	}));
}

export function Breadcrumbs({ path, onSelect }: BreadcrumbsProps) {
	const { t } = useTranslation();
	return (
		<HStack align="flex-start">
			<HStack gap={0} isFlexible isWrapping>
				<IconButton
					icon={ServerIcon}
					tone={path === "/" ? "text" : "accent"}
					label={t("ssh.files.root")}
					onPress={() => onSelect("/")}
				/>
				{listSegments(path).map((segment) => (
					<Pressable
						key={segment.path}
						aria-label={t("ssh.files.goTo", { name: segment.name })}
						onPress={() => onSelect(segment.path)}
						style={styles.segment}
					>
						<Icon glyph={ChevronIcon} size={14} tone="secondary" />
						<Text
							variant="rowTitle"
							tone={segment.path === path ? "text" : "accent"}
							numberOfLines={1}
							style={styles.name}
						>
							{segment.name}
						</Text>
					</Pressable>
				))}
			</HStack>
			<IconButton
				icon={HomeIcon}
				tone="secondary"
				label={t("ssh.files.home")}
				onPress={() => onSelect(HOME_DIRECTORY_PATH)}
			/>
		</HStack>
	);
}

const styles = StyleSheet.create((theme) => ({
	segment: {
		flexDirection: "row",
		alignItems: "center",
		gap: theme.spacing(1),
		minWidth: theme.layout.touchTarget,
		maxWidth: "100%",
		minHeight: theme.layout.touchTarget,
		paddingRight: theme.spacing(1),
	},
	name: { flexShrink: 1 },
}));
