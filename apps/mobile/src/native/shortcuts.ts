import {
	type AppIntentInvocation,
	addAppIntentListener,
	getPendingInvocationsAsync,
	removePendingInvocationAsync,
} from "expo-app-intents";
import * as QuickActions from "expo-quick-actions";
import {
	createShortcutQueue,
	type ShortcutSource,
} from "../runtime/shortcut-queue";

export function createShortcuts(): ShortcutSource {
	const queue = createShortcutQueue();
	const handleIntent = ({
		id,
		name,
		params: { term },
	}: AppIntentInvocation) => {
		queue.invoke({
			id: name,
			term: typeof term === "string" ? term : undefined,
		});
		void removePendingInvocationAsync(id);
	};

	QuickActions.addListener(queue.invoke);
	if (QuickActions.initial) {
		queue.invoke(QuickActions.initial);
	}
	addAppIntentListener(handleIntent);
	void getPendingInvocationsAsync().then((invocations) =>
		invocations.forEach(handleIntent),
	);
	return queue;
}
