import { AbortError } from "es-toolkit";
import { afterEach, beforeEach, expect, it, vi } from "vitest";
import { ServiceError, waitForApproval } from "../../src";

beforeEach(() => {
	vi.useFakeTimers();
});
afterEach(() => {
	vi.useRealTimers();
});

it("keeps polling after a dropped request", async () => {
	const checkApproval = vi
		.fn()
		.mockRejectedValueOnce(new ServiceError("unreachable"))
		.mockResolvedValue("approved");

	const approval = waitForApproval(checkApproval, new AbortController().signal);
	await vi.runAllTimersAsync();

	expect(await approval).toBe("approved");
});

it("discards a result that arrives after cancellation", async () => {
	const controller = new AbortController();

	const approval = waitForApproval(async () => "approved", controller.signal);
	controller.abort();

	await expect(approval).rejects.toBeInstanceOf(AbortError);
});
