import FileArchive from 'lucide-react-native/icons/file-archive';
import Sheet from 'lucide-react-native/icons/sheet';
import Target from 'lucide-react-native/icons/target';
import { useTranslation } from 'react-i18next';
import { FILE_FORMATS } from '../../../core/protocol/imports';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { formatError } from '../../format/text';
import { useIsOnline } from '../../platform/useIsOnline';
import { ImportHistory } from './ImportHistory';
import { ImportProgress } from './ImportProgress';
import { SheetExample } from './SheetExample';
import { useImportUpload } from './useImportUpload';

const FORMAT_ICONS = { myTargets: Target, sheet: Sheet, nockline: FileArchive };

export function ImportScreen() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { progress, error, chooseFile } = useImportUpload();

  if (progress) {
    return (
      <Screen title={t('importExport.title')}>
        <ImportProgress status="uploading" {...progress} />
      </Screen>
    );
  }
  return (
    <Screen
      title={t('importExport.title')}
      footer={
        <>
          {error ? (
            <Notice tone="error" message={formatError(error)} />
          ) : (
            <AppText variant="caption" color="mutedText" isCentered>
              {t(isOnline ? 'importExport.hint' : 'common.needsConnection')}
            </AppText>
          )}
          <Button
            label={t('importExport.chooseFile')}
            isDisabled={!isOnline}
            onPress={chooseFile}
          />
        </>
      }
    >
      {FILE_FORMATS.map(format => (
        <Card
          key={format}
          title={t(`importExport.formats.${format}`)}
          leading={<Icon icon={FORMAT_ICONS[format]} color="accent" />}
        >
          <AppText variant="caption" color="mutedText">
            {t(`importExport.formatHints.${format}`)}
          </AppText>
          {format === 'sheet' && <SheetExample />}
        </Card>
      ))}
      <ImportHistory />
    </Screen>
  );
}
