import type { PropsWithChildren } from "react";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { useContentPadding } from "../../hooks/use-layout";
import { spacing } from "../../theme/tokens";
import { useRefreshControl } from "./use-refresh-control";

export interface ScrollPageProps {
	/** Adds pull-to-refresh. */
	onRefresh?(): Promise<unknown>;
	maxWidth?: number;
}

/** A `Screen`'s scrolling column of sections. It keeps a focused field above the keyboard. */
export function ScrollPage({
	onRefresh,
	maxWidth,
	children,
}: PropsWithChildren<ScrollPageProps>) {
	const padding = useContentPadding(maxWidth);
	const refreshControl = useRefreshControl(onRefresh);
	return (
		<KeyboardAwareScrollView
			testID="scroll-page"
			bottomOffset={spacing(8)}
			keyboardShouldPersistTaps="handled"
			refreshControl={refreshControl}
			contentContainerStyle={{ ...padding, flexGrow: 1, gap: spacing(3) }}
		>
			{children}
		</KeyboardAwareScrollView>
	);
}
