import Constants from "expo-constants";

/** The app's own scheme precedes the others that it handles, such as "magnet". */
export const urlScheme = [Constants.expoConfig?.scheme].flat()[0] ?? "palmrack";
