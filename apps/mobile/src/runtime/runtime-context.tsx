import { QueryClientProvider } from "@tanstack/react-query";
import { Provider as StoreProvider } from "jotai";
import { createContext, type PropsWithChildren, use } from "react";
import type { AppDependencies } from "../dependencies";
import type { AppRuntime } from "./app-runtime";

const RuntimeContext = createContext<AppRuntime | undefined>(undefined);

export function RuntimeProvider({
	runtime,
	children,
}: PropsWithChildren<{ runtime: AppRuntime }>) {
	return (
		<RuntimeContext value={runtime}>
			<StoreProvider store={runtime.store}>
				<QueryClientProvider client={runtime.queryClient}>
					{children}
				</QueryClientProvider>
			</StoreProvider>
		</RuntimeContext>
	);
}

export function useRuntime(): AppRuntime {
	const runtime = use(RuntimeContext);
	if (!runtime) {
		throw new Error("useRuntime was called outside RuntimeProvider");
	}
	return runtime;
}

export function useDependencies(): AppDependencies {
	return useRuntime().dependencies;
}
