import type { ServiceKind } from "@palmrack/models";
import type { FakeFactory } from "./fake-service";
import { downloadsFakes } from "./groups/downloads";
import { indexersFakes } from "./groups/indexers";
import { libraryFakes } from "./groups/library";
import { mediaFakes } from "./groups/media";
import { requestsFakes } from "./groups/requests";
import { serverFakes } from "./groups/server";

export const fakeFactories = {
	...libraryFakes,
	...requestsFakes,
	...downloadsFakes,
	...indexersFakes,
	...serverFakes,
	...mediaFakes,
} satisfies Partial<Record<ServiceKind, FakeFactory>>;
