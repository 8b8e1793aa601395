export { ConnectionsPage as default } from "../../pages/connections/connections-page";
