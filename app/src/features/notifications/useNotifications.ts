import { DAILY_STORY_HOUR } from '@story/core';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { noop } from 'es-toolkit';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useFamily, useServices } from '../../data/contexts.ts';
import { whenAppBecomes } from '../../device/appState.ts';
import type { Permission } from '../../device/notifications.ts';
import { useLanguage, useWords } from '../../i18n/useWords.ts';

/** Asked again on coming back to the app, since the parent may have been to the settings. */
export function usePermission(): UseQueryResult<Permission> {
  return useQuery({
    queryKey: ['notification-permission'],
    queryFn: useServices().notifications.permission,
  });
}

/** Keeps the 19:00 reminder in step with its switch and the permission. */
export function useScheduledReminder(): void {
  const words = useWords();
  const { notifications } = useServices();
  const isOn = useStore(useFamily().isReminderOn.store);
  const { data: permission } = usePermission();
  const title = words('notifications.reminderTitle');
  const body = words('notifications.reminderBody');

  useEffect(() => {
    if (!permission) return;
    const reminder =
      isOn && permission === 'granted' ? { hour: DAILY_STORY_HOUR, title, body } : null;
    const schedule = (): void => void notifications.setReminder(reminder).catch(noop);
    schedule();
    // Android's daily trigger does not follow the phone into another time zone.
    return whenAppBecomes('active', schedule);
  }, [notifications, isOn, permission, title, body]);
}

/** Tells the server this phone's push token. A failure stays silent, and is tried again later. */
export function usePushRegistration(): void {
  const { pushToken } = useServices();
  const { api, settings } = useFamily();
  const language = useLanguage();
  const wantsAnnouncements = useStore(settings)?.announcements === true;
  useQuery({
    queryKey: ['push-registration', language],
    queryFn: async () => api.registerForPush({ ...(await pushToken()), language }),
    enabled: usePermission().data === 'granted' && wantsAnnouncements,
    staleTime: Infinity,
  });
}
