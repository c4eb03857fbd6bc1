import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import {
  SIGHT_MARK_RANGE,
  sightMarkFieldsSchema,
} from '../../../../core/protocol/entities/garage';
import { DISTANCE_UNITS } from '../../../../core/units';
import { Button } from '../../../components/Button';
import { EqualColumns } from '../../../components/EqualColumns';
import { ChoiceField } from '../../../components/form/ChoiceField';
import { NumberField } from '../../../components/form/NumberField';
import { IconButton } from '../../../components/IconButton';
import { Screen } from '../../../components/Screen';
import { MarkPicture } from './MarkPicture';
import { getDistanceRange, useSightMarkForm } from './useSightMarkForm';

export function SightMarkFormScreen() {
  const { t } = useTranslation();
  const { form, bowType, editedMark, autoFocusField, deleteMark } =
    useSightMarkForm();
  const { distanceUnit, mark } = form.values;
  return (
    <Screen
      title={t(
        editedMark
          ? 'garage.sightMarks.editTitle'
          : 'garage.sightMarks.newTitle',
      )}
      headerActions={
        editedMark && (
          <IconButton
            icon={Trash}
            label={t('garage.sightMarks.delete')}
            onPress={() => deleteMark(editedMark)}
          />
        )
      }
      footer={<Button label={t('common.save')} onPress={form.submitForm} />}
    >
      <MarkPicture
        bowType={bowType}
        mark={sightMarkFieldsSchema.shape.mark.safeParse(mark).data}
      />
      <EqualColumns>
        <NumberField
          {...form.bindField('distance')}
          label={t('garage.distance')}
          range={getDistanceRange(distanceUnit)}
          unit={t(`common.units.${distanceUnit}`)}
          autoFocus={autoFocusField === 'distance'}
        />
        <ChoiceField
          {...form.bindField('distanceUnit')}
          label={t('garage.distanceUnit')}
          options={DISTANCE_UNITS}
          getOptionLabel={unit => t(`common.distanceUnits.${unit}`)}
        />
      </EqualColumns>
      <NumberField
        {...form.bindField('mark')}
        label={t('garage.sightMarks.mark')}
        hint={t('garage.sightMarks.markHint', { context: bowType })}
        range={SIGHT_MARK_RANGE}
        autoFocus={autoFocusField === 'mark'}
      />
    </Screen>
  );
}
