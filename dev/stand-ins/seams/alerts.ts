import { createNotifier } from "../notifier";
import { RelayStandIn } from "../relay";

export function createAlertStandIns() {
	const notifier = createNotifier();
	const relay = new RelayStandIn(notifier.displayAlert);
	return {
		notifier,
		relay,
		createPushGateway: relay.createGateway.bind(relay),
	};
}
