// A phone may start the app for the check alone, and then loads no screen, so this cannot wait for one.
import '@/lib/i18n';
import { checkForNews } from '@/lib/notifications/background-check';
import { defineBackgroundTask } from './background-task';

defineBackgroundTask(checkForNews);
