import { useTranslation } from 'react-i18next';
import { listImportsEndpoint } from '../../../core/protocol/imports';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { useApiQuery } from '../../data/useApiQuery';
import { formatDate } from '../../format/dates';
import { joinParts } from '../../format/text';
import { useAppNavigation } from '../../navigation/hooks';

export function ImportHistory() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const imports = useApiQuery(listImportsEndpoint, {}).data?.imports ?? [];
  if (imports.length === 0) return null;

  return (
    <>
      <SectionHeader title={t('importExport.earlierImports')} />
      {imports.map(({ id, fileName, createdAt, status, summary }) => (
        <ListRow
          key={id}
          title={fileName}
          subtitle={joinParts(
            formatDate(createdAt),
            t('importExport.roundCount', { count: summary?.roundCount ?? 0 }),
            t(`importExport.statuses.${status}`),
          )}
          onPress={() => navigation.navigate('ImportDetails', { importId: id })}
        />
      ))}
    </>
  );
}
