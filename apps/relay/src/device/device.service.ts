import { Injectable, UnprocessableEntityException } from "@nestjs/common";
import type { PushToken } from "@palmrack/models";
import { PrismaService } from "../prisma/prisma.service";
import { PushService } from "../push/push.service";
import { generateSecret, hashSecret } from "../utils/secrets";

@Injectable()
export class DeviceService {
	constructor(
		private readonly prisma: PrismaService,
		private readonly pushService: PushService,
	) {}

	/** Returns the relayDeviceId. Only its hash is stored. */
	async createDevice(token: PushToken | undefined): Promise<string> {
		this.assertTokenAccepted(token);
		const relayDeviceId = generateSecret();
		await this.prisma.models.Device.create({
			idHash: hashSecret(relayDeviceId),
			pushToken: token ?? null,
		});
		return relayDeviceId;
	}

	async hasDevice(idHash: string): Promise<boolean> {
		return (await this.prisma.models.Device.first({ idHash })) !== null;
	}

	async replaceToken(
		idHash: string,
		token: PushToken | undefined,
	): Promise<void> {
		this.assertTokenAccepted(token);
		await this.prisma.models.Device.where({ idHash }).updateAndCount({
			pushToken: token ?? null,
		});
	}

	/** Does nothing when the device has replaced `expiredToken` in the meantime. */
	async removeExpiredToken(
		idHash: string,
		expiredToken: PushToken,
	): Promise<void> {
		await this.prisma.models.Device.where({ idHash })
			.where((device) => device.pushToken.eq(expiredToken))
			.updateAndCount({ pushToken: null });
	}

	async deleteDevice(idHash: string): Promise<void> {
		await this.prisma.models.Device.where({ idHash }).deleteAndCount();
	}

	private assertTokenAccepted(token: PushToken | undefined): void {
		const refusal = token && this.pushService.findRefusal(token);
		if (refusal) {
			throw new UnprocessableEntityException(refusal);
		}
	}
}
