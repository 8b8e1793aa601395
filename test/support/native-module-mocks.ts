// The native modules of src/native that jest-expo does not mock, or mocks without return values.
const mockAddListener = () => ({ remove: jest.fn() });

jest.mock("@notifee/react-native", () => {
	const notifeeMock = require("@notifee/react-native/jest-mock");
	notifeeMock.default.getInitialNotification.mockResolvedValue(null);
	return notifeeMock;
});
jest.mock("@react-native-community/netinfo", () =>
	require("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock("expo-app-intents", () => ({
	addAppIntentListener: mockAddListener,
	getPendingInvocationsAsync: async () => [],
}));
jest.mock("expo-background-task", () => ({
	registerTaskAsync: async () => undefined,
}));
jest.mock("expo-network", () => ({
	...jest.requireActual("expo-network"),
	getNetworkStateAsync: async () => ({ type: "WIFI" }),
}));
jest.mock("expo-notifications", () => ({
	addNotificationResponseReceivedListener: mockAddListener,
	getLastNotificationResponse: () => null,
	setNotificationHandler: jest.fn(),
}));
jest.mock("expo-widgets", () => ({
	createWidget: () => ({ updateTimeline: jest.fn() }),
}));
jest.mock("react-native-blob-util", () => ({}));
jest.mock("react-native-quick-base64", () => ({}));
