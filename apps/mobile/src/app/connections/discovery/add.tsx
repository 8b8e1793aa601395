import { Redirect } from "expo-router";
import { useAtomValue } from "jotai";
import { EditorPage } from "../../../pages/connections/editor-page";
import { chosenServiceAtom } from "../../../runtime/discovery";

export default function AddDiscoveredServiceRoute() {
	const service = useAtomValue(chosenServiceAtom);
	return service ? (
		<EditorPage
			kind={service.kind}
			prefilledValues={{ primaryUrl: service.url }}
		/>
	) : (
		<Redirect href="/connections/new" />
	);
}
