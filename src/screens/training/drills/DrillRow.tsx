import type { LucideIcon } from 'lucide-react-native';
import Anchor from 'lucide-react-native/icons/anchor';
import BicepsFlexed from 'lucide-react-native/icons/biceps-flexed';
import Brain from 'lucide-react-native/icons/brain';
import Crosshair from 'lucide-react-native/icons/crosshair';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Flame from 'lucide-react-native/icons/flame';
import Footprints from 'lucide-react-native/icons/footprints';
import Hand from 'lucide-react-native/icons/hand';
import Leaf from 'lucide-react-native/icons/leaf';
import MoveHorizontal from 'lucide-react-native/icons/move-horizontal';
import Target from 'lucide-react-native/icons/target';
import Trophy from 'lucide-react-native/icons/trophy';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import type { Drill, Skill } from '../../../../core/training';
import { ListRow } from '../../../components/ListRow';
import { joinParts } from '../../../format/text';
import { useAppNavigation } from '../../../navigation/hooks';
import {
  formatDrillTitle,
  formatWorkload,
  listSpecificBowTypes,
} from './drillText';

export const SKILL_ICONS: Record<Skill, LucideIcon> = {
  warmUp: Flame,
  stance: Footprints,
  anchor: Anchor,
  bowArm: BicepsFlexed,
  release: Hand,
  followThrough: MoveHorizontal,
  aiming: Crosshair,
  grouping: Target,
  endurance: Dumbbell,
  recovery: Leaf,
  mental: Brain,
  competition: Trophy,
};

interface Props extends PropsWithChildren {
  drill: Drill;
  /** By default, the level, duration, arrows and any specific bow types. */
  subtitle?: string;
  /** By default, opens the drill. */
  onPress?(drill: Drill): unknown;
}

export function DrillRow({ drill, subtitle, onPress, children }: Props) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <ListRow
      icon={SKILL_ICONS[drill.skill]}
      title={formatDrillTitle(drill.id)}
      subtitle={
        subtitle ??
        joinParts(
          t(`common.levels.${drill.level}`),
          formatWorkload(drill),
          listSpecificBowTypes(drill).join(', '),
        )
      }
      onPress={() =>
        onPress
          ? onPress(drill)
          : navigation.navigate('Drill', { drillId: drill.id })
      }
    >
      {children}
    </ListRow>
  );
}
