import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { TextField } from '../../components/form/TextField';
import { Screen } from '../../components/Screen';
import type { RoundWithEnds } from '../../data/rounds/roundQueries';
import { RoundContextFields } from './RoundContextFields';
import { RoundLoader } from './RoundLoader';
import { useRoundDetails } from './useRoundDetails';

export function RoundDetailsScreen() {
  return <RoundLoader component={RoundDetails} />;
}

function RoundDetails({ round }: RoundWithEnds) {
  const { t } = useTranslation();
  const form = useRoundDetails(round);
  return (
    <Screen
      title={t('rounds.details.title')}
      footer={<Button label={t('common.save')} onPress={form.submitForm} />}
    >
      <TextField
        {...form.bindField('notes')}
        label={t('rounds.summary.notes')}
        multiline
      />
      <RoundContextFields
        isIndoor={form.bindField('isIndoor')}
        setupId={form.bindField('setupId')}
        date={form.bindField('date')}
      />
    </Screen>
  );
}
