import { isPrivateUrl } from "@palmrack/api";
import type { Host } from "@palmrack/models";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { TextField } from "../../../components/form/text-field";
import { Notice } from "../../../components/notice";
import { Section } from "../../../components/section";
import { Card } from "../../../primitives/card";
import { IconButton } from "../../../primitives/icon-button";
import { DeleteIcon, KeyIcon } from "../../../primitives/icons";
import { resolveAddress } from "../connection-form";
import type { EditorSectionProps } from "./section-props";

function AddressField({
	form,
	target,
	host,
}: EditorSectionProps & { host: Host }) {
	const { t } = useTranslation();
	const { protocol, defaultPort } = target.definition;
	const [input, proxyLogins] = useWatch({
		control: form.control,
		name: [`${host}Url`, "proxyLogins"],
	});
	const address = resolveAddress(target, host, input, proxyLogins);
	const removeProxyLogin = (url: string) => {
		form.setValue(`${host}Url`, url, { shouldDirty: true });
		form.setValue(
			"proxyLogins",
			{ ...proxyLogins, [host]: undefined },
			{ shouldDirty: true },
		);
	};
	return (
		<>
			<TextField
				control={form.control}
				name={`${host}Url`}
				label={t(`editor.address.${protocol}.${host}`)}
				placeholder={t(`editor.address.${host}Example`, { port: defaultPort })}
				hint={
					address && address.url !== input
						? t("editor.address.resolved", { url: address.url })
						: t(`editor.address.${host}Hint`)
				}
				keyboardType="url"
			/>
			{protocol === "http" && address?.login && (
				<Notice
					icon={KeyIcon}
					message={t("editor.address.proxyLogin", {
						username: address.login.username,
					})}
					trailing={
						<IconButton
							icon={DeleteIcon}
							label={t("editor.address.removeProxyLogin")}
							onPress={() => removeProxyLogin(address.url)}
						/>
					}
				/>
			)}
			{address?.url.startsWith("http:") && !isPrivateUrl(address.url) && (
				<Notice tone="warning" message={t("editor.address.unencrypted")} />
			)}
		</>
	);
}

export function AddressSection(props: EditorSectionProps) {
	const { t } = useTranslation();
	return (
		<Section title={t("editor.address.title")}>
			<Card>
				<AddressField {...props} host="primary" />
				<AddressField {...props} host="fallback" />
			</Card>
		</Section>
	);
}
