import type { DashboardPage } from "@palmrack/models";
import { StyleSheet } from "react-native-unistyles";
import { ActionButton, ActionIconButton } from "../../components/action-button";
import { BottomBar } from "../../components/screen/bottom-bar";
import { useHardwareBack } from "../../hooks/use-hardware-back";
import { HStack } from "../../primitives/stack";
import {
	useAddPageAction,
	useAddWidgetAction,
	useRemovePageAction,
} from "./edit-actions";

interface EditBarProps {
	page: DashboardPage;
	onSelectPage(pageIndex: number): void;
	onDone(): void;
}

export function EditBar({ page, onSelectPage, onDone }: EditBarProps) {
	useHardwareBack(onDone);
	const addWidgetAction = useAddWidgetAction(page.id);
	const addPageAction = useAddPageAction(onSelectPage);
	const removePageAction = useRemovePageAction(page);
	return (
		<BottomBar>
			<HStack isWrapping style={styles.content}>
				<ActionButton action={addWidgetAction} variant="primary" isFlexible />
				<ActionButton action={addPageAction} isFlexible />
				<ActionIconButton action={removePageAction} isFilled />
			</HStack>
		</BottomBar>
	);
}

const styles = StyleSheet.create((theme) => ({
	content: {
		paddingHorizontal: theme.spacing(2),
		paddingVertical: theme.spacing(1),
	},
}));
