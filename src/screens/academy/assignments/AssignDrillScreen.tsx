import { useTranslation } from 'react-i18next';
import { getDrill } from '../../../../core/training';
import { Button } from '../../../components/Button';
import { DateField } from '../../../components/form/DateField';
import { TextField } from '../../../components/form/TextField';
import { Screen } from '../../../components/Screen';
import { PeerPicker } from '../../links/PeerPicker';
import { DrillRow } from '../../training/drills/DrillRow';
import { DrillSearchList } from '../../training/drills/DrillSearchList';
import { useAssignForm } from './useAssignForm';

export function AssignDrillScreen() {
  const { t } = useTranslation();
  const { form, links, studentCount: count, today } = useAssignForm();
  const { drillId } = form.values;

  if (!drillId) {
    return (
      <Screen title={t('academy.assignments.chooseDrill')} layout="fixed">
        <DrillSearchList
          onPressDrill={drill => form.changeValues({ drillId: drill.id })}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title={t('academy.assignments.assign')}
      layout="fixed"
      footer={
        <Button
          label={t('academy.assignments.submit', { count })}
          isDisabled={count === 0}
          onPress={form.submitForm}
        />
      }
    >
      <PeerPicker
        {...form.bindField('linkIds')}
        links={links}
        title={t('academy.students.title')}
      >
        <DrillRow
          drill={getDrill(drillId)}
          subtitle={t('academy.assignments.changeDrill')}
          onPress={() => form.changeValues({ drillId: null })}
        />
        <DateField
          {...form.bindField('dueDate')}
          label={t('academy.assignments.dueDate')}
          minimumDate={today}
        />
        <TextField
          {...form.bindField('note')}
          label={t('academy.assignments.note')}
          multiline
        />
      </PeerPicker>
    </Screen>
  );
}
