import { listArrayFaults, type NasArray } from "@palmrack/models";
import { useTranslation } from "react-i18next";
import { Notice } from "../../../components/notice";

export function FaultNotices({ array }: { array: NasArray }) {
	const { t } = useTranslation();
	return listArrayFaults(array).map(({ type, diskCount }) => (
		<Notice
			key={type}
			tone={type === "invalid" ? "warning" : "error"}
			title={t(`nas.faults.${type}.title`, { count: diskCount })}
			message={t(`nas.faults.${type}.message`)}
		/>
	));
}
