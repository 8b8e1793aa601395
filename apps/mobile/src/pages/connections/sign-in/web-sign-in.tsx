import {
	type OwnedServer,
	type WebSignInMethod,
	waitForApproval,
} from "@palmrack/api";
import { installationIdAtom } from "@palmrack/state";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { IconTile } from "../../../components/icon-tile";
import { Notice } from "../../../components/notice";
import { Row } from "../../../components/row";
import { DividedList } from "../../../components/section";
import { Button } from "../../../primitives/button";
import { Card } from "../../../primitives/card";
import { ServerIcon, SignInIcon } from "../../../primitives/icons";
import { VStack } from "../../../primitives/stack";
import { Text } from "../../../primitives/text";
import type { AppRuntime } from "../../../runtime/app-runtime";
import { useRuntime } from "../../../runtime/runtime-context";
import type { EditorSectionProps } from "../sections/section-props";
import { fillServer } from "./fill-form";
import { useSignIn } from "./use-sign-in";

/** Returns undefined when the user closes the browser without approving. */
async function signInWithBrowser(
	{ store, dependencies }: AppRuntime,
	method: WebSignInMethod,
	signal: AbortSignal,
): Promise<OwnedServer[] | undefined> {
	const { browser, accountUrls, transport } = dependencies;
	const { pageUrl, checkApproval } = await method.startSignIn({
		accountUrls,
		transport,
		deviceId: store.get(installationIdAtom),
	});
	if (signal.aborted) {
		return undefined;
	}
	let isPageOpen = true;
	const pageClosure = browser.openUrl(pageUrl).finally(() => {
		isPageOpen = false;
	});
	try {
		const servers = await Promise.race([
			pageClosure,
			waitForApproval(checkApproval, signal),
		]);
		// Android suspends timers behind the browser, so polling can miss the approval.
		return servers ?? (await checkApproval());
	} finally {
		if (isPageOpen) {
			browser.dismiss();
		}
	}
}

function ServerChooser({
	servers,
	...editor
}: EditorSectionProps & { servers: OwnedServer[] }) {
	const { t } = useTranslation();
	const [chosenName, setChosenName] = useState<string>();
	if (chosenName) {
		return (
			<Notice
				tone="success"
				message={t("signIn.web.done", { name: chosenName })}
			/>
		);
	}
	if (servers.length === 0) {
		return <Notice tone="warning" message={t("signIn.web.noServers")} />;
	}
	const chooseServer = (server: OwnedServer) => {
		fillServer(editor, server);
		setChosenName(server.name);
	};
	return (
		<VStack>
			<Text variant="label" role="heading">
				{t("signIn.web.chooseServer")}
			</Text>
			<DividedList>
				{servers.map((server) => (
					<Row
						key={server.id}
						title={server.name}
						leading={<IconTile icon={ServerIcon} />}
						hasChevron
						onPress={() => chooseServer(server)}
					/>
				))}
			</DividedList>
		</VStack>
	);
}

export function WebSignIn({
	method,
	...editor
}: EditorSectionProps & { method: WebSignInMethod }) {
	const { t } = useTranslation();
	const runtime = useRuntime();
	const {
		result: servers,
		errorMessage,
		isPending,
		startAttempt,
	} = useSignIn((signal) => signInWithBrowser(runtime, method, signal));
	return (
		<Card>
			<Button
				label={t("signIn.web.start", {
					name: editor.target.definition.displayName,
				})}
				icon={SignInIcon}
				variant={servers ? "secondary" : "primary"}
				isPending={isPending}
				onPress={startAttempt}
			/>
			{servers ? (
				<ServerChooser {...editor} servers={servers} />
			) : (
				<Text variant="caption" tone="secondary" isCentered>
					{t(isPending ? "signIn.web.waiting" : "signIn.web.hint")}
				</Text>
			)}
			{errorMessage ? <Notice tone="error" message={errorMessage} /> : null}
		</Card>
	);
}
