export { default as MonitoredIcon } from "iconsax-react-nativejs/dist/esm/Eye";
export { default as UnmonitoredIcon } from "iconsax-react-nativejs/dist/esm/EyeSlash";
