import { useTranslation } from "react-i18next";
import { Icon } from "../../primitives/icon";
import { IconButton } from "../../primitives/icon-button";
import { CloseIcon, SearchIcon } from "../../primitives/icons";
import { TextInput, type TextInputProps } from "../../primitives/text-input";

interface SearchFieldProps
	extends Pick<TextInputProps, "autoFocus" | "onSubmitEditing"> {
	/** Also the accessibility label. */
	placeholder: string;
	value: string;
	onChangeText(text: string): void;
}

export function SearchField(props: SearchFieldProps) {
	const { t } = useTranslation();
	return (
		<TextInput
			{...props}
			aria-label={props.placeholder}
			returnKeyType="search"
			leading={<Icon glyph={SearchIcon} size={18} tone="secondary" />}
			trailing={
				props.value !== "" && (
					<IconButton
						icon={CloseIcon}
						tone="secondary"
						label={t("common.clear")}
						onPress={() => props.onChangeText("")}
					/>
				)
			}
		/>
	);
}
