import type { RemoteTerminal } from "@palmrack/api";
import { useWindowDimensions, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { StyleSheet } from "react-native-unistyles";
import { ResourceView } from "../../../components/resource/resource-view";
import type { ConnectionProps } from "../../../components/services/service-tab";
import { useBarInsets } from "../../../hooks/use-layout";
import { Skeleton } from "../../../primitives/skeleton";
import { VStack } from "../../../primitives/stack";
import { useTerminal } from "../../../queries/ssh/use-terminal";
import { spacing } from "../../../theme/tokens";
import { LiveVitals } from "../live-vitals";
import { KeyBar } from "./key-bar";
import { KeyboardInput } from "./keyboard-input";
import { StatusNotice } from "./status-notice";
import { TerminalViewport } from "./terminal-viewport";
import { useTerminalInput } from "./use-terminal-input";

/** With less room, as on a phone in landscape, the vitals give way to the terminal. */
const MIN_HEIGHT_FOR_VITALS = 320;

function InteractiveTerminal({
	connection,
	terminal,
}: ConnectionProps & { terminal: RemoteTerminal }) {
	const input = useTerminalInput(terminal);
	return (
		<VStack isFlexible gap={1}>
			<TerminalViewport
				terminal={terminal}
				onPress={() => input.setIsKeyboardOpen(true)}
			/>
			<StatusNotice connection={connection} terminal={terminal} />
			<KeyBar input={input} />
			<KeyboardInput input={input} />
		</VStack>
	);
}

export function TerminalTab({ connection }: ConnectionProps) {
	const terminalState = useTerminal(connection);
	const { left, right } = useSafeAreaInsets();
	const barInsets = useBarInsets();
	// Not animated, so the remote program redraws once for each change of the keyboard.
	const keyboardHeight = useKeyboardState(({ isVisible, height }) =>
		isVisible ? height : 0,
	);
	const bottomInset = Math.max(barInsets.bottom, keyboardHeight);
	const contentHeight =
		useWindowDimensions().height - barInsets.top - bottomInset;
	return (
		<View
			style={[
				styles.content,
				{
					marginTop: barInsets.top,
					marginBottom: bottomInset,
					marginLeft: left,
					marginRight: right,
				},
			]}
		>
			{contentHeight >= MIN_HEIGHT_FOR_VITALS && (
				<View style={styles.vitals}>
					<LiveVitals connectionId={connection.id} />
				</View>
			)}
			<ResourceView
				state={terminalState}
				skeleton={<Skeleton height={spacing(20)} />}
			>
				{(terminal) => (
					<InteractiveTerminal connection={connection} terminal={terminal} />
				)}
			</ResourceView>
		</View>
	);
}

const styles = StyleSheet.create((theme) => ({
	content: { flex: 1, gap: theme.spacing(1), padding: theme.spacing(1) },
	vitals: {
		paddingHorizontal: theme.spacing(1),
		paddingTop: theme.spacing(0.5),
	},
}));
