import { DAILY_STORY_HOUR } from '@story/core';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useFamily, useServices } from '../../data/contexts.ts';
import { wordTime } from '../../i18n/dates.ts';
import { describeFailure } from '../../i18n/describeFailure.ts';
import { useLanguage, useWords } from '../../i18n/useWords.ts';
import { Button } from '../../ui/Button.tsx';
import { Toggle } from '../../ui/Field.tsx';
import { Problem } from '../../ui/Problem.tsx';
import { usePermission } from './useNotifications.ts';

export function NotificationToggles(): ReactNode {
  const words = useWords();
  const { isReminderOn, settings, change } = useFamily();
  const time = wordTime(`${DAILY_STORY_HOUR}:00`, useLanguage());
  return (
    <>
      <NotificationToggle
        label={words('notifications.reminder')}
        detail={words('notifications.reminderDetail', { time })}
        isOn={useStore(isReminderOn.store)}
        save={isReminderOn.save}
      />
      <NotificationToggle
        label={words('notifications.newStories')}
        detail={words('notifications.newStoriesDetail')}
        isOn={useStore(settings)?.announcements === true}
        save={(announcements) =>
          change(async (api) => ({ settings: await api.changeSettings({ announcements }) }))
        }
      />
    </>
  );
}

interface NotificationToggleProps {
  label: string;
  detail: string;
  isOn: boolean;
  save: (isOn: boolean) => Promise<void>;
}

/** Asks for the permission when it is turned on, and points to the settings if that is denied. */
function NotificationToggle({ save, isOn, ...texts }: NotificationToggleProps): ReactNode {
  const words = useWords();
  const { notifications, system } = useServices();
  const permission = usePermission();
  const channels = {
    reminder: words('notifications.reminder'),
    'new-stories': words('notifications.newStories'),
  };
  const turning = useMutation({
    async mutationFn(turnsOn: boolean) {
      if (turnsOn) await notifications.requestPermission(channels);
      await permission.refetch();
      await save(turnsOn);
    },
  });

  return (
    <>
      <Toggle
        {...texts}
        isOn={turning.isPending ? turning.variables : isOn}
        onChange={(turnsOn) => turning.mutate(turnsOn)}
      />
      <Problem message={describeFailure(turning.error, words)} />
      {isOn && permission.data === 'denied' && (
        <Button
          tone="chosen"
          label={words('notifications.allow')}
          onPress={() => void system.openSettings()}
        />
      )}
    </>
  );
}
