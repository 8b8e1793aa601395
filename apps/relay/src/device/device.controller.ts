import {
	Body,
	Controller,
	Delete,
	HttpCode,
	HttpStatus,
	Post,
	Put,
} from "@nestjs/common";
import {
	ApiCreatedResponse,
	ApiNoContentResponse,
	ApiOperation,
	ApiTags,
	ApiUnprocessableEntityResponse,
} from "@nestjs/swagger";
import {
	type DeviceRequest,
	deviceRequestSchema,
	deviceResponseSchema,
	tokenRefusalSchema,
} from "@palmrack/models";
import { DeviceIdHash, RequireDevice } from "./device.guard";
import { DeviceService } from "./device.service";

@ApiTags("Devices")
@Controller("v1/devices")
export class DeviceController {
	constructor(private readonly deviceService: DeviceService) {}

	@Post()
	@ApiOperation({ summary: "Register a device" })
	@ApiCreatedResponse({ standardSchema: deviceResponseSchema })
	@ApiUnprocessableEntityResponse({ standardSchema: tokenRefusalSchema })
	async createDevice(
		@Body({ schema: deviceRequestSchema }) { token }: DeviceRequest,
	) {
		return { relayDeviceId: await this.deviceService.createDevice(token) };
	}

	@Put("current")
	@RequireDevice()
	@HttpCode(HttpStatus.NO_CONTENT)
	@ApiOperation({
		summary: "Replace the push token and keep the subscriptions",
	})
	@ApiNoContentResponse()
	@ApiUnprocessableEntityResponse({ standardSchema: tokenRefusalSchema })
	replaceToken(
		@DeviceIdHash() idHash: string,
		@Body({ schema: deviceRequestSchema }) { token }: DeviceRequest,
	) {
		return this.deviceService.replaceToken(idHash, token);
	}

	@Delete("current")
	@RequireDevice()
	@HttpCode(HttpStatus.NO_CONTENT)
	@ApiOperation({ summary: "Delete the device, its subscriptions and alerts" })
	deleteDevice(@DeviceIdHash() idHash: string) {
		return this.deviceService.deleteDevice(idHash);
	}
}
