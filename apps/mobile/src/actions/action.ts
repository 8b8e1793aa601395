import type { IconGlyph } from "../primitives/icon";

/** Something that the user can do. Buttons, swipes and menus all take this shape. */
export interface Action<Input = void> {
	label: string;
	icon: IconGlyph;
	run(input: Input): void;
	isDisabled?: boolean;
	isPending?: boolean;
	isDestructive?: boolean;
}

/** An entry is falsy where the service or the item does not offer that action. */
export type ActionList = (Action | false | undefined)[];
