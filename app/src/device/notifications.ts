import type { PushRegistration } from '@story/core';
import * as System from 'expo-notifications';
import { Platform } from 'react-native';

export type Permission = 'granted' | 'denied' | 'undetermined';

/** Android lists these by name in the phone's settings. */
export type ChannelNames = Record<'reminder' | 'new-stories', string>;

/** An announcement names its story. The reminder does not. */
export interface NotificationTap {
  storyId: string | null;
}

export interface Reminder {
  hour: number;
  title: string;
  body: string;
}

export interface Notifications {
  permission: () => Promise<Permission>;
  requestPermission: (channels: ChannelNames) => Promise<Permission>;
  /** Replaces the daily reminder. */
  setReminder: (reminder: Reminder | null) => Promise<void>;
  /** The listener also hears of a tap that launched the app. */
  onTap: (listener: (tap: NotificationTap) => void) => void;
}

export type PushToken = Pick<PushRegistration, 'platform' | 'token'>;

const REMINDER_ID = 'daily-story';

export const phoneNotifications: Notifications = {
  permission: async () => (await System.getPermissionsAsync()).status,

  async requestPermission(channels) {
    // Android asks only once the app has a channel.
    for (const [id, name] of Object.entries(channels)) {
      const importance = System.AndroidImportance.DEFAULT;
      await System.setNotificationChannelAsync(id, { name, importance });
    }
    const held = await System.getPermissionsAsync();
    return (held.granted ? held : await System.requestPermissionsAsync()).status;
  },

  async setReminder(reminder) {
    if (!reminder) return System.cancelScheduledNotificationAsync(REMINDER_ID);
    const { hour, title, body } = reminder;
    const type = System.SchedulableTriggerInputTypes.DAILY;
    await System.scheduleNotificationAsync({
      identifier: REMINDER_ID,
      content: { title, body },
      trigger: { type, hour, minute: 0, channelId: 'reminder' },
    });
  },

  onTap(listener) {
    function tell({ notification }: System.NotificationResponse): void {
      const storyId = notification.request.content.data?.storyId;
      System.clearLastNotificationResponse();
      listener({ storyId: typeof storyId === 'string' ? storyId : null });
    }
    const launching = System.getLastNotificationResponse();
    if (launching) tell(launching);
    System.addNotificationResponseReceivedListener(tell);
  },
};

export async function phonePushToken(): Promise<PushToken> {
  const { data } = await System.getDevicePushTokenAsync();
  return { platform: Platform.OS === 'ios' ? 'ios' : 'android', token: String(data) };
}
