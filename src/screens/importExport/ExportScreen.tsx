import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import FileArchive from 'lucide-react-native/icons/file-archive';
import Files from 'lucide-react-native/icons/files';
import Sheet from 'lucide-react-native/icons/sheet';
import Video from 'lucide-react-native/icons/video';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { formatError } from '../../format/text';
import { useIsOnline } from '../../platform/useIsOnline';
import { useTheme } from '../../theme';
import { useExport } from './useExport';

const CONTENTS = [
  { name: 'arrows', icon: Sheet },
  { name: 'records', icon: Files },
  { name: 'backup', icon: ArchiveRestore },
  { name: 'videos', icon: Video },
] as const;

export function ExportScreen() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const { isPending, error, hasRejectedChanges, shareExport } = useExport();

  return (
    <Screen
      title={t('importExport.export.title')}
      footer={
        <>
          {error && <Notice tone="error" message={formatError(error)} />}
          <Button
            label={t(
              isOnline
                ? 'importExport.export.action'
                : 'common.needsConnection',
            )}
            isDisabled={isPending || !isOnline}
            onPress={shareExport}
          />
        </>
      }
    >
      {isPending ? (
        <EmptyState
          picture={
            <ActivityIndicator aria-hidden size="large" color={colors.accent} />
          }
          title={t('importExport.export.preparing')}
        />
      ) : (
        <EmptyState
          icon={FileArchive}
          title={t('importExport.export.subtitle')}
        />
      )}
      {hasRejectedChanges && (
        <Notice tone="warning" message={t('importExport.export.unsynced')} />
      )}
      {CONTENTS.map(({ name, icon }) => (
        <ListRow
          key={name}
          icon={icon}
          title={t(`importExport.export.contents.${name}.title`)}
          subtitle={t(`importExport.export.contents.${name}.detail`)}
        />
      ))}
    </Screen>
  );
}
