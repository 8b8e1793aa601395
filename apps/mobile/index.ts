import { createNativeDependencies } from "./src/native";
import { registerApp } from "./src/root";
import { createRuntime } from "./src/runtime/app-runtime";

registerApp(createRuntime(createNativeDependencies()));
