import { Tabs } from "expo-router";

// Each screen draws the tab bar itself, above the content that the bar blurs.
export default function MainTabsLayout() {
	return (
		<Tabs tabBar={() => null} screenOptions={{ headerShown: false }}>
			<Tabs.Screen name="index" />
			<Tabs.Screen name="activity" />
			<Tabs.Screen name="calendar" />
			<Tabs.Screen name="search" />
			<Tabs.Screen name="settings" />
		</Tabs>
	);
}
