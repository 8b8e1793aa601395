import {
	type CodeSignInMethod,
	type CodeSignInOptions,
	waitForApproval,
} from "@palmrack/api";
import { installationIdAtom } from "@palmrack/state";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useCopyAction } from "../../../actions/use-copy-action";
import { ActionButton } from "../../../components/action-button";
import { Notice } from "../../../components/notice";
import { Button } from "../../../primitives/button";
import { Card } from "../../../primitives/card";
import { SignInIcon } from "../../../primitives/icons";
import { HStack } from "../../../primitives/stack";
import { Text } from "../../../primitives/text";
import type { AppRuntime } from "../../../runtime/app-runtime";
import { useRuntime } from "../../../runtime/runtime-context";
import { toConnectionInput } from "../connection-form";
import type { EditorSectionProps } from "../sections/section-props";
import { fillToken } from "./fill-form";
import { useSignIn } from "./use-sign-in";

function getSignInOptions(
	{ store, dependencies }: AppRuntime,
	{ form, target }: EditorSectionProps,
): CodeSignInOptions {
	const {
		draft,
		secrets: { headers, proxyLogins },
	} = toConnectionInput(target, form.getValues());
	return {
		connection: { ...draft, headers, proxyLogins },
		transport: dependencies.transport,
		deviceId: store.get(installationIdAtom),
		getNetworkState: () => dependencies.networkMonitor.getState(),
	};
}

function CodeCard({
	code,
	serviceName,
	onCancel,
}: {
	code: string;
	serviceName: string;
	onCancel(): void;
}) {
	const { t } = useTranslation();
	const copyAction = useCopyAction(code);
	return (
		<Card aria-live="polite">
			<Text
				variant="detailTitle"
				tone="accent"
				isNumeric
				isCentered
				style={{ letterSpacing: 8 }}
			>
				{code}
			</Text>
			<Text tone="secondary" isCentered>
				{t("signIn.code.instructions", { name: serviceName })}
			</Text>
			<HStack isWrapping>
				<Button label={t("common.cancel")} onPress={onCancel} isFlexible />
				<ActionButton action={copyAction} isFlexible />
			</HStack>
		</Card>
	);
}

export function CodeSignIn({
	method,
	...editor
}: EditorSectionProps & { method: CodeSignInMethod }) {
	const { t } = useTranslation();
	const runtime = useRuntime();
	const [code, setCode] = useState<string>();
	const {
		result: isSignedIn,
		errorMessage,
		isPending,
		startAttempt,
		cancelAttempt,
	} = useSignIn(async (signal) => {
		setCode(undefined);
		if (
			!(await editor.form.trigger(["primaryUrl", "fallbackUrl", "headers"]))
		) {
			return false;
		}
		const signIn = await method.startSignIn(getSignInOptions(runtime, editor));
		setCode(signIn.code);
		fillToken(editor, await waitForApproval(signIn.checkApproval, signal));
		return true;
	});
	if (isPending && code) {
		return (
			<CodeCard
				code={code}
				serviceName={editor.target.definition.displayName}
				onCancel={cancelAttempt}
			/>
		);
	}
	return (
		<Card>
			<Button
				label={t("signIn.code.start")}
				icon={SignInIcon}
				isPending={isPending}
				onPress={startAttempt}
			/>
			{isSignedIn ? (
				<Notice tone="success" message={t("signIn.code.done")} />
			) : (
				<Text variant="caption" tone="secondary" isCentered>
					{t("signIn.code.hint")}
				</Text>
			)}
			{errorMessage ? <Notice tone="error" message={errorMessage} /> : null}
		</Card>
	);
}
