import { MainScreen } from "../../components/navigation/main-screen";

export function ActivityPage() {
	return <MainScreen tabId="activity">{null}</MainScreen>;
}
