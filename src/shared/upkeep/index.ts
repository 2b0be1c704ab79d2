export { eraseCalendar } from './erase-calendar';
export { refreshCalendar } from './refresh-calendar';
export { collectionNotes, wordNotice } from './reminder-messages';
export { renewReminders } from './renew-reminders';
export { runInBackground } from './run-in-background';
export { startUpkeep } from './start-upkeep';
