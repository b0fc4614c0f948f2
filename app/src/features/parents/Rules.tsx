import {
  DAILY_LIMIT_STEP_MINUTES,
  MAX_DAILY_LIMIT_MINUTES,
  type Bedtime,
  type Child,
} from '@story/core';
import { range } from 'es-toolkit';
import type { ReactNode } from 'react';
import { wordTime } from '../../i18n/dates.ts';
import { useLanguage, useWords } from '../../i18n/useWords.ts';
import { Toggle } from '../../ui/Field.tsx';
import { Stepper } from '../../ui/Stepper.tsx';

interface RuleProps {
  child: Child;
  onChange: (change: Partial<Child>) => void;
}

const LIMITS = range(
  DAILY_LIMIT_STEP_MINUTES,
  MAX_DAILY_LIMIT_MINUTES + 1,
  DAILY_LIMIT_STEP_MINUTES,
);
const USUAL_LIMIT = 30;

const BEDTIMES = range(17, 24).flatMap((hour) =>
  ['00', '15', '30', '45'].map((minute) => `${hour}:${minute}`),
);
const USUAL_BEDTIME: Bedtime = { start: '20:00', windDown: true };

export function LimitRule({ child: { dailyLimitMinutes }, onChange }: RuleProps): ReactNode {
  const words = useWords();
  return (
    <>
      <Toggle
        label={words('rules.limit')}
        detail={words('rules.limitDetail')}
        isOn={dailyLimitMinutes !== null}
        onChange={(isOn) => onChange({ dailyLimitMinutes: isOn ? USUAL_LIMIT : null })}
      />
      {dailyLimitMinutes !== null && (
        <Stepper
          name={words('rules.limit')}
          values={LIMITS}
          value={dailyLimitMinutes}
          describe={(count) => words('common.minutes', { count })}
          onChange={(minutes) => onChange({ dailyLimitMinutes: minutes })}
        />
      )}
    </>
  );
}

export function BedtimeRule({ child: { bedtime }, onChange }: RuleProps): ReactNode {
  const words = useWords();
  const language = useLanguage();
  return (
    <>
      <Toggle
        label={words('rules.bedtime')}
        detail={words('rules.bedtimeDetail')}
        isOn={bedtime !== null}
        onChange={(isOn) => onChange({ bedtime: isOn ? USUAL_BEDTIME : null })}
      />
      {bedtime && (
        <>
          <Stepper
            name={words('rules.bedtime')}
            values={BEDTIMES}
            value={bedtime.start}
            describe={(start) => wordTime(start, language)}
            onChange={(start) => onChange({ bedtime: { ...bedtime, start } })}
          />
          <Toggle
            label={words('rules.windDown')}
            detail={words('rules.windDownDetail')}
            isOn={bedtime.windDown}
            onChange={(windDown) => onChange({ bedtime: { ...bedtime, windDown } })}
          />
        </>
      )}
    </>
  );
}

export function LearningRules({ child, onChange }: RuleProps): ReactNode {
  const words = useWords();
  return (
    <>
      {child.languages.second && (
        <Toggle
          label={words('rules.grow')}
          detail={words('rules.growDetail')}
          isOn={child.growsSecondLanguage}
          onChange={(growsSecondLanguage) => onChange({ growsSecondLanguage })}
        />
      )}
      <Toggle
        label={words('rules.latin')}
        detail={words('rules.latinDetail')}
        isOn={child.showsLatinSpelling}
        onChange={(showsLatinSpelling) => onChange({ showsLatinSpelling })}
      />
    </>
  );
}
