import { expect, it } from "vitest";
import { redactError } from "../src/runtime/redact-error";

it("keeps the name and the stack frames", () => {
	const { stack } = redactError(new TypeError("anything"));

	expect(stack).toMatch(/^TypeError\n\s+at .*redact-error\.test\.ts/);
});

it.each([
	new Error("Cannot reach http://nas.test"),
	new Error("Failed\n    at http://nas.test:8989"),
	"http://nas.test",
])("removes the host from %s", (error) => {
	const { message, stack } = redactError(error);

	expect(message + stack).not.toContain("nas.test");
});
