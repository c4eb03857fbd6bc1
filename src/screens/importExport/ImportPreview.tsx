import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { FileImport, ImportSummary } from '../../../core/protocol/imports';
import { calculateAverageArrow } from '../../../core/scoring';
import { AppText } from '../../components/AppText';
import { List } from '../../components/List';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { SectionHeader } from '../../components/SectionHeader';
import { StatsLine } from '../../components/StatsLine';
import { StatTiles } from '../../components/StatTiles';
import { joinParts } from '../../format/text';
import { SPACING } from '../../theme';
import {
  formatCount,
  formatDateRange,
  formatLineCause,
  getImportNotice,
} from './importText';
import { PreviewRoundRow } from './PreviewRoundRow';
import { SimilarRounds } from './SimilarRounds';

interface Props {
  fileImport: FileImport;
  summary: ImportSummary;
  onIncludeSimilarRounds(): unknown;
}

/** What a file adds, and each line that it leaves out. */
export function ImportPreview({
  fileImport,
  summary,
  onIncludeSimilarRounds,
}: Props) {
  const { t } = useTranslation();
  const { status, lineErrors } = fileImport;
  const unlistedCount = summary.lineErrorCount - lineErrors.length;
  return (
    <List
      data={lineErrors}
      ListHeaderComponent={
        <View style={styles.section}>
          <Totals fileImport={fileImport} summary={summary} />
          <SimilarRounds
            summary={summary}
            onInclude={status === 'ready' ? onIncludeSimilarRounds : undefined}
          />
          <NewRecords summary={summary} />
          {lineErrors.length > 0 && (
            <SectionHeader title={t('importExport.lineErrors.title')} />
          )}
        </View>
      }
      renderItem={({ item }) => (
        <ListRow
          title={joinParts(
            item.entryName,
            t('importExport.lineErrors.line', { line: item.line }),
          )}
          subtitle={formatLineCause(item)}
        />
      )}
      ListFooterComponent={
        unlistedCount > 0 ? (
          <StatsLine
            parts={[
              t('importExport.lineErrors.unlisted', { count: unlistedCount }),
            ]}
          />
        ) : undefined
      }
    />
  );
}

function Totals({
  fileImport,
  summary,
}: Pick<Props, 'fileImport' | 'summary'>) {
  const { t } = useTranslation();
  const { roundCount, arrowCount, total, existingRoundCount } = summary;
  const notice = getImportNotice(fileImport, summary);
  return (
    <>
      <AppText variant="heading" numberOfLines={2} isCentered>
        {fileImport.fileName}
      </AppText>
      <StatsLine
        parts={[
          t(`importExport.formats.${summary.format}`),
          formatDateRange(summary),
        ]}
      />
      {roundCount > 0 && (
        <>
          <StatTiles
            stats={[
              {
                label: t('importExport.preview.rounds'),
                value: formatCount(roundCount),
              },
              {
                label: t('importExport.preview.arrows'),
                value: formatCount(arrowCount),
              },
            ]}
          />
          <StatTiles
            stats={[
              {
                label: t('importExport.preview.points'),
                value: formatCount(total),
              },
              {
                label: t('rounds.summary.average'),
                value: (calculateAverageArrow(summary) ?? 0).toFixed(2),
              },
            ]}
          />
        </>
      )}
      {notice && <Notice {...notice} />}
      {existingRoundCount > 0 && (
        <StatsLine
          parts={[
            t('importExport.preview.existingRounds', {
              count: existingRoundCount,
            }),
          ]}
        />
      )}
    </>
  );
}

function NewRecords({ summary }: Pick<Props, 'summary'>) {
  const { t } = useTranslation();
  const { latestRounds, recordCounts } = summary;
  return (
    <>
      {latestRounds.length > 0 && (
        <SectionHeader title={t('importExport.preview.latestRounds')} />
      )}
      {latestRounds.map(round => (
        <PreviewRoundRow key={round.id} round={round} />
      ))}
      {recordCounts.length > 0 && (
        <SectionHeader title={t('importExport.preview.otherRecords')} />
      )}
      {recordCounts.map(({ entity, count }) => (
        <ListRow
          key={entity}
          title={t(`importExport.entities.${entity}`)}
          trailing={<AppText variant="number">{formatCount(count)}</AppText>}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
});
