import Folder from 'lucide-react-native/icons/folder';

import { IconBadge } from '../IconBadge';

export const DIRECTORY_BADGE_SIZE = 40;

export function DirectoryBadge() {
  return <IconBadge icon={Folder} shape="square" size={DIRECTORY_BADGE_SIZE} />;
}
