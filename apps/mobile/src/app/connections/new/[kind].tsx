import { serviceKinds } from "@palmrack/models";
import { useLocalSearchParams } from "expo-router";
import { EditorPage } from "../../../pages/connections/editor-page";
import { NotFoundPage } from "../../../pages/shell/not-found-page";

export default function NewConnectionRoute() {
	const params = useLocalSearchParams<{ kind: string }>();
	const kind = serviceKinds.find((candidate) => candidate === params.kind);
	return kind ? <EditorPage kind={kind} /> : <NotFoundPage />;
}
