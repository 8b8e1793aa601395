export { PickerPage as default } from "../../../pages/connections/picker-page";
