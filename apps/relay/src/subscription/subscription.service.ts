import {
	ConflictException,
	Injectable,
	NotFoundException,
} from "@nestjs/common";
import type { AlertEvent } from "@palmrack/models";
import { PrismaService } from "../prisma/prisma.service";
import { generateSecret, hashSecret } from "../utils/secrets";

const MAX_SUBSCRIPTION_COUNT = 100;

export type SubscriptionKey = { deviceIdHash: string; connectionId: string };

@Injectable()
export class SubscriptionService {
	constructor(private readonly prisma: PrismaService) {}

	/** Returns a new webhookSecret, which replaces any previous one. Only its hash is stored. */
	async createSubscription(
		key: SubscriptionKey,
		events: AlertEvent[],
	): Promise<string> {
		await this.assertBelowLimit(key);
		const webhookSecret = generateSecret();
		const values = { events, secretHash: hashSecret(webhookSecret) };
		await this.prisma.models.Subscription.upsert({
			create: { ...key, ...values },
			update: values,
		});
		return webhookSecret;
	}

	async getSubscription(webhookSecret: string) {
		const subscription = await this.prisma.models.Subscription.where({
			secretHash: hashSecret(webhookSecret),
		}).first();
		if (!subscription) {
			throw new NotFoundException("No subscription has this webhookSecret");
		}
		return subscription;
	}

	async updateEvents(
		key: SubscriptionKey,
		events: AlertEvent[],
	): Promise<void> {
		const rowCount = await this.prisma.models.Subscription.where(
			key,
		).updateAndCount({ events });
		if (rowCount === 0) {
			throw new NotFoundException("This connection has no subscription");
		}
	}

	async deleteSubscription(key: SubscriptionKey): Promise<void> {
		await this.prisma.models.Subscription.where(key).deleteAndCount();
		await this.prisma.models.Alert.where(key).deleteAndCount();
	}

	private async assertBelowLimit({
		deviceIdHash,
		connectionId,
	}: SubscriptionKey): Promise<void> {
		const { otherCount } = await this.prisma.models.Subscription.where({
			deviceIdHash,
		})
			.where((subscription) => subscription.connectionId.neq(connectionId))
			.aggregate((aggregate) => ({ otherCount: aggregate.count() }));
		if (otherCount >= MAX_SUBSCRIPTION_COUNT) {
			throw new ConflictException(
				`A device can have at most ${MAX_SUBSCRIPTION_COUNT} subscriptions`,
			);
		}
	}
}
