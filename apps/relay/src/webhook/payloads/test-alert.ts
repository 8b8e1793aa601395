import type { AlertContent } from "../../alert/alert-content";

export function createTestAlert(serviceName = "your server"): AlertContent {
	return {
		event: "test",
		title: "Test alert",
		body: `Alerts from ${serviceName} reach this device.`,
		target: { type: "service" },
	};
}
