import { Stack } from "expo-router";
import { AppShell } from "../pages/shell/app-shell";
import { useAlertMonitor } from "../queries/alerts";

export { CrashPage as ErrorBoundary } from "../pages/shell/crash-page";

/** Puts the main tabs under a screen that a link opens, so Back has a target. */
export const unstable_settings = { anchor: "(tabs)" };

// From iOS 26 the back swipe starts anywhere by default, where it would compete with a row's swipe.
const screenOptions = { headerShown: false, fullScreenGestureEnabled: false };

/** `useAlertMonitor` can navigate, so it mounts with the navigator. */
function RootStack() {
	useAlertMonitor();
	return <Stack screenOptions={screenOptions} />;
}

export default function RootLayout() {
	return (
		<AppShell>
			<RootStack />
		</AppShell>
	);
}
