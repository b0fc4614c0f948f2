import { ArrowClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowClockwise';
import { ArrowLeftIcon } from 'phosphor-react-native/src/icons/ArrowLeft';
import { ArrowRightIcon } from 'phosphor-react-native/src/icons/ArrowRight';
import { BookOpenIcon } from 'phosphor-react-native/src/icons/BookOpen';
import { BooksIcon } from 'phosphor-react-native/src/icons/Books';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { ClockIcon } from 'phosphor-react-native/src/icons/Clock';
import { CloudSlashIcon } from 'phosphor-react-native/src/icons/CloudSlash';
import { FlameIcon } from 'phosphor-react-native/src/icons/Flame';
import { GaugeIcon } from 'phosphor-react-native/src/icons/Gauge';
import { HouseIcon } from 'phosphor-react-native/src/icons/House';
import { LockIcon } from 'phosphor-react-native/src/icons/Lock';
import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { MedalIcon } from 'phosphor-react-native/src/icons/Medal';
import { PauseIcon } from 'phosphor-react-native/src/icons/Pause';
import { PlayIcon } from 'phosphor-react-native/src/icons/Play';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { SignOutIcon } from 'phosphor-react-native/src/icons/SignOut';
import { SmileyIcon } from 'phosphor-react-native/src/icons/Smiley';
import { SpeakerHighIcon } from 'phosphor-react-native/src/icons/SpeakerHigh';
import { TranslateIcon } from 'phosphor-react-native/src/icons/Translate';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { UsersIcon } from 'phosphor-react-native/src/icons/Users';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import type { ReactNode } from 'react';
import { useColors, type ColorName } from './theme.ts';

// Imported one by one, because Metro would bundle all of Phosphor's icons from its index.

const OUTLINE_ICONS = {
  add: PlusIcon,
  back: ArrowLeftIcon,
  check: CheckIcon,
  close: XIcon,
  languages: TranslateIcon,
  more: CaretRightIcon,
  next: ArrowRightIcon,
  retry: ArrowClockwiseIcon,
  search: MagnifyingGlassIcon,
  signOut: SignOutIcon,
};

const ICONS = {
  ...OUTLINE_ICONS,
  age: SmileyIcon,
  book: BookOpenIcon,
  delete: TrashIcon,
  flame: FlameIcon,
  home: HouseIcon,
  library: BooksIcon,
  lock: LockIcon,
  medal: MedalIcon,
  offline: CloudSlashIcon,
  parents: UsersIcon,
  pause: PauseIcon,
  play: PlayIcon,
  speaker: SpeakerHighIcon,
  speed: GaugeIcon,
  time: ClockIcon,
};

export type IconName = keyof typeof ICONS;

interface IconProps {
  name: IconName;
  color?: ColorName;
  size?: number;
}

export function Icon({ name, color = 'ink', size = 24 }: IconProps): ReactNode {
  const colors = useColors();
  const Drawing = ICONS[name];
  return (
    <Drawing color={colors[color]} size={size} weight={name in OUTLINE_ICONS ? 'bold' : 'fill'} />
  );
}
