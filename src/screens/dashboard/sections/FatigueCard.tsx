import BatteryFull from 'lucide-react-native/icons/battery-full';
import BatteryLow from 'lucide-react-native/icons/battery-low';
import Flag from 'lucide-react-native/icons/flag';
import { useTranslation } from 'react-i18next';
import {
  FATIGUE_FLAG_PERCENT,
  type Fatigue,
} from '../../../../core/statistics';
import { joinParts } from '../../../format/text';
import { FindingCard } from '../FindingCard';

interface Props {
  fatigue: Fatigue;
}

/** The fatigue flag, and whether the evidence supports it. */
export function FatigueCard({ fatigue }: Props) {
  const { t } = useTranslation();
  const { isFlagged, isPattern } = fatigue;
  const message = t('dashboard.fatigue.means', {
    first: fatigue.firstMean.toFixed(2),
    last: fatigue.lastMean.toFixed(2),
  });

  return isFlagged || isPattern ? (
    <FindingCard
      icon={isFlagged ? Flag : BatteryLow}
      color="warning"
      title={joinParts(
        isFlagged
          ? t('dashboard.fatigue.flagged', { percent: FATIGUE_FLAG_PERCENT })
          : t('dashboard.fatigue.smallDrop'),
        t(isPattern ? 'dashboard.fatigue.pattern' : 'rounds.couldBeChance'),
      )}
      message={message}
    />
  ) : (
    <FindingCard
      icon={BatteryFull}
      color="success"
      title={t('dashboard.fatigue.none')}
      message={message}
    />
  );
}
