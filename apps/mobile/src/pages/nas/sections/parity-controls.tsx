import type { ParityState } from "@palmrack/models";
import { useTranslation } from "react-i18next";
import {
	useCancelParityCheckAction,
	useStartParityCheckAction,
	useToggleParityPauseAction,
} from "../../../actions/nas";
import { ActionButton } from "../../../components/action-button";
import { useSheet } from "../../../hooks/use-sheet";
import { Button } from "../../../primitives/button";
import { ClockIcon } from "../../../primitives/icons";
import { HStack } from "../../../primitives/stack";
import { ParityHistorySheet } from "./parity-history-sheet";

export function ActiveParityControls({
	connectionId,
	parity,
}: {
	connectionId: string;
	parity: ParityState;
}) {
	const pauseAction = useToggleParityPauseAction(connectionId, parity);
	const cancelAction = useCancelParityCheckAction(connectionId);
	// The same commands interrupt a rebuild, which would leave the array unprotected.
	if (parity.operation !== "check") {
		return null;
	}
	return (
		<HStack isWrapping>
			{parity.canPause && <ActionButton action={pauseAction} isFlexible />}
			<ActionButton action={cancelAction} isFlexible />
		</HStack>
	);
}

export function IdleParityControls({
	connectionId,
	canStart,
}: {
	connectionId: string;
	canStart: boolean;
}) {
	const { t } = useTranslation();
	const { openSheet } = useSheet();
	const startAction = useStartParityCheckAction(connectionId);
	return (
		<HStack isWrapping>
			{canStart && <ActionButton action={startAction} isFlexible />}
			<Button
				label={t("nas.parity.history")}
				icon={ClockIcon}
				isFlexible
				onPress={() =>
					openSheet(<ParityHistorySheet connectionId={connectionId} />)
				}
			/>
		</HStack>
	);
}
