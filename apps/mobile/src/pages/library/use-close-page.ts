import { useNavigation } from "expo-router";
import { useGoBackAction } from "../../actions/navigation";

/** Returns a function that goes back, unless the user has already left the page. */
export function useClosePage(): () => void {
	const navigation = useNavigation();
	const goBackAction = useGoBackAction();
	return () => {
		if (navigation.isFocused()) {
			goBackAction.run();
		}
	};
}
