import { ResourcePage } from "../../components/resource/resource-view";
import type { ConnectionProps } from "../../components/services/service-tab";
import { useIsTablet } from "../../hooks/use-layout";
import { HStack, VStack } from "../../primitives/stack";
import { getArrayResource } from "../../queries/nas";
import { useResource } from "../../queries/use-resource";
import { ArrayCard } from "./sections/array-card";
import { FaultNotices } from "./sections/fault-notices";
import { ParitySection } from "./sections/parity-section";
import { VitalsSection } from "./sections/vitals-section";
import { WarningsSection } from "./sections/warnings-section";

const TWO_COLUMN_MAX_WIDTH = 1040;

export function OverviewTab({ connection }: ConnectionProps) {
	const isTablet = useIsTablet();
	const arrayState = useResource(getArrayResource(connection.id));
	const Columns = isTablet ? HStack : VStack;
	return (
		<ResourcePage state={arrayState} maxWidth={TWO_COLUMN_MAX_WIDTH}>
			{(array) => (
				<>
					<FaultNotices array={array} />
					<Columns gap={3} align="stretch">
						<VStack gap={3} isFlexible={isTablet}>
							<ArrayCard connectionId={connection.id} array={array} />
							<VitalsSection connectionId={connection.id} />
						</VStack>
						<VStack gap={3} isFlexible={isTablet}>
							<ParitySection connectionId={connection.id} array={array} />
							<WarningsSection connectionId={connection.id} />
						</VStack>
					</Columns>
				</>
			)}
		</ResourcePage>
	);
}
