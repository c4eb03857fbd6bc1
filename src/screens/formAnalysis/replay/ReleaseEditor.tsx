import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { EqualColumns } from '../../../components/EqualColumns';

interface Props {
  onCancel(): void;
  onRescore(): Promise<void>;
}

export function ReleaseEditor({ onCancel, onRescore }: Props) {
  const { t } = useTranslation();
  return (
    <Card>
      <AppText>{t('formAnalysis.release.instruction')}</AppText>
      <EqualColumns>
        <Button
          variant="secondary"
          label={t('common.cancel')}
          onPress={onCancel}
        />
        <Button label={t('formAnalysis.release.rescore')} onPress={onRescore} />
      </EqualColumns>
    </Card>
  );
}
