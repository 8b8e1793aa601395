import "./i18n";
import "./theme/unistyles";
import { registerRootComponent } from "expo";
import { ExpoRoot, SplashScreen } from "expo-router";
import type { AppRuntime } from "./runtime/app-runtime";
import { RuntimeProvider } from "./runtime/runtime-context";

const routes = require.context("./app");

export function registerApp(runtime: AppRuntime): void {
	void SplashScreen.preventAutoHideAsync();
	registerRootComponent(() => (
		<RuntimeProvider runtime={runtime}>
			<ExpoRoot context={routes} />
		</RuntimeProvider>
	));
}
