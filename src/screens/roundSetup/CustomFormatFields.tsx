import { useTranslation } from 'react-i18next';
import {
  ARROWS_PER_END_RANGE,
  END_COUNT_RANGE,
  FACE_DIAMETER_RANGE_CM,
} from '../../../core/protocol/entities/round';
import { SCORING_SYSTEMS } from '../../../core/scoring';
import { DISTANCE_UNITS } from '../../../core/units';
import { EqualColumns } from '../../components/EqualColumns';
import { ChoiceField } from '../../components/form/ChoiceField';
import { NumberField } from '../../components/form/NumberField';
import { SelectField } from '../../components/form/SelectField';
import { SwitchField } from '../../components/form/SwitchField';
import type { Form } from '../../components/form/useForm';
import { TYPED_DISTANCE_RANGE } from './formatValues';
import type { RoundSetupValues } from './useRoundSetup';

const PAPER_FACES: typeof SCORING_SYSTEMS = SCORING_SYSTEMS.filter(
  system => system !== 'WA_3D',
);

interface Props {
  form: Form<RoundSetupValues>;
}

export function CustomFormatFields({ form }: Props) {
  const { t } = useTranslation();
  return (
    <>
      <EqualColumns>
        <NumberField
          {...form.bindField('distance')}
          label={t('rounds.setup.distance')}
          range={TYPED_DISTANCE_RANGE}
          unit={t(`common.units.${form.values.distanceUnit}`)}
        />
        <ChoiceField
          {...form.bindField('distanceUnit')}
          label={t('rounds.setup.distanceUnit')}
          options={DISTANCE_UNITS}
          getOptionLabel={unit => t(`common.distanceUnits.${unit}`)}
        />
      </EqualColumns>
      <SelectField
        {...form.bindField('scoringSystem')}
        label={t('rounds.setup.face')}
        options={PAPER_FACES}
        getOptionLabel={system => t(`rounds.scoringSystems.${system}`)}
      />
      <EqualColumns>
        <NumberField
          {...form.bindField('faceDiameterCm')}
          label={t('rounds.setup.faceDiameter')}
          range={FACE_DIAMETER_RANGE_CM}
          unit={t('common.units.cm')}
        />
        <NumberField
          {...form.bindField('arrowsPerEnd')}
          label={t('rounds.setup.arrowsPerEnd')}
          range={ARROWS_PER_END_RANGE}
          isInteger
        />
      </EqualColumns>
      <SwitchField
        {...form.bindField('isOpenPractice')}
        label={t('rounds.setup.openPractice')}
        hint={t('rounds.setup.openPracticeHint')}
      />
      {!form.values.isOpenPractice && (
        <NumberField
          {...form.bindField('endCount')}
          label={t('rounds.setup.endCount')}
          range={END_COUNT_RANGE}
          isInteger
        />
      )}
    </>
  );
}
