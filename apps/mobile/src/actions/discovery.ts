import type { Connection } from "@palmrack/models";
import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import { SearchIcon } from "../primitives/icons";
import { discoveryOfferAtom, runDiscovery } from "../runtime/discovery";
import type { Action } from "./action";
import { useLocalAction } from "./use-local-action";

export function useFindServicesAction({ primaryUrl }: Connection): Action {
	const { t } = useTranslation();
	const router = useRouter();
	return useLocalAction({
		label: t("discovery.find"),
		icon: SearchIcon,
		perform(runtime) {
			runtime.store.set(discoveryOfferAtom, undefined);
			router.push("/connections/discovery");
			return runDiscovery(runtime, new URL(primaryUrl).hostname);
		},
	});
}
