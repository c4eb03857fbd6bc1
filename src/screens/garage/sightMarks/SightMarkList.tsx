import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ListRenderItemInfo } from 'react-native';
import type { SightMark } from '../../../../core/protocol/entities/garage';
import type { BowType } from '../../../../core/protocol/entities/profile';
import { DISTANCE_UNITS } from '../../../../core/units';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { ChoiceChips } from '../../../components/ChipRow';
import { EmptyState } from '../../../components/EmptyState';
import { Icon } from '../../../components/Icon';
import { List } from '../../../components/List';
import { ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { SectionHeader } from '../../../components/SectionHeader';
import { formatDate } from '../../../format/dates';
import { formatDistances } from '../../../format/quantities';
import { joinParts } from '../../../format/text';
import { useAppNavigation } from '../../../navigation/hooks';
import { SPACING } from '../../../theme';
import { formatMark } from './formatMark';
import { PredictionField } from './PredictionField';
import { SightCard } from './SightCard';
import { SightChart } from './SightChart';
import { useSightMarks } from './useSightMarks';

function formatMarkDistance({ distanceM, distanceUnit }: SightMark): string {
  return formatDistances([distanceM], distanceUnit);
}

interface Props {
  setupId: string;
  bowType: BowType;
  marks: SightMark[];
  /** The control that selects another setup. */
  selector: ReactNode;
}

export function SightMarkList({ setupId, bowType, marks, selector }: Props) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const state = useSightMarks(marks);
  const { currentMarks, tableMarks, disagreement, distance, card } = state;
  const openForm = (editedMark?: SightMark) =>
    navigation.navigate('SightMarkForm', {
      setupId,
      bowType,
      distance: distance.baseValue === null ? null : distance.fieldProps.value,
      distanceUnit: distance.unit,
      editedMark,
    });

  function renderMark({ item, index }: ListRenderItemInfo<SightMark>) {
    const isReplaced = index >= currentMarks.length;
    const isOutlier = item === disagreement?.outlier;
    return (
      <ListRow
        title={formatMarkDistance(item)}
        subtitle={joinParts(
          formatDate(item.createdAt),
          isReplaced && t('garage.sightMarks.replacedTag'),
          isOutlier && t('garage.sightMarks.outlierTag'),
        )}
        trailing={
          <>
            {isOutlier && <Icon icon={TriangleAlert} color="warning" />}
            <AppText
              variant={isReplaced ? 'stats' : 'figure'}
              color={isReplaced ? 'mutedText' : 'text'}
            >
              {formatMark(item.mark)}
            </AppText>
          </>
        }
        onPress={() => openForm(item)}
      />
    );
  }

  const header = (
    <View style={styles.header}>
      <SightChart {...state} bowType={bowType} />
      {selector}
      {disagreement && (
        <Notice
          tone="warning"
          message={
            disagreement.outlier
              ? t('garage.sightMarks.outlier', {
                  distance: formatMarkDistance(disagreement.outlier),
                })
              : t('garage.sightMarks.disagreement')
          }
        />
      )}
      {marks.length > 0 && (
        <>
          <ChoiceChips
            {...distance.unitProps}
            label={t('garage.distanceUnit')}
            options={DISTANCE_UNITS}
            getOptionLabel={unit => t(`common.distanceUnits.${unit}`)}
            isCentered
          />
          <PredictionField {...state} />
          <SectionHeader title={t('garage.sightMarks.tableHeader')} />
        </>
      )}
    </View>
  );

  return (
    <Screen
      title={t('garage.tools.sightMarks.title')}
      layout="fixed"
      footer={
        <Button label={t('garage.sightMarks.add')} onPress={() => openForm()} />
      }
    >
      <List
        data={tableMarks}
        renderItem={renderMark}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <EmptyState
            title={t('garage.sightMarks.empty.title')}
            message={t('garage.sightMarks.empty.message', { context: bowType })}
          />
        }
        ListFooterComponent={
          card.length > 1 ? (
            <SightCard settings={card} unit={distance.unit} />
          ) : undefined
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.sm },
});
