import { useState } from "react";
import { type FieldValues, useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { IconButton } from "../../primitives/icon-button";
import { HideIcon, ShowIcon } from "../../primitives/icons";
import { TextInput, type TextInputProps } from "../../primitives/text-input";
import { Field, type FieldBinding, type FieldProps } from "./field";

interface TextFieldProps<Values extends FieldValues, Output>
	extends FieldBinding<Values, string, Output>,
		FieldProps,
		TextInputProps {
	/** Masks the text and adds a button that reveals it. */
	isSecret?: boolean;
}

export function TextField<Values extends FieldValues, Output>({
	control,
	name,
	label,
	hint,
	isSecret,
	...inputProps
}: TextFieldProps<Values, Output>) {
	const { t } = useTranslation();
	const { field, fieldState } = useController({ control, name });
	const [isRevealed, setIsRevealed] = useState(false);
	const revealButton = (
		<IconButton
			icon={isRevealed ? HideIcon : ShowIcon}
			tone="secondary"
			label={t(isRevealed ? "common.hide" : "common.show", { label })}
			onPress={() => setIsRevealed(!isRevealed)}
		/>
	);
	return (
		<Field label={label} hint={hint} error={fieldState.error?.message}>
			<TextInput
				ref={field.ref}
				aria-label={label}
				value={field.value}
				onChangeText={field.onChange}
				onBlur={field.onBlur}
				hasError={fieldState.invalid}
				secureTextEntry={isSecret && !isRevealed}
				trailing={isSecret && revealButton}
				{...inputProps}
			/>
		</Field>
	);
}
