import { useMutation } from "@tanstack/react-query";
import { showErrorToast } from "../primitives/toast";
import type { AppRuntime } from "../runtime/app-runtime";
import { describeError } from "../runtime/describe-error";
import { type Confirmation, requestConfirmation } from "../runtime/overlays";
import { useRuntime } from "../runtime/runtime-context";
import type { Action } from "./action";

interface LocalActionOptions<Input>
	extends Pick<Action, "label" | "icon" | "isDisabled" | "isDestructive"> {
	confirmation?: Confirmation;
	perform(runtime: AppRuntime, input: Input): unknown;
}

/** Wraps an operation that needs no online connection with confirmation, a pending state and an error toast. */
export function useLocalAction<Input = void>({
	confirmation,
	perform,
	...action
}: LocalActionOptions<Input>): Action<Input> {
	const runtime = useRuntime();
	const { mutate, isPending } = useMutation({
		mutationFn: async (input: Input) => {
			if (
				!confirmation ||
				(await requestConfirmation(runtime.store, {
					isDestructive: action.isDestructive,
					...confirmation,
				}))
			) {
				await perform(runtime, input);
			}
		},
		onError: (error) => {
			runtime.reportError(error);
			showErrorToast(describeError(error));
		},
	});
	return {
		...action,
		isPending,
		run(input) {
			if (!isPending) {
				mutate(input);
			}
		},
	};
}
