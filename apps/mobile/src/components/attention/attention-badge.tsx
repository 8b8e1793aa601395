import { useDeferredValue } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { CountBadge } from "../../primitives/badge";
import { useAttention } from "../../queries/activity/use-attention";
import { useRuntime } from "../../runtime/runtime-context";

function AttentionCount() {
	return <CountBadge count={useAttention("slow").items.length} />;
}

/** Mounts after its screen's first render, because it parses a snapshot of most services. */
export function AttentionBadge() {
	const { reportError } = useRuntime();
	const isScreenRendered = useDeferredValue(true, false);
	return (
		<ErrorBoundary fallback={null} onError={(error) => reportError(error)}>
			{isScreenRendered && <AttentionCount />}
		</ErrorBoundary>
	);
}
