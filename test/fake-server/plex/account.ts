// Imitates plex.tv: the PIN flow and the account's devices.
import { randomUUID } from "node:crypto";
import type { AccountUrls } from "@palmrack/api";
import { Router } from "express";

interface Pin {
	id: number;
	code: string;
	clientIdentifier?: string;
	authToken: string | null;
}

export interface AccountDevice {
	name: string;
	accessToken: string;
	owned?: boolean;
	provides?: string;
	connections: { uri: string; local: boolean; relay?: boolean }[];
}

export function toAccountUrls(fakeUrl: string): AccountUrls {
	return {
		pinsBaseUrl: fakeUrl,
		resourcesBaseUrl: fakeUrl,
		signInPageUrl: `${fakeUrl}/auth`,
	};
}

export function createPlexAccountFake(devices: AccountDevice[]) {
	const accountToken = randomUUID();
	const pins = new Map<number, Pin>();
	let nextPinId = 1;
	const approvePins = () => {
		for (const pin of pins.values()) {
			pin.authToken = accountToken;
		}
	};

	const router = Router();
	router.post("/api/v2/pins", (request, response) => {
		const pin = {
			id: nextPinId++,
			code: randomUUID(),
			clientIdentifier: request.get("x-plex-client-identifier"),
			authToken: null,
		};
		pins.set(pin.id, pin);
		response.status(201).json(pin);
	});
	router.get("/api/v2/pins/:pinId", (request, response) => {
		const pin = pins.get(Number(request.params.pinId));
		if (
			pin &&
			pin.clientIdentifier === request.get("x-plex-client-identifier")
		) {
			response.json(pin);
		} else {
			response.status(404).json({
				errors: [{ code: 1020, message: "Code not found or expired" }],
			});
		}
	});
	router.get("/api/v2/resources", (request, response) => {
		if (request.get("x-plex-token") === accountToken) {
			response.json(
				devices.map((device) => ({
					clientIdentifier: device.name,
					owned: true,
					provides: "server",
					...device,
				})),
			);
		} else {
			response.status(401).end();
		}
	});

	return { router, approvePins, expirePins: () => pins.clear() };
}
