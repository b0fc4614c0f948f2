import { ArrowClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowClockwise';
import { ArrowLeftIcon } from 'phosphor-react-native/src/icons/ArrowLeft';
import { ArrowRightIcon } from 'phosphor-react-native/src/icons/ArrowRight';
import { BackspaceIcon } from 'phosphor-react-native/src/icons/Backspace';
import { BookOpenIcon } from 'phosphor-react-native/src/icons/BookOpen';
import { BooksIcon } from 'phosphor-react-native/src/icons/Books';
import { CaretLeftIcon } from 'phosphor-react-native/src/icons/CaretLeft';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { ChartBarIcon } from 'phosphor-react-native/src/icons/ChartBar';
import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { ClockIcon } from 'phosphor-react-native/src/icons/Clock';
import { CloudSlashIcon } from 'phosphor-react-native/src/icons/CloudSlash';
import { CrownIcon } from 'phosphor-react-native/src/icons/Crown';
import { DownloadSimpleIcon } from 'phosphor-react-native/src/icons/DownloadSimple';
import { ExportIcon } from 'phosphor-react-native/src/icons/Export';
import { FlameIcon } from 'phosphor-react-native/src/icons/Flame';
import { GaugeIcon } from 'phosphor-react-native/src/icons/Gauge';
import { HeartIcon } from 'phosphor-react-native/src/icons/Heart';
import { HouseIcon } from 'phosphor-react-native/src/icons/House';
import { KeyIcon } from 'phosphor-react-native/src/icons/Key';
import { LockIcon } from 'phosphor-react-native/src/icons/Lock';
import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { MedalIcon } from 'phosphor-react-native/src/icons/Medal';
import { MicrophoneIcon } from 'phosphor-react-native/src/icons/Microphone';
import { MoonStarsIcon } from 'phosphor-react-native/src/icons/MoonStars';
import { PauseIcon } from 'phosphor-react-native/src/icons/Pause';
import { PlayIcon } from 'phosphor-react-native/src/icons/Play';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { PuzzlePieceIcon } from 'phosphor-react-native/src/icons/PuzzlePiece';
import { SignOutIcon } from 'phosphor-react-native/src/icons/SignOut';
import { SmileyIcon } from 'phosphor-react-native/src/icons/Smiley';
import { SparkleIcon } from 'phosphor-react-native/src/icons/Sparkle';
import { SpeakerHighIcon } from 'phosphor-react-native/src/icons/SpeakerHigh';
import { StopIcon } from 'phosphor-react-native/src/icons/Stop';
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
  download: DownloadSimpleIcon,
  export: ExportIcon,
  languages: TranslateIcon,
  less: CaretLeftIcon,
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
  chart: ChartBarIcon,
  crown: CrownIcon,
  delete: TrashIcon,
  erase: BackspaceIcon,
  flame: FlameIcon,
  game: PuzzlePieceIcon,
  heart: HeartIcon,
  home: HouseIcon,
  key: KeyIcon,
  library: BooksIcon,
  lock: LockIcon,
  magic: SparkleIcon,
  medal: MedalIcon,
  microphone: MicrophoneIcon,
  moon: MoonStarsIcon,
  offline: CloudSlashIcon,
  parents: UsersIcon,
  pause: PauseIcon,
  play: PlayIcon,
  speaker: SpeakerHighIcon,
  speed: GaugeIcon,
  stop: StopIcon,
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
