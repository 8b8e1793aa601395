import type { ParityCheck } from "@palmrack/models";
import {
	formatDate,
	formatDuration,
	formatSpeed,
	joinFacts,
} from "@palmrack/utils";
import { useTranslation } from "react-i18next";
import { Notice } from "../../../components/notice";
import { ResourceView } from "../../../components/resource/resource-view";
import { Row } from "../../../components/row";
import { DividedList } from "../../../components/section";
import { Sheet } from "../../../components/sheet/sheet";
import { StatusBadge } from "../../../primitives/badge";
import { getParityHistoryResource } from "../../../queries/nas";
import { useResource } from "../../../queries/use-resource";
import { ParityGlyph } from "./parity-glyph";

/** A sheet does not virtualize its rows. */
const MAX_ROW_COUNT = 50;

function ParityCheckRow({ check }: { check: ParityCheck }) {
	const { t } = useTranslation();
	const { finishedAt, status, durationSeconds, bytesPerSecond, errorCount } =
		check;
	const result =
		status === "completed"
			? t("nas.errorCount", { count: errorCount })
			: t(`nas.parity.statuses.${status}`, {
					operation: t("nas.parity.operations.check"),
				});
	return (
		<Row
			title={finishedAt ? formatDate(finishedAt) : t("nas.parity.unknownDate")}
			subtitle={joinFacts(
				durationSeconds && formatDuration(durationSeconds),
				bytesPerSecond && formatSpeed(bytesPerSecond),
			)}
			leading={<ParityGlyph check={check} />}
			trailing={
				<StatusBadge
					label={result}
					tone={errorCount > 0 ? "error" : "secondary"}
				/>
			}
		/>
	);
}

export function ParityHistorySheet({ connectionId }: { connectionId: string }) {
	const { t } = useTranslation();
	const history = useResource(getParityHistoryResource(connectionId));
	return (
		<Sheet title={t("nas.parity.historyTitle")}>
			<ResourceView state={history}>
				{({ items }) =>
					items.length === 0 ? (
						<Notice message={t("nas.parity.historyEmpty")} />
					) : (
						<DividedList>
							{items.slice(0, MAX_ROW_COUNT).map((check) => (
								<ParityCheckRow key={check.id} check={check} />
							))}
						</DividedList>
					)
				}
			</ResourceView>
		</Sheet>
	);
}
