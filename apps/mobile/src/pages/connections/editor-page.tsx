import { getServiceDefinition } from "@palmrack/api";
import type { Connection, ServiceKind } from "@palmrack/models";
import { createId } from "@palmrack/state";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useDeleteConnectionAction } from "../../actions/connections";
import { ActionButton } from "../../components/action-button";
import { SwitchField } from "../../components/form/switch-field";
import { TextField } from "../../components/form/text-field";
import { Screen } from "../../components/screen/screen";
import { ScrollPage } from "../../components/screen/scroll-page";
import { RowGroup } from "../../components/section";
import { ServiceGlyph } from "../../components/services/service-glyph";
import { Card } from "../../primitives/card";
import { HStack, VStack } from "../../primitives/stack";
import type { ConnectionFormValues } from "./connection-form";
import { EditorBar } from "./editor-bar";
import { AddressSection } from "./sections/address-section";
import { CertificateSection } from "./sections/certificate-section";
import { CredentialsSection } from "./sections/credentials-section";
import { HeadersSection } from "./sections/headers-section";
import { HostKeySection } from "./sections/host-key-section";
import { NetworksSection } from "./sections/networks-section";
import { SignInSection } from "./sections/sign-in-section";
import { useConnectionEditor } from "./use-connection-editor";

function DeleteButton({
	connection,
	onConfirmed,
}: {
	connection: Connection;
	onConfirmed(): void;
}) {
	return (
		<ActionButton action={useDeleteConnectionAction(connection, onConfirmed)} />
	);
}

interface EditorPageProps {
	kind: ServiceKind;
	/** Absent for a new connection. */
	connection?: Connection;
	prefilledValues?: Partial<ConnectionFormValues>;
}

export function EditorPage({
	kind,
	connection,
	prefilledValues,
}: EditorPageProps) {
	const { t } = useTranslation();
	const [newId] = useState(createId);
	const definition = getServiceDefinition(kind);
	const target = {
		id: connection?.id ?? newId,
		definition,
		stored: connection,
	};
	const { form, leaveEditor, ...barProps } = useConnectionEditor(
		target,
		prefilledValues,
	);
	const sectionProps = { form, target };
	// A web sign-in fills in the addresses, whereas a code sign-in needs them.
	const isSignInFirst = definition.signInMethod?.type === "web";
	return (
		<Screen
			title={t(connection ? "editor.editTitle" : "editor.addTitle", {
				name: connection?.name ?? definition.displayName,
			})}
			hasServicesButton={false}
			bottomBar={<EditorBar {...barProps} form={form} />}
		>
			<ScrollPage>
				<Card>
					<HStack gap={2}>
						<ServiceGlyph kind={kind} size={64} />
						<VStack isFlexible>
							<TextField
								control={form.control}
								name="name"
								label={t("editor.name")}
								autoCapitalize="words"
							/>
						</VStack>
					</HStack>
				</Card>
				{isSignInFirst && <SignInSection {...sectionProps} />}
				<AddressSection {...sectionProps} />
				{!isSignInFirst && <SignInSection {...sectionProps} />}
				<CredentialsSection {...sectionProps} />
				{connection && <HostKeySection connection={connection} />}
				<NetworksSection {...sectionProps} />
				{definition.protocol === "http" && (
					<>
						<HeadersSection {...sectionProps} />
						<CertificateSection {...sectionProps} />
					</>
				)}
				<RowGroup>
					<SwitchField
						control={form.control}
						name="enabled"
						label={t("editor.enabled")}
						description={t("editor.enabledHint")}
					/>
				</RowGroup>
				{connection && (
					<DeleteButton connection={connection} onConfirmed={leaveEditor} />
				)}
			</ScrollPage>
		</Screen>
	);
}
