import type { FakeService } from "../fake-server/fake-service";
import { createLinkedStack } from "../fake-server/linked-stack";
import { generateLogin, startFake } from "./test-server";

/** Serves the linked stack. `stack` holds each fake's state. */
export async function startLinkedStack(options?: {
	shouldBlockImports: boolean;
}) {
	const stack = createLinkedStack(generateLogin(), options);
	const fakes = Object.values<FakeService>(stack);
	return {
		stack,
		services: await Promise.all(fakes.map((fake) => startFake(() => fake))),
		advanceTime(elapsedSeconds: number) {
			for (const fake of fakes) {
				fake.advanceTime?.(elapsedSeconds);
			}
		},
	};
}
