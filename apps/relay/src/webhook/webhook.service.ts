import { Injectable } from "@nestjs/common";
import { AlertService } from "../alert/alert.service";
import { DeliveryService } from "../delivery/delivery.service";
import { SubscriptionService } from "../subscription/subscription.service";
import {
	toAlertContent,
	type WebhookPayload,
} from "./payloads/webhook-payload";

@Injectable()
export class WebhookService {
	constructor(
		private readonly subscriptionService: SubscriptionService,
		private readonly alertService: AlertService,
		private readonly deliveryService: DeliveryService,
	) {}

	/** Resolves after the alert and its delivery job are committed. */
	async receiveWebhook(
		webhookSecret: string,
		payload: WebhookPayload,
	): Promise<void> {
		const subscription =
			await this.subscriptionService.getSubscription(webhookSecret);
		const content = toAlertContent(payload);
		const acceptedEvents = ["test", ...subscription.events];
		// Any other event still succeeds, because a Servarr application suspends a webhook that fails.
		if (!content || !acceptedEvents.includes(content.event)) {
			return;
		}
		const alert = await this.alertService.createAlert(subscription, content);
		if (alert?.pushState === "pending") {
			await this.deliveryService.enqueueAlert(alert.id);
		}
	}
}
