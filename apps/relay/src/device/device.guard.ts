import {
	applyDecorators,
	type CanActivate,
	createParamDecorator,
	type ExecutionContext,
	Injectable,
	UnauthorizedException,
	UseGuards,
} from "@nestjs/common";
import { ApiBearerAuth, ApiUnauthorizedResponse } from "@nestjs/swagger";
import type { Request } from "express";
import { hashSecret } from "../utils/secrets";
import { DeviceService } from "./device.service";

const UNKNOWN_DEVICE_MESSAGE = "This device is not registered with the relay";

function getDeviceIdHash(context: ExecutionContext): string {
	const { authorization = "" } = context
		.switchToHttp()
		.getRequest<Request>().headers;
	return hashSecret(authorization.replace(/^Bearer /i, ""));
}

@Injectable()
class DeviceGuard implements CanActivate {
	constructor(private readonly deviceService: DeviceService) {}

	async canActivate(context: ExecutionContext): Promise<boolean> {
		if (!(await this.deviceService.hasDevice(getDeviceIdHash(context)))) {
			throw new UnauthorizedException(UNKNOWN_DEVICE_MESSAGE);
		}
		return true;
	}
}

/** Requires a registered relayDeviceId as the bearer token. */
export const RequireDevice = () =>
	applyDecorators(
		UseGuards(DeviceGuard),
		ApiBearerAuth(),
		ApiUnauthorizedResponse({ description: UNKNOWN_DEVICE_MESSAGE }),
	);

/** The key of the calling device. No route takes a device as a parameter, so none can reach another device's rows. */
export const DeviceIdHash = createParamDecorator((_data, context) =>
	getDeviceIdHash(context),
);
