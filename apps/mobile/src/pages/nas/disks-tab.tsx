import {
	getTemperatureSeverity,
	type NasDisk,
	nasDiskRoles,
} from "@palmrack/models";
import { formatCount } from "@palmrack/utils";
import { maxBy, sumBy } from "es-toolkit";
import { useTranslation } from "react-i18next";
import { FigureRow } from "../../components/facts";
import { GroupedList } from "../../components/resource/grouped-list";
import type { ConnectionProps } from "../../components/services/service-tab";
import { Card } from "../../primitives/card";
import { DiskIcon } from "../../primitives/icons";
import { getArrayResource, getDisksResource } from "../../queries/nas";
import { useResource } from "../../queries/use-resource";
import { DiskRow } from "./disk-row";
import { FaultNotices } from "./sections/fault-notices";

function DiskSummary({ disks }: { disks: NasDisk[] }) {
	const { t } = useTranslation();
	const hottestDisk = maxBy(disks, (disk) => disk.temperatureCelsius ?? 0);
	const degrees = hottestDisk?.temperatureCelsius;
	const errorCount = sumBy(disks, (disk) => disk.errorCount);
	const standbyCount = disks.filter((disk) => disk.isStandby).length;
	return (
		<Card>
			<FigureRow
				figures={[
					{ label: t("nas.disks.total"), value: formatCount(disks.length) },
					{ label: t("nas.disks.inStandby"), value: formatCount(standbyCount) },
					{
						label: t("nas.disks.hottest"),
						value:
							degrees !== undefined && t("nas.disks.temperature", { degrees }),
						tone: hottestDisk && getTemperatureSeverity(hottestDisk),
					},
					{
						label: t("nas.disks.errors"),
						value: formatCount(errorCount),
						tone: errorCount > 0 ? "error" : "text",
					},
				]}
			/>
		</Card>
	);
}

export function DisksTab({ connection }: ConnectionProps) {
	const { t } = useTranslation();
	const state = useResource(getDisksResource(connection.id));
	const array = useResource(getArrayResource(connection.id));
	const disks = state.data?.items ?? [];
	const groups = nasDiskRoles.map((role) => ({
		id: role,
		title: t(`nas.disks.roles.${role}`),
		rows: disks
			.filter((disk) => disk.role === role)
			.map((disk) => <DiskRow key={disk.id} disk={disk} />),
	}));
	return (
		<GroupedList
			state={state}
			groups={groups}
			header={
				state.data && (
					<>
						{array.data && <FaultNotices array={array.data} />}
						{disks.length > 0 && <DiskSummary disks={disks} />}
					</>
				)
			}
			empty={{
				icon: DiskIcon,
				title: t("nas.disks.emptyTitle"),
				message: t("nas.disks.emptyMessage"),
			}}
		/>
	);
}
