import { act } from "@testing-library/react-native";
import { getLinkingURL } from "expo-linking";
import { Linking } from "react-native";
import { renderApp } from "./render-app";

/** Launches the app as iOS or Android does for a link. The test file must mock `getLinkingURL`. */
export function launchWithLink(
	url: string,
	options?: Parameters<typeof renderApp>[0],
) {
	jest.mocked(getLinkingURL).mockReturnValue(url);
	jest.mocked(Linking.getInitialURL).mockResolvedValue(url);
	jest.mocked(Linking.addEventListener).mockClear();
	return renderApp({ ...options, isSystemLaunch: true });
}

/** Delivers a link to the app that `launchWithLink` started. */
export async function sendLink(url: string) {
	for (const [, listener] of jest.mocked(Linking.addEventListener).mock.calls) {
		await act(async () => listener({ url }));
	}
}
