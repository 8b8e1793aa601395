import { act, fireEvent, screen, within } from "@testing-library/react-native";

type Name = string | RegExp;

/** Waits for an enabled element with `role` and `name`, and presses it. */
export async function pressRole(role: string, name: Name) {
	await fireEvent.press(
		await screen.findByRole(role, { name, disabled: false }),
	);
}

export const pressButton = (name: Name) => pressRole("button", name);
export const pressMenuItem = (name: Name) => pressRole("menuitem", name);
export const selectTab = (name: Name) => pressRole("tab", name);
export const selectOption = (name: Name) => pressRole("radio", name);

export async function enterText(label: Name, text: string) {
	await fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Opens the context menu of the row titled `title`, and chooses `action`. */
export async function chooseRowAction(title: string, action: Name) {
	await pressButton(`More for ${title}`);
	await pressMenuItem(action);
}

/** Presses a button of the confirmation dialog. */
export async function answerConfirmation(name: Name) {
	const dialog = within(await screen.findByTestId("confirmation"));
	await fireEvent.press(dialog.getByRole("button", { name }));
}

export async function pullToRefresh(testId = "resource-list") {
	const list = await screen.findByTestId(testId);
	await act(() => list.props.refreshControl.props.onRefresh());
}
