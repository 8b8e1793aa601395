import { useState } from "react";
import { RefreshControl } from "react-native";
import { useUnistyles } from "react-native-unistyles";
import { useBarInsets } from "../../hooks/use-layout";

/** Returns the `refreshControl` of a scroll view. It spins for a pull, and not for a poll. */
export function useRefreshControl(
	onRefresh: (() => Promise<unknown>) | undefined,
) {
	const { colors } = useUnistyles().theme;
	const { top } = useBarInsets();
	const [isRefreshing, setIsRefreshing] = useState(false);
	if (!onRefresh) {
		return undefined;
	}
	const handleRefresh = () => {
		setIsRefreshing(true);
		void onRefresh().finally(() => setIsRefreshing(false));
	};
	return (
		<RefreshControl
			refreshing={isRefreshing}
			onRefresh={handleRefresh}
			progressViewOffset={top}
			tintColor={colors.secondary}
			colors={[colors.accent]}
			progressBackgroundColor={colors.raisedSurface}
		/>
	);
}
