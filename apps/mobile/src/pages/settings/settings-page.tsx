import { MainScreen } from "../../components/navigation/main-screen";
import { ScrollPage } from "../../components/screen/scroll-page";
import { AppearanceSection } from "./sections/appearance";
import { DataSection } from "./sections/data";
import { SecuritySection } from "./sections/security";
import { ServicesSection } from "./sections/services";

export function SettingsPage() {
	return (
		<MainScreen tabId="settings">
			<ScrollPage>
				<ServicesSection />
				<AppearanceSection />
				<SecuritySection />
				<DataSection />
			</ScrollPage>
		</MainScreen>
	);
}
