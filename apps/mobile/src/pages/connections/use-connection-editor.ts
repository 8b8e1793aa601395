import type { HostTestResult } from "@palmrack/api";
import { usesPassword } from "@palmrack/models";
import { readConnectionSecrets } from "@palmrack/state";
import { isEqual, union } from "es-toolkit";
import { usePreventRemove } from "expo-router";
import { useEffect, useState } from "react";
import { type Resolver, useForm, useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { useGoBackAction, useGoHomeAction } from "../../actions/navigation";
import { useConnectionTest } from "../../actions/use-connection-test";
import { useLocalAction } from "../../actions/use-local-action";
import { createResolver } from "../../components/form/create-resolver";
import { SuccessIcon, TestIcon } from "../../primitives/icons";
import { showErrorToast } from "../../primitives/toast";
import {
	type ConnectionInput,
	saveConnection,
} from "../../runtime/connection-lifecycle";
import { discoveryOfferAtom } from "../../runtime/discovery";
import { confirmDiscard } from "../../runtime/overlays";
import { useRuntime } from "../../runtime/runtime-context";
import {
	type ConnectionFormValues,
	type EditorTarget,
	getFormValues,
	toConnectionInput,
} from "./connection-form";
import { createConnectionFormSchema } from "./connection-form-schema";

interface CompletedTest {
	input: ConnectionInput;
	results: HostTestResult[];
}

/** Adds what `lastTest` has shown about each host whose address is unchanged since. */
function applyTestResults(
	{ draft, secrets }: ConnectionInput,
	lastTest: CompletedTest | undefined,
): ConnectionInput {
	if (!lastTest) {
		return { draft, secrets };
	}
	const results = lastTest.results.filter(
		({ host }) => lastTest.input.draft[`${host}Url`] === draft[`${host}Url`],
	);
	const isTestedPassword =
		usesPassword(secrets.credentials.authType) &&
		isEqual(secrets, lastTest.input.secrets);
	const exemptHosts = results
		.filter((result) => result.isOk && result.isIdentityExempt)
		.map(({ host }) => host);
	const rejectingHosts = results
		.filter(
			(result) => !result.isOk && result.failure.code === "authentication",
		)
		.map(({ host }) => host);
	return {
		draft: {
			...draft,
			identityExemptHosts: union(draft.identityExemptHosts, exemptHosts),
		},
		secrets,
		rejectedHosts: isTestedPassword ? rejectingHosts : [],
	};
}

function createEditorResolver(
	target: EditorTarget,
): Resolver<ConnectionFormValues> {
	return (values, context, options) =>
		createResolver(createConnectionFormSchema(target, values))(
			values,
			context,
			options,
		);
}

/** Asks before the screen is left with `isDirty` input. Returns a function that lifts the guard. */
function useDiscardGuard(isDirty: boolean): () => void {
	const { store } = useRuntime();
	const [isLeaving, setIsLeaving] = useState(false);
	const disablePrevention = usePreventRemove(
		isDirty && !isLeaving,
		async ({ repeat }) => {
			if (await confirmDiscard(store)) {
				setIsLeaving(true);
				repeat();
			}
		},
	);
	return () => {
		setIsLeaving(true);
		disablePrevention();
	};
}

export function useConnectionEditor(
	target: EditorTarget,
	prefilledValues?: Partial<ConnectionFormValues>,
) {
	const { t } = useTranslation();
	const { store } = useRuntime();
	const goHomeAction = useGoHomeAction();
	const goBackAction = useGoBackAction();
	const isFromDiscovery = prefilledValues !== undefined;
	// Returning to the discovery results lets the user add the next service.
	const leaveAction = isFromDiscovery ? goBackAction : goHomeAction;
	const [defaultValues] = useState(() => ({
		...getFormValues(
			target,
			target.stored && readConnectionSecrets(store, target.stored),
		),
		...prefilledValues,
	}));
	const form = useForm({
		defaultValues,
		resolver: createEditorResolver(target),
	});
	const liftDiscardGuard = useDiscardGuard(
		useFormState({ control: form.control }).isDirty,
	);
	const { acceptedHostKey, runTest } = useConnectionTest();
	// An edit hides `testResults`, but Save still needs `lastTest`.
	const [lastTest, setLastTest] = useState<CompletedTest>();
	const [testResults, setTestResults] = useState<HostTestResult[]>([]);
	useEffect(
		() =>
			form.subscribe({
				formState: { values: true },
				callback: () => setTestResults([]),
			}),
		[form],
	);

	const leaveEditor = () => {
		liftDiscardGuard();
		leaveAction.run();
	};
	// The invalid field can be off screen, and only a text field scrolls into view.
	const showInvalidToast = () =>
		showErrorToast(t("editor.errors.invalidFields"));
	const testAction = useLocalAction({
		label: t("editor.test"),
		icon: TestIcon,
		perform: () =>
			form.handleSubmit(async (values) => {
				Keyboard.dismiss();
				setTestResults([]);
				const input = toConnectionInput(target, values);
				const results = await runTest(input);
				setLastTest({ input, results });
				if (isEqual(input, toConnectionInput(target, form.getValues()))) {
					setTestResults(results);
				}
			}, showInvalidToast)(),
	});
	const saveAction = useLocalAction({
		label: t("common.save"),
		icon: SuccessIcon,
		perform: (runtime) =>
			form.handleSubmit(async (values) => {
				await saveConnection(runtime, {
					...applyTestResults(toConnectionInput(target, values), lastTest),
					acceptedHostKey,
				});
				if (!target.stored && !isFromDiscovery) {
					store.set(discoveryOfferAtom, target.id);
				}
				leaveEditor();
			}, showInvalidToast)(),
	});
	return { form, testResults, testAction, saveAction, leaveEditor };
}
