export { TabOrderPage as default } from "../../pages/settings/tab-order-page";
