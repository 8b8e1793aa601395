import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import { AddIcon, BackIcon, EditIcon, HomeIcon } from "../primitives/icons";
import type { Action } from "./action";

export function useGoHomeAction(): Action {
	const { t } = useTranslation();
	const router = useRouter();
	return {
		label: t("fallback.goHome"),
		icon: HomeIcon,
		run: () =>
			router.canDismiss() ? router.dismissTo("/") : router.replace("/"),
	};
}

export function useGoBackAction(): Action {
	const { t } = useTranslation();
	const router = useRouter();
	return {
		label: t("common.back"),
		icon: BackIcon,
		run: () => (router.canGoBack() ? router.back() : router.replace("/")),
	};
}

export function useAddServiceAction(): Action {
	const { t } = useTranslation();
	const router = useRouter();
	return {
		label: t("services.add"),
		icon: AddIcon,
		run: () => router.push("/connections/new"),
	};
}

export function useEditConnectionAction(connectionId: string): Action {
	const { t } = useTranslation();
	const router = useRouter();
	return {
		label: t("services.edit"),
		icon: EditIcon,
		run: () =>
			router.push({
				pathname: "/connections/[connectionId]",
				params: { connectionId },
			}),
	};
}
