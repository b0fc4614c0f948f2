import type {
  Notifications,
  NotificationTap,
  Permission,
  Reminder,
} from '@story/app/src/device/notifications.ts';

export interface MemoryNotifications extends Notifications {
  /** What the parent says when asked. */
  answer: Permission;
  reminder: Reminder | null;
  tap: (tap: NotificationTap) => void;
}

/** Remembers what it is told and shows nothing, for the browser preview and for tests. */
export function memoryNotifications(): MemoryNotifications {
  let wasAsked = false;
  let listener: ((tap: NotificationTap) => void) | null = null;
  const notifications: MemoryNotifications = {
    answer: 'granted',
    reminder: null,
    permission: async () => (wasAsked ? notifications.answer : 'undetermined'),
    async requestPermission() {
      wasAsked = true;
      return notifications.answer;
    },
    setReminder: async (reminder) => void (notifications.reminder = reminder),
    onTap: (newListener) => void (listener = newListener),
    tap: (tap) => listener?.(tap),
  };
  return notifications;
}
