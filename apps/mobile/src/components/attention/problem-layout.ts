import type { AttentionItem, Connection, Problem } from "@palmrack/models";
import type { ComponentType, ReactNode } from "react";
import type { Action } from "../../actions/action";

/** The width of `leading`, which is the default size of an `IconTile`. */
export const PROBLEM_ARTWORK_WIDTH = 40;

export interface ProblemLayoutProps {
	item: AttentionItem;
	title: string;
	/** The condition in a few words, such as "Import blocked". */
	status: string;
	cause?: string;
	leading: ReactNode;
	fixAction: Action | undefined;
	onPress(): void;
}

/** The props of a component that supplies the text and the fix of one type of problem to `Layout`. */
export interface ProblemProps<Type extends Problem["type"]> {
	item: AttentionItem;
	problem: Extract<Problem, { type: Type }>;
	connection: Connection;
	Layout: ComponentType<ProblemLayoutProps>;
}
