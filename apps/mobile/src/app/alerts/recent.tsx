export { RecentAlertsPage as default } from "../../pages/settings/alerts/recent-alerts";
