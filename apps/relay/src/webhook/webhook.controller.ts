import {
	Body,
	Controller,
	HttpCode,
	HttpStatus,
	Param,
	Post,
} from "@nestjs/common";
import { ApiOperation, ApiTags } from "@nestjs/swagger";
import {
	type WebhookPayload,
	webhookPayloadSchema,
} from "./payloads/webhook-payload";
import { WebhookService } from "./webhook.service";

@ApiTags("Webhooks")
@Controller("v1/webhooks")
export class WebhookController {
	constructor(private readonly webhookService: WebhookService) {}

	@Post(":webhookSecret")
	@HttpCode(HttpStatus.ACCEPTED)
	@ApiOperation({ summary: "Receive an event from a Servarr or Seerr server" })
	receiveWebhook(
		@Param("webhookSecret") webhookSecret: string,
		@Body({ schema: webhookPayloadSchema }) payload: WebhookPayload,
	) {
		return this.webhookService.receiveWebhook(webhookSecret, payload);
	}
}
