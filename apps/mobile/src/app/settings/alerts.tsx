export { AlertsPage as default } from "../../pages/settings/alerts/alerts-page";
