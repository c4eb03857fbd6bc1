import { useTranslation } from 'react-i18next';
import {
  MAX_ROUTINE_STEP_COUNT,
  type Routine,
} from '../../../../core/protocol/entities/mental';
import { Button } from '../../../components/Button';
import { ChoiceField } from '../../../components/form/ChoiceField';
import { TextField } from '../../../components/form/TextField';
import { GlossaryButton } from '../../../components/glossary/GlossaryButton';
import { findGlossaryTerms } from '../../../components/glossary/glossaryTerms';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { ScreenLoader } from '../../../components/ScreenLoader';
import { createRoutineQuery } from '../../../data/mental/mentalQueries';
import { useRouteParams } from '../../../navigation/hooks';
import { StepEditor } from './StepEditor';
import { TEMPLATE_IDS, useRoutineEditor } from './useRoutineEditor';

export function RoutineEditorScreen() {
  const { t } = useTranslation();
  const { routineId } = useRouteParams<'RoutineEditor'>();
  const title = t(routineId ? 'mental.routines.edit' : 'mental.routines.new');
  return (
    <ScreenLoader title={title} query={createRoutineQuery(routineId)}>
      {routine => <RoutineEditor title={title} routine={routine} />}
    </ScreenLoader>
  );
}

interface Props {
  title: string;
  routine: Routine | null;
}

function RoutineEditor({ title, routine }: Props) {
  const { t } = useTranslation();
  const editor = useRoutineEditor(routine);
  const { form, steps, stepsError, suggestion } = editor;

  return (
    <Screen
      title={title}
      headerActions={
        <GlossaryButton terms={findGlossaryTerms(steps.join(' '))} />
      }
      footer={<Button label={t('common.save')} onPress={form.submitForm} />}
    >
      {suggestion && (
        <Notice
          tone="info"
          message={t('mental.routines.suggestion', { step: suggestion.step })}
        />
      )}
      <TextField
        {...form.bindField('name')}
        label={t('mental.routines.name')}
      />
      {!routine && (
        <ChoiceField
          label={t('mental.routines.template')}
          options={TEMPLATE_IDS}
          value={editor.templateId}
          getOptionLabel={id =>
            id === 'blank'
              ? t('mental.routines.blank')
              : t(`common.bowTypes.${id}`)
          }
          onChange={editor.applyTemplate}
        />
      )}
      {stepsError !== undefined && <Notice tone="error" message={stepsError} />}
      {steps.map((step, index) => (
        <StepEditor
          key={index}
          text={step}
          number={index + 1}
          isLast={index === steps.length - 1}
          onChange={text => editor.changeStep(index, text)}
          onMove={offset => editor.moveStep(index, offset)}
          onRemove={() => editor.removeStep(index)}
        />
      ))}
      <Button
        variant="secondary"
        label={t('mental.routines.addStep')}
        isDisabled={steps.length >= MAX_ROUTINE_STEP_COUNT}
        onPress={editor.addStep}
      />
    </Screen>
  );
}
