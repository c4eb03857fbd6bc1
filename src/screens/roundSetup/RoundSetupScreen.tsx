import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';
import {
  INPUT_MODES,
  ROUND_TYPES,
} from '../../../core/protocol/entities/round';
import { ROUND_CATALOGUE } from '../../../core/scoring';
import { Button } from '../../components/Button';
import { ChoiceField } from '../../components/form/ChoiceField';
import { GlossaryButton } from '../../components/glossary/GlossaryButton';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScreenLoader } from '../../components/ScreenLoader';
import { RoundContextFields } from '../rounds/RoundContextFields';
import type { RoundSetupDefaults } from './formatDefaults';
import { FormatFields } from './FormatFields';
import { FormatPreview } from './FormatPreview';
import { roundSetupDefaultsQuery, useRoundSetup } from './useRoundSetup';

const GLOSSARY_TERMS = [
  'round',
  'end',
  'face',
  'worldArchery',
  'threeD',
] as const;

export function RoundSetupScreen() {
  const { t } = useTranslation();
  return (
    <ScreenLoader
      title={t('rounds.setup.title')}
      query={roundSetupDefaultsQuery}
    >
      {defaults => <RoundSetup {...defaults} />}
    </ScreenLoader>
  );
}

function RoundSetup(defaults: RoundSetupDefaults) {
  const { t } = useTranslation();
  const { form, format, selectRoundType, selectSetup, openCatalogue } =
    useRoundSetup(defaults);
  const isCatalogueRound = form.values.catalogueFormatId !== null;

  return (
    <Screen
      title={t('rounds.setup.title')}
      headerActions={<GlossaryButton terms={GLOSSARY_TERMS} />}
      footer={
        <Button label={t('rounds.setup.start')} onPress={form.submitForm} />
      }
    >
      <FormatPreview format={format} />
      <ChoiceField
        label={t('rounds.setup.roundType')}
        options={ROUND_TYPES}
        value={isCatalogueRound ? null : form.values.roundType}
        getOptionLabel={roundType => t(`rounds.types.${roundType}`)}
        onChange={selectRoundType}
      />
      <ListRow
        icon={Search}
        title={t('rounds.catalogue.browse', { count: ROUND_CATALOGUE.length })}
        onPress={openCatalogue}
      />
      {!isCatalogueRound && <FormatFields form={form} />}
      <ChoiceField
        {...form.bindField('input')}
        label={t('rounds.setup.input')}
        options={INPUT_MODES}
        getOptionLabel={input => t(`rounds.setup.inputs.${input}`)}
      />
      <RoundContextFields
        isIndoor={form.bindField('isIndoor')}
        setupId={{ ...form.bindField('setupId'), onChange: selectSetup }}
        date={form.bindField('date')}
      />
    </Screen>
  );
}
