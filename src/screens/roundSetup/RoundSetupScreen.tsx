import { useTranslation } from 'react-i18next';
import {
  INPUT_MODES,
  ROUND_TYPES,
  type Round,
} from '../../../core/protocol/entities/round';
import { Button } from '../../components/Button';
import { ChoiceField } from '../../components/form/ChoiceField';
import { Screen } from '../../components/Screen';
import { ScreenLoader } from '../../components/ScreenLoader';
import { lastRoundQuery } from '../../data/rounds/roundQueries';
import { RoundContextFields } from '../rounds/RoundContextFields';
import { FormatFields } from './FormatFields';
import { FormatPreview } from './FormatPreview';
import { useRoundSetup } from './useRoundSetup';

export function RoundSetupScreen() {
  const { t } = useTranslation();
  return (
    <ScreenLoader title={t('rounds.setup.title')} query={lastRoundQuery}>
      {lastRound => <RoundSetup lastRound={lastRound} />}
    </ScreenLoader>
  );
}

function RoundSetup({ lastRound }: { lastRound: Round | null }) {
  const { t } = useTranslation();
  const { form, format, selectRoundType } = useRoundSetup(lastRound);

  return (
    <Screen
      title={t('rounds.setup.title')}
      footer={
        <Button label={t('rounds.setup.start')} onPress={form.submitForm} />
      }
    >
      <FormatPreview format={format} />
      <ChoiceField
        label={t('rounds.setup.roundType')}
        options={ROUND_TYPES}
        value={form.values.roundType}
        getOptionLabel={roundType => t(`rounds.types.${roundType}`)}
        onChange={selectRoundType}
      />
      <FormatFields form={form} />
      <ChoiceField
        {...form.bindField('input')}
        label={t('rounds.setup.input')}
        options={INPUT_MODES}
        getOptionLabel={input => t(`rounds.setup.inputs.${input}`)}
      />
      <RoundContextFields
        isIndoor={form.bindField('isIndoor')}
        setupId={form.bindField('setupId')}
        date={form.bindField('date')}
      />
    </Screen>
  );
}
