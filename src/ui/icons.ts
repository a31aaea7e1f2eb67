import type { LucideIcon } from 'lucide-react-native';
import Ampersand from 'lucide-react-native/icons/ampersand';
import Binary from 'lucide-react-native/icons/binary';
import CardSim from 'lucide-react-native/icons/card-sim';
import EyeOff from 'lucide-react-native/icons/eye-off';
import FileQuestionMark from 'lucide-react-native/icons/file-question-mark';
import FileX from 'lucide-react-native/icons/file-x';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import Lock from 'lucide-react-native/icons/lock';
import MoveHorizontal from 'lucide-react-native/icons/move-horizontal';
import Quote from 'lucide-react-native/icons/quote';
import Regex from 'lucide-react-native/icons/regex';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Search from 'lucide-react-native/icons/search';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Terminal from 'lucide-react-native/icons/terminal';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import type { SkipReason } from '../engine/extraction/ExtractionError';
import type { QuerySyntax } from '../engine/query/SearchQuery';
import type { StorageVolume } from '../ports/FileSystem';

export const SYNTAX_ICONS: Record<QuerySyntax, LucideIcon> = {
  simple: Search,
  logical: Ampersand,
  phrase: Quote,
  proximity: MoveHorizontal,
  regex: Regex,
  grep: Terminal,
};

export const SKIP_REASON_ICONS: Record<SkipReason, LucideIcon> = {
  'no text layer': ScanLine,
  encrypted: Lock,
  'too large': HardDrive,
  corrupt: TriangleAlert,
  binary: Binary,
  unreadable: FileX,
  'unsupported type': FileQuestionMark,
  'disabled type': EyeOff,
};

export const VOLUME_ICONS: Record<StorageVolume['kind'], LucideIcon> = {
  internal: Smartphone,
  removable: CardSim,
};
