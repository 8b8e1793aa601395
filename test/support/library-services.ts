import type { SeededService } from "@palmrack/dev/seed";
import { range } from "es-toolkit";
import { type RunningFake, startServer } from "./test-server";

/** Returns nine connections to `fake`, named "Library 1" to "Library 9", after one named "Attic" that never answers. */
export async function createTenLibraries(
	fake: RunningFake,
): Promise<SeededService[]> {
	const hangingServer = await startServer(() => undefined);
	return [
		{
			...fake,
			url: hangingServer.url,
			connection: { id: "attic", name: "Attic" },
		},
		...range(1, 10).map((index) => ({
			...fake,
			connection: { id: `library-${index}`, name: `Library ${index}` },
		})),
	];
}
