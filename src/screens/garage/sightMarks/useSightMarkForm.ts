import { pick } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import {
  sightMarkFieldsSchema,
  type SightMark,
} from '../../../../core/protocol/entities/garage';
import { DISTANCE_RANGE_M } from '../../../../core/protocol/entities/round';
import {
  createRangeSchema,
  type NumberRange,
} from '../../../../core/protocol/primitives';
import {
  convertRange,
  convertToMetres,
  convertUnit,
  type DistanceUnit,
} from '../../../../core/units';
import { useDiscardGuard } from '../../../components/form/useDiscardGuard';
import { useForm } from '../../../components/form/useForm';
import { useToast } from '../../../components/overlays/ToastContext';
import { useAccount } from '../../../data/contexts';
import { useAppNavigation, useRouteParams } from '../../../navigation/hooks';
import { usePlatform } from '../../../platform/PlatformContext';

interface MarkValues {
  /** In `distanceUnit`. */
  distance: number | null;
  distanceUnit: DistanceUnit;
  mark: number | null;
}

export function getDistanceRange(unit: DistanceUnit): NumberRange {
  return convertRange(DISTANCE_RANGE_M, 'm', unit);
}

function createMarkSchema({ distanceUnit }: MarkValues) {
  return sightMarkFieldsSchema
    .pick({ distanceUnit: true, mark: true })
    .extend({ distance: createRangeSchema(getDistanceRange(distanceUnit)) });
}

function getMarkValues({
  distanceM,
  distanceUnit,
  mark,
}: SightMark): MarkValues {
  return {
    distance: convertUnit(distanceM, 'm', distanceUnit),
    distanceUnit,
    mark,
  };
}

export function useSightMarkForm() {
  const { t } = useTranslation();
  const { store } = useAccount();
  const { clock } = usePlatform();
  const showToast = useToast();
  const navigation = useAppNavigation();
  const { setupId, bowType, editedMark, ...initialDistance } =
    useRouteParams<'SightMarkForm'>();

  const form = useForm({
    schema: createMarkSchema,
    initialValues: editedMark
      ? getMarkValues(editedMark)
      : { ...initialDistance, mark: null },
    async onSubmit({ distance, ...values }) {
      const fields = {
        ...values,
        distanceM: convertToMetres(distance, values.distanceUnit),
      };
      if (editedMark) {
        await store.updateRecord('sightMark', editedMark, fields);
      } else {
        await store.createRecord('sightMark', {
          ...fields,
          setupId,
          createdAt: clock.getNow().toISOString(),
        });
      }
      navigation.goBack();
    },
  });
  useDiscardGuard(form.hasUnsavedChanges);

  async function deleteMark(mark: SightMark) {
    form.resetForm();
    await store.deleteRecord('sightMark', mark);
    navigation.goBack();
    const fields = pick(mark, sightMarkFieldsSchema.keyof().options);
    showToast({
      message: t('garage.sightMarks.deleted'),
      action: {
        label: t('common.undo'),
        onPress: () => store.createRecord('sightMark', fields, mark.id),
      },
    });
  }

  const firstBlankField =
    initialDistance.distance === null ? 'distance' : 'mark';
  return {
    form,
    bowType,
    editedMark,
    autoFocusField: editedMark ? null : firstBlankField,
    deleteMark,
  };
}
