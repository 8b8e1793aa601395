import { hasErrorReason } from "@palmrack/api";
import { useMutation } from "@tanstack/react-query";
import { t } from "i18next";
import { useEffect } from "react";
import { Keyboard } from "react-native";
import { describeError } from "../../../runtime/describe-error";
import { useRuntime } from "../../../runtime/runtime-context";

function describeSignInError(error: Error): string {
	if (hasErrorReason(error, "expired")) {
		return t("signIn.expired");
	}
	return hasErrorReason(error, "featureDisabled")
		? t("signIn.disabled")
		: describeError(error);
}

/** Runs one sign-in attempt at a time. Its `signal` aborts when it ends, is cancelled or leaves the screen. */
export function useSignIn<Result>(
	signIn: (signal: AbortSignal) => Promise<Result>,
) {
	const { reportError } = useRuntime();
	const {
		mutate,
		reset,
		variables: activeController,
		data,
		error,
		isPending,
	} = useMutation({
		mutationFn: (controller: AbortController) =>
			signIn(controller.signal).finally(() => controller.abort()),
		onError: (signInError) => reportError(signInError),
	});
	useEffect(() => () => activeController?.abort(), [activeController]);
	return {
		result: data,
		errorMessage: error ? describeSignInError(error) : undefined,
		isPending,
		startAttempt() {
			Keyboard.dismiss();
			mutate(new AbortController());
		},
		cancelAttempt: reset,
	};
}
