import { atom, useAtomValue } from "jotai";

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
