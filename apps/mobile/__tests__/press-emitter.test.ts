import { expect, test, vi } from "vitest";
import { createPressEmitter } from "../src/native/notifier/press-emitter";

const ALERT_URL = "palmrack://alerts/open?alertId=1";

test("delivers a press that preceded the subscription", () => {
	const { emitPress, subscribeToPresses } = createPressEmitter();
	const listener = vi.fn();
	emitPress(ALERT_URL);

	subscribeToPresses(listener);

	expect(listener).toHaveBeenCalledExactlyOnceWith(ALERT_URL);
});

test("delivers a press that two sources report only once", () => {
	const { emitPress, subscribeToPresses } = createPressEmitter();
	const listener = vi.fn();
	subscribeToPresses(listener);

	emitPress(ALERT_URL);
	emitPress(ALERT_URL);

	expect(listener).toHaveBeenCalledOnce();
});

test("ignores a notification without a link", () => {
	const { emitPress, subscribeToPresses } = createPressEmitter();
	const listener = vi.fn();
	subscribeToPresses(listener);

	emitPress(undefined);

	expect(listener).not.toHaveBeenCalled();
});
