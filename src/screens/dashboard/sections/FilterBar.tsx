import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { BowSetup } from '../../../../core/protocol/entities/garage';
import {
  PERIODS,
  type Dashboard,
  type DashboardFilter,
} from '../../../../core/statistics';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { ChoiceChips, type ChoiceProps } from '../../../components/ChipRow';
import { ChoiceField } from '../../../components/form/ChoiceField';
import { SelectField } from '../../../components/form/SelectField';
import { Icon } from '../../../components/Icon';
import { Sheet } from '../../../components/overlays/Sheet';
import { Tappable } from '../../../components/Tappable';
import { joinParts } from '../../../format/text';
import { MIN_TOUCH_SIZE, SPACING } from '../../../theme';
import { listFormatLabels } from '../dashboardText';

const ALL_SETUPS = 'all';
const MAX_FORMAT_CHIP_COUNT = 4;

export type SetupOption = Pick<BowSetup, 'id' | 'name'>;

export interface FilterProps {
  dashboard: Dashboard;
  filter: DashboardFilter;
  onChange(changes: Partial<DashboardFilter>): void;
}

interface Props extends FilterProps {
  setups: readonly SetupOption[];
}

export function FilterBar({ dashboard, filter, setups, onChange }: Props) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { roundType, roundTypes, formats, format } = dashboard;
  const formatKeys = formats.map(option => option.formatKey);
  const formatLabels = listFormatLabels(
    formats.map(option => option.latestRound),
    roundType,
  );
  const formatChoice: ChoiceProps<string> = {
    label: t('dashboard.filters.format'),
    options: formatKeys,
    value: format?.formatKey ?? null,
    getOptionLabel: key => formatLabels[formatKeys.indexOf(key)] ?? '',
    onChange: formatKey => onChange({ formatKey }),
  };
  const getSetupLabel = (setupId: string | null) =>
    setups.find(setup => setup.id === setupId)?.name ??
    t('dashboard.filters.allSetups');
  const summary = joinParts(
    t(`dashboard.filters.periods.${filter.period}`),
    getSetupLabel(filter.setupId),
  );
  const closeSheet = () => setIsSheetOpen(false);

  const isSetupDeleted =
    filter.setupId !== null &&
    !setups.some(setup => setup.id === filter.setupId);
  useEffect(() => {
    if (isSetupDeleted) onChange({ setupId: null });
  }, [isSetupDeleted, onChange]);

  return (
    <View>
      {roundTypes.length > 0 && (
        <ChoiceChips<Dashboard['roundType']>
          label={t('dashboard.filters.roundType')}
          options={['all', ...roundTypes]}
          value={roundType}
          getOptionLabel={type =>
            type === 'all' || type === 'custom'
              ? t(`dashboard.filters.typeGroups.${type}`)
              : t(`rounds.types.${type}`)
          }
          isCentered
          onChange={type => onChange({ roundType: type, formatKey: null })}
        />
      )}
      {formats.length > MAX_FORMAT_CHIP_COUNT ? (
        <SelectField {...formatChoice} />
      ) : (
        (formats.length > 1 || roundType === 'custom') && (
          <ChoiceChips {...formatChoice} isCentered />
        )
      )}
      <Tappable
        aria-label={`${t('dashboard.filters.title')}: ${summary}`}
        style={styles.summary}
        onPress={() => setIsSheetOpen(true)}
      >
        <Icon icon={SlidersHorizontal} color="accent" size={16} />
        <AppText
          variant="chip"
          color="accent"
          numberOfLines={1}
          style={styles.summaryText}
        >
          {summary}
        </AppText>
      </Tappable>
      {isSheetOpen && (
        <Sheet title={t('dashboard.filters.title')} onClose={closeSheet}>
          <ChoiceField
            label={t('dashboard.filters.period')}
            options={PERIODS}
            value={filter.period}
            getOptionLabel={period => t(`dashboard.filters.periods.${period}`)}
            onChange={period => onChange({ period })}
          />
          <ChoiceField<string>
            label={t('rounds.setup.bowSetup')}
            options={[ALL_SETUPS, ...setups.map(setup => setup.id)]}
            value={filter.setupId ?? ALL_SETUPS}
            getOptionLabel={getSetupLabel}
            onChange={id =>
              onChange({ setupId: id === ALL_SETUPS ? null : id })
            }
          />
          <Button label={t('common.done')} onPress={closeSheet} />
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
  summaryText: { flexShrink: 1 },
});
