import {
	advanceMediaServer,
	createMediaServerState,
} from "../catalog/media-server";
import type { FakeLogin, FakeService } from "../fake-service";
import { createV1Router, type JellystatState } from "./v1-router";
import { createV2Router } from "./v2-router";
import { createUpgradeHandler } from "./v2-web-socket";

export function createJellystatFake(
	login: FakeLogin,
	{ version = "1.1.12" } = {},
): FakeService<JellystatState> {
	const state = {
		...createMediaServerState("jellyfin"),
		version,
		apiKeys: [login.secret],
		isJellyfinReachable: true,
		archivedItems: [],
		archivedLibraryIds: [],
	};
	return {
		kind: "jellystat",
		credentials: { authType: "apiKey", apiKey: login.secret },
		state,
		...(version.startsWith("1.")
			? { router: createV1Router(state) }
			: {
					router: createV2Router(state),
					handleUpgrade: createUpgradeHandler(state),
				}),
		advanceTime: (elapsedSeconds) => advanceMediaServer(state, elapsedSeconds),
	};
}
