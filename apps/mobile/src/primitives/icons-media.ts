export { default as StopStreamIcon } from "iconsax-react-nativejs/dist/esm/StopCircle";
