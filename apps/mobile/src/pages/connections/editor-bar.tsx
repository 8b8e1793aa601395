import type { HostTestResult } from "@palmrack/api";
import type { AuthType } from "@palmrack/models";
import { type UseFormReturn, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import type { Action } from "../../actions/action";
import { ActionButton } from "../../components/action-button";
import { Notice } from "../../components/notice";
import { BottomBar } from "../../components/screen/bottom-bar";
import { HStack, VStack } from "../../primitives/stack";
import { describeFailure } from "../../runtime/describe-error";
import type { ConnectionFormValues } from "./connection-form";

function TestResultNotice({
	result,
	authType,
}: {
	result: HostTestResult;
	authType: AuthType;
}) {
	const { t } = useTranslation();
	const title = t(`services.state.${result.host}`);
	if (result.isOk) {
		const message = result.version
			? t("editor.connectedVersion", { version: result.version })
			: t("editor.connected");
		return <Notice tone="success" title={title} message={message} />;
	}
	if (result.failure.reason === "hostKeyUnknown") {
		return (
			<Notice
				tone="warning"
				title={title}
				message={t("ssh.hostKey.untested")}
			/>
		);
	}
	return (
		<Notice
			tone="error"
			title={title}
			message={describeFailure(result.failure, authType)}
		/>
	);
}

interface EditorBarProps {
	form: UseFormReturn<ConnectionFormValues>;
	testResults: HostTestResult[];
	testAction: Action;
	saveAction: Action;
}

export function EditorBar({
	form,
	testResults,
	testAction,
	saveAction,
}: EditorBarProps) {
	const authType = useWatch({ control: form.control, name: "authType" });
	return (
		<BottomBar>
			<View style={styles.content}>
				{testResults.length > 0 && (
					<ScrollView style={styles.results}>
						<VStack gap={1}>
							{testResults.map((result) => (
								<TestResultNotice
									key={result.host}
									result={result}
									authType={authType}
								/>
							))}
						</VStack>
					</ScrollView>
				)}
				<HStack>
					<ActionButton action={testAction} isFlexible />
					<ActionButton action={saveAction} variant="primary" isFlexible />
				</HStack>
			</View>
		</BottomBar>
	);
}

const styles = StyleSheet.create((theme) => ({
	content: {
		gap: theme.spacing(1.5),
		paddingHorizontal: theme.spacing(2),
		paddingVertical: theme.spacing(1.5),
	},
	results: { maxHeight: 240 },
}));
