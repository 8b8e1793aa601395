import "./preview/text-input-state";
import { registerApp } from "@palmrack/mobile/src/root";
import { createRuntime } from "@palmrack/mobile/src/runtime/app-runtime";
import { relayUrlAtom } from "@palmrack/state";
import { createMMKV } from "react-native-mmkv";
import type { DevEnvironment } from "./environment";
import { forwardWebhooks } from "./forward-webhooks";
import { createPreviewTransport } from "./preview/transport";
import { seedApp } from "./seed";
import { createStandIns } from "./stand-ins";
import { confineToFakes } from "./stand-ins/fake-network";
import { createSecretStore } from "./stand-ins/storage";

const environment: DevEnvironment = JSON.parse(
	process.env.EXPO_PUBLIC_DEV_ENVIRONMENT ?? "",
);

// Storage survives a reload. Each `npm run dev` starts new fakes, so it also starts with new storage.
const runStorage = createMMKV({ id: "run" });
const isNewRun = runStorage.getString("id") !== environment.runId;
runStorage.set("id", environment.runId);

function openStorage(id: string) {
	const storage = createMMKV({ id });
	if (isNewRun) {
		storage.clearAll();
	}
	return storage;
}

const transport = confineToFakes(
	createPreviewTransport(),
	environment.services,
	Object.values(environment.accountUrls),
);
const standIns = createStandIns(transport);
const runtime = createRuntime({
	...standIns,
	accountUrls: environment.accountUrls,
	recordStorage: openStorage("records"),
	snapshotStorage: openStorage("snapshots"),
	secretStore: createSecretStore(openStorage("secrets")),
});
if (isNewRun && !environment.isEmpty) {
	seedApp(runtime, environment.services);
	runtime.store.set(relayUrlAtom, environment.relayUrl);
}
forwardWebhooks(runtime, standIns.relay, environment.relayUrl);
registerApp(runtime);
