import type { LucideIcon } from 'lucide-react-native';

import type { SearchMode } from '../../search/types';
import {
  BuildingComplexIcon,
  CrosshairIcon,
  MailboxIcon,
  RadarIcon,
  RoadIcon,
  SignpostIcon,
} from '../ui/icons';

export const MODE_ICONS: Record<SearchMode, LucideIcon> = {
  radius: RadarIcon,
  city: BuildingComplexIcon,
  postal: MailboxIcon,
  street: SignpostIcon,
  motorway: RoadIcon,
  position: CrosshairIcon,
};
