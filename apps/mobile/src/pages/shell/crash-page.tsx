import type { ErrorBoundaryProps } from "expo-router";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "../../components/empty-state";
import { GradientBackdrop } from "../../components/screen/backdrop";
import { ErrorIcon, RefreshIcon } from "../../primitives/icons";
import { VStack } from "../../primitives/stack";
import { sheetAtom } from "../../runtime/overlays";
import { useRuntime } from "../../runtime/runtime-context";
import { ThemeProviders } from "./theme-providers";

export function CrashPage({ error, retry }: ErrorBoundaryProps) {
	const { t } = useTranslation();
	const runtime = useRuntime();
	useEffect(() => {
		runtime.reportError(error);
		// The sheet's content may be what threw, and would throw again on Retry.
		runtime.store.set(sheetAtom, undefined);
	}, [runtime, error]);
	return (
		<ThemeProviders>
			<VStack isFlexible>
				<GradientBackdrop />
				<EmptyState
					icon={ErrorIcon}
					tone="error"
					title={t("fallback.crashTitle")}
					message={t("fallback.crashMessage")}
					action={{ label: t("common.retry"), icon: RefreshIcon, run: retry }}
				/>
			</VStack>
		</ThemeProviders>
	);
}
