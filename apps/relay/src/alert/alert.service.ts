import { Injectable } from "@nestjs/common";
import {
	type Alert,
	type AlertPage,
	type PushToken,
	pushTokenSchema,
} from "@palmrack/models";
import * as v from "valibot";
import { PrismaService } from "../prisma/prisma.service";
import type { SubscriptionKey } from "../subscription/subscription.service";
import type { AlertContent } from "./alert-content";
import { PAGE_SIZE, toAlert, toAlertPage } from "./alert-page";

export interface PendingAlert {
	alert: Alert;
	deviceIdHash: string;
	token: PushToken | null;
}

@Injectable()
export class AlertService {
	constructor(private readonly prisma: PrismaService) {}

	/** Commits an alert, which is pending if the device has a push token. Returns undefined if the device was deleted. */
	async createAlert(
		{ deviceIdHash, connectionId }: SubscriptionKey,
		{ event, title, body, target }: AlertContent,
	) {
		const { client } = this.prisma;
		// The row lock makes one device's alerts commit in id order; otherwise a cursor could skip one.
		const statement = client.raw.sql`
			WITH device AS (
				SELECT * FROM "Device" WHERE "idHash" = ${deviceIdHash} FOR NO KEY UPDATE
			)
			INSERT INTO "Alert"
				("deviceIdHash", "connectionId", "event", "title", "body", "target", "pushState")
			SELECT
				"idHash", ${connectionId}, ${event}, ${title}, ${body}, ${JSON.stringify(target)}::jsonb,
				CASE WHEN "pushToken" IS NULL THEN 'notPushed' ELSE 'pending' END
			FROM device
			RETURNING "id", "pushState"`;
		const [row] = await client.query(
			statement.returnsRow({ id: "pg/int4@1", pushState: "pg/text@1" }).build(),
		);
		return row;
	}

	async listAlerts(deviceIdHash: string, cursor: number): Promise<AlertPage> {
		const rows = await this.prisma.models.Alert.where({ deviceIdHash })
			.where((alert) => alert.id.gt(cursor))
			.orderBy((alert) => alert.id.asc())
			.limit(PAGE_SIZE)
			.all();
		return toAlertPage(rows.map(toAlert), cursor);
	}

	/** Returns those of `alertIds` that are still pending, each with its device's current token. */
	async findPendingAlerts(alertIds: number[]): Promise<PendingAlert[]> {
		const rows = await this.prisma.models.Alert.where((alert) =>
			alert.id.in(alertIds),
		)
			.include("device")
			.all();
		return rows
			.map((row) => ({
				alert: toAlert(row),
				deviceIdHash: row.deviceIdHash,
				token: v.parse(v.nullable(pushTokenSchema), row.device.pushToken),
			}))
			.filter(({ alert }) => alert.pushState === "pending");
	}

	async setPushState(
		alertIds: number[],
		pushState: Alert["pushState"],
	): Promise<void> {
		if (alertIds.length > 0) {
			await this.prisma.models.Alert.where((alert) =>
				alert.id.in(alertIds),
			).updateAndCount({ pushState });
		}
	}

	async deleteAlertsBefore(date: Date): Promise<void> {
		await this.prisma.models.Alert.where((alert) =>
			alert.createdAt.lt(date),
		).deleteAndCount();
	}
}
