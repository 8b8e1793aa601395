import { HttpPushGateway } from "@palmrack/api";
import type { AlertDependencies } from "../../seams/alerts";
import { createNotifier } from "../notifier";
import { transport } from "../transport";

export function createAlertDependencies(): AlertDependencies {
	return {
		notifier: createNotifier(),
		createPushGateway: (relayUrl, relayDeviceId) =>
			new HttpPushGateway({ relayUrl, relayDeviceId, transport }),
	};
}
