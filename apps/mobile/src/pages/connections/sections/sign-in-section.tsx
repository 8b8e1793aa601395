import { CodeSignIn } from "../sign-in/code-sign-in";
import { WebSignIn } from "../sign-in/web-sign-in";
import type { EditorSectionProps } from "./section-props";

export function SignInSection(props: EditorSectionProps) {
	const { signInMethod } = props.target.definition;
	switch (signInMethod?.type) {
		case "web":
			return <WebSignIn {...props} method={signInMethod} />;
		case "code":
			return <CodeSignIn {...props} method={signInMethod} />;
		default:
			return null;
	}
}
