import {
	Body,
	Controller,
	Delete,
	HttpCode,
	HttpStatus,
	Param,
	Patch,
	Post,
} from "@nestjs/common";
import { ApiCreatedResponse, ApiOperation, ApiTags } from "@nestjs/swagger";
import {
	referenceIdSchema,
	type SubscriptionRequest,
	subscriptionRequestSchema,
	subscriptionResponseSchema,
} from "@palmrack/models";
import { DeviceIdHash, RequireDevice } from "../device/device.guard";
import { SubscriptionService } from "./subscription.service";

@ApiTags("Subscriptions")
@Controller("v1/subscriptions/:connectionId")
@RequireDevice()
export class SubscriptionController {
	constructor(private readonly subscriptionService: SubscriptionService) {}

	@Post()
	@ApiOperation({ summary: "Subscribe a connection with a new webhookSecret" })
	@ApiCreatedResponse({ standardSchema: subscriptionResponseSchema })
	async createSubscription(
		@DeviceIdHash() deviceIdHash: string,
		@Param("connectionId", { schema: referenceIdSchema }) connectionId: string,
		@Body({ schema: subscriptionRequestSchema }) body: SubscriptionRequest,
	) {
		const webhookSecret = await this.subscriptionService.createSubscription(
			{ deviceIdHash, connectionId },
			body.events,
		);
		return { webhookSecret };
	}

	@Patch()
	@HttpCode(HttpStatus.NO_CONTENT)
	@ApiOperation({ summary: "Change the events and keep the webhookSecret" })
	updateEvents(
		@DeviceIdHash() deviceIdHash: string,
		@Param("connectionId", { schema: referenceIdSchema }) connectionId: string,
		@Body({ schema: subscriptionRequestSchema }) body: SubscriptionRequest,
	) {
		return this.subscriptionService.updateEvents(
			{ deviceIdHash, connectionId },
			body.events,
		);
	}

	@Delete()
	@HttpCode(HttpStatus.NO_CONTENT)
	@ApiOperation({ summary: "Delete the subscription and its alerts" })
	deleteSubscription(
		@DeviceIdHash() deviceIdHash: string,
		@Param("connectionId", { schema: referenceIdSchema }) connectionId: string,
	) {
		return this.subscriptionService.deleteSubscription({
			deviceIdHash,
			connectionId,
		});
	}
}
