import type { EditorSectionProps } from "./section-props";

export function SignInSection(_props: EditorSectionProps) {
	return null;
}
