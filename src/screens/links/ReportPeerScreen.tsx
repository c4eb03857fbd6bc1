import { useTranslation } from 'react-i18next';
import { REPORT_REASONS } from '../../../core/protocol/links';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ChoiceField } from '../../components/form/ChoiceField';
import { SwitchField } from '../../components/form/SwitchField';
import { TextField } from '../../components/form/TextField';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { useRouteParams } from '../../navigation/hooks';
import { useReportForm } from './useReportForm';

export function ReportPeerScreen() {
  const { t } = useTranslation();
  const { linkId, name } = useRouteParams<'ReportPeer'>();
  const { bindField, submitForm } = useReportForm(linkId);

  return (
    <Screen
      title={t('links.report.label')}
      footer={<Button label={t('links.report.submit')} onPress={submitForm} />}
    >
      <AppText color="mutedText">{t('links.report.intro', { name })}</AppText>
      <ChoiceField
        {...bindField('reason')}
        label={t('links.report.reason')}
        options={REPORT_REASONS}
        getOptionLabel={reason => t(`links.report.reasons.${reason}`)}
      />
      <TextField
        {...bindField('details')}
        label={t('links.report.details')}
        multiline
      />
      <SwitchField
        {...bindField('shouldBlock')}
        label={t('links.report.alsoBlock')}
      />
      <Notice tone="info" message={t('links.report.safety')} />
    </Screen>
  );
}
