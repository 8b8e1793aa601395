import "./i18n";
import "./theme/unistyles";
import { registerRootComponent } from "expo";
import { ExpoRoot, SplashScreen } from "expo-router";
import { routes } from "./routes";
import type { AppRuntime } from "./runtime/app-runtime";
import { RuntimeProvider } from "./runtime/runtime-context";
import { registerBackgroundRefresh } from "./widgets/background-refresh";
import { startWidgetSync } from "./widgets/widget-sync";
import { WidgetUpdater } from "./widgets/widget-updater";

export function registerApp(runtime: AppRuntime): void {
	const widgetUpdater = new WidgetUpdater(runtime);
	registerBackgroundRefresh(runtime, widgetUpdater);
	startWidgetSync(runtime, widgetUpdater);

	void SplashScreen.preventAutoHideAsync();
	registerRootComponent(() => (
		<RuntimeProvider runtime={runtime}>
			<ExpoRoot context={routes} />
		</RuntimeProvider>
	));
}
