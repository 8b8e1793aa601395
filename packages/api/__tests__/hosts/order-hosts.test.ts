import { describe, expect, it } from "vitest";
import { getSelfSignedHosts, orderHosts } from "../../src/hosts/order-hosts";

const connection = {
	primaryUrl: "https://nas.example.test",
	fallbackUrl: "https://public.example.test",
	lanSsids: ["Home"],
	allowSelfSigned: true,
};

describe("orderHosts", () => {
	it.each([
		["primary", "on a listed SSID", { ssid: "Home", canReadSsid: true }],
		[
			"primary",
			"when the SSID cannot be read",
			{ ssid: null, canReadSsid: false },
		],
		["fallback", "on another SSID", { ssid: "Cafe", canReadSsid: true }],
		["fallback", "on cellular", { ssid: null, canReadSsid: true }],
	])("puts the %s host first %s", (expectedHost, _description, network) => {
		expect(orderHosts(connection, network)[0]).toBe(expectedHost);
	});

	it("returns only the primary host when there is no fallback", () => {
		expect(
			orderHosts(
				{ ...connection, fallbackUrl: undefined },
				{ ssid: null, canReadSsid: true },
			),
		).toEqual(["primary"]);
	});
});

describe("getSelfSignedHosts", () => {
	it("covers no host while the toggle is off", () => {
		expect(
			getSelfSignedHosts({
				...connection,
				allowSelfSigned: false,
				selfSignedHosts: ["primary"],
			}),
		).toEqual([]);
	});

	it("covers only the primary of two HTTPS hosts by default", () => {
		expect(getSelfSignedHosts(connection)).toEqual(["primary"]);
	});

	it("covers the only HTTPS host", () => {
		expect(
			getSelfSignedHosts({
				...connection,
				primaryUrl: "http://nas.example.test",
			}),
		).toEqual(["fallback"]);
	});

	it("covers the hosts that the user chose", () => {
		expect(
			getSelfSignedHosts({
				...connection,
				selfSignedHosts: ["primary", "fallback"],
			}),
		).toEqual(["primary", "fallback"]);
	});
});
