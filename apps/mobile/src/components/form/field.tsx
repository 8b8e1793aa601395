import type { PropsWithChildren } from "react";
import type { Control, FieldPathByValue, FieldValues } from "react-hook-form";
import { VStack } from "../../primitives/stack";
import { Text } from "../../primitives/text";

/** Binds a component to the react-hook-form field `name`, whose value is a `Value`. */
export interface FieldBinding<Values extends FieldValues, Value, Output> {
	control: Control<Values, unknown, Output>;
	name: FieldPathByValue<Values, Value>;
}

export interface FieldProps {
	label: string;
	hint?: string;
}

/** A label above an input, and its error or hint below. */
export function Field({
	label,
	hint,
	error,
	children,
}: PropsWithChildren<FieldProps & { error?: string }>) {
	return (
		<VStack gap={0.75}>
			<Text variant="label">{label}</Text>
			{children}
			{error ? (
				<Text variant="caption" tone="error" role="alert">
					{error}
				</Text>
			) : null}
			{hint && !error ? (
				<Text variant="caption" tone="secondary">
					{hint}
				</Text>
			) : null}
		</VStack>
	);
}
