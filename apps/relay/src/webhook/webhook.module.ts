import { Module } from "@nestjs/common";
import { AlertModule } from "../alert/alert.module";
import { DeliveryModule } from "../delivery/delivery.module";
import { SubscriptionModule } from "../subscription/subscription.module";
import { WebhookController } from "./webhook.controller";
import { WebhookService } from "./webhook.service";

@Module({
	imports: [AlertModule, DeliveryModule, SubscriptionModule],
	controllers: [WebhookController],
	providers: [WebhookService],
})
export class WebhookModule {}
