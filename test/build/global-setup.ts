import { runExpo } from "./native-project";

export function setup(): void {
	runExpo(["prebuild", "--no-install", "--clean"]);
}
