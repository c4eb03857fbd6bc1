import { useTranslation } from 'react-i18next';
import { END_COUNT_RANGE } from '../../../core/protocol/entities/round';
import { STANDARD_FORMATS } from '../../../core/scoring';
import { EqualColumns } from '../../components/EqualColumns';
import { ChoiceField } from '../../components/form/ChoiceField';
import { NumberField } from '../../components/form/NumberField';
import { SwitchField } from '../../components/form/SwitchField';
import type { Form } from '../../components/form/useForm';
import { formatStageDistances } from '../../format/rounds';
import { CustomFormatFields } from './CustomFormatFields';
import { WA_1440_FORMAT_IDS, WA_720_FORMAT_IDS } from './formatValues';
import type { RoundSetupValues } from './useRoundSetup';

const INDOOR_FACES = ['full', 'triple'] as const;

interface Props {
  form: Form<RoundSetupValues>;
}

/** The options of the chosen round type. */
export function FormatFields({ form }: Props) {
  const { t } = useTranslation();

  switch (form.values.roundType) {
    case 'indoor18':
      return (
        <>
          <ChoiceField
            {...form.bindField('indoorFace')}
            label={t('rounds.setup.face')}
            options={INDOOR_FACES}
            getOptionLabel={face => t(`rounds.setup.faces.${face}`)}
          />
          <SwitchField
            {...form.bindField('isInnerTen')}
            label={t('rounds.setup.innerTen')}
            hint={t('rounds.setup.innerTenHint')}
          />
        </>
      );
    case 'outdoor70':
      return null;
    case 'wa720':
      return (
        <ChoiceField
          {...form.bindField('wa720FormatId')}
          label={t('rounds.setup.distance')}
          options={WA_720_FORMAT_IDS}
          getOptionLabel={formatId => t(`rounds.setup.wa720.${formatId}`)}
        />
      );
    case 'wa1440':
      return (
        <ChoiceField
          {...form.bindField('wa1440FormatId')}
          label={t('rounds.setup.distances')}
          options={WA_1440_FORMAT_IDS}
          getOptionLabel={formatId =>
            formatStageDistances(STANDARD_FORMATS[formatId].stages) ?? ''
          }
        />
      );
    case 'threeD':
      return (
        <EqualColumns>
          <NumberField
            {...form.bindField('targetCount')}
            label={t('rounds.setup.targetCount')}
            range={END_COUNT_RANGE}
            isInteger
          />
          <ChoiceField<number>
            {...form.bindField('arrowsPerTarget')}
            label={t('rounds.setup.arrowsPerTarget')}
            options={[1, 2]}
            getOptionLabel={String}
          />
        </EqualColumns>
      );
    case 'custom':
      return <CustomFormatFields form={form} />;
  }
}
