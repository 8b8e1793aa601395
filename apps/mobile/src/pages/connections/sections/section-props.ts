import type { UseFormReturn } from "react-hook-form";
import type { ConnectionFormValues, EditorTarget } from "../connection-form";

export interface EditorSectionProps {
	form: UseFormReturn<ConnectionFormValues>;
	target: EditorTarget;
}
