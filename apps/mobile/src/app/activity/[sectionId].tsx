import { useLocalSearchParams } from "expo-router";
import { SectionPage } from "../../pages/activity/section-page";

export default function ActivitySectionRoute() {
	const { sectionId } = useLocalSearchParams<{ sectionId: string }>();
	return <SectionPage sectionId={sectionId} />;
}
