export { CalendarPage as default } from "../../pages/calendar/calendar-page";
