import { TextInput } from "react-native";

// react-native-web has only the former name of this function, and the bottom sheet calls it on blur.
Object.assign(TextInput.State, {
	currentlyFocusedInput:
		TextInput.State.currentlyFocusedInput ??
		TextInput.State.currentlyFocusedField,
});
