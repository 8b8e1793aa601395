import type { IncomingMessage } from "node:http";
import type { Duplex } from "node:stream";
import type { Credentials, ServiceKind } from "@palmrack/models";
import type { Router } from "express";

/** A fake uses `secret` as its API key, token or password. */
export interface FakeLogin {
	username: string;
	secret: string;
}

/** A stateful imitation of one service's wire format. */
export interface FakeService<State = unknown> {
	kind: ServiceKind;
	/** The credentials that the fake accepts. */
	credentials: Credentials;
	/** Mutable, so a test can arrange it and assert on it. */
	state: State;
	router: Router;
	handleUpgrade?(request: IncomingMessage, socket: Duplex, head: Buffer): void;
	/** Simulates `elapsedSeconds` of activity, such as download progress. */
	advanceTime?(elapsedSeconds: number): void;
}

/** With only a login, a factory seeds its fake from the catalog. */
export type FakeFactory = (login: FakeLogin) => FakeService;
