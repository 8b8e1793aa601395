import { atom, useAtomValue, useStore } from "jotai";
import { useSyncExternalStore } from "react";

const TICK_MS = 30_000;

const currentTimeAtom = atom(Date.now());
currentTimeAtom.onMount = (setTime) => {
	const updateTime = () => setTime(Date.now());
	updateTime();
	const timer = setInterval(updateTime, TICK_MS);
	return () => clearInterval(timer);
};

/** Returns epoch milliseconds, updated every 30 s. */
export function useCurrentTime(): number {
	return useAtomValue(currentTimeAtom);
}

/** Calls `getValue` at each update of the time, and renders again only when its result changes. */
export function useTimeDependentValue<
	Value extends string | number | undefined,
>(getValue: () => Value): Value {
	const store = useStore();
	return useSyncExternalStore(
		(onTick) => store.sub(currentTimeAtom, onTick),
		getValue,
	);
}
