import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import {
  MAX_ROUTINE_STEP_COUNT,
  routineFieldsSchema,
  type Routine,
} from '../../../../core/protocol/entities/mental';
import { BOW_TYPES } from '../../../../core/protocol/entities/profile';
import { useDiscardGuard } from '../../../components/form/useDiscardGuard';
import { useForm } from '../../../components/form/useForm';
import { useToast } from '../../../components/overlays/ToastContext';
import { useAccount, useProfile } from '../../../data/contexts';
import { useAppNavigation, useRouteParams } from '../../../navigation/hooks';

export const TEMPLATE_IDS = [...BOW_TYPES, 'blank'] as const;

type TemplateId = (typeof TEMPLATE_IDS)[number];

export function useRoutineEditor(routine: Routine | null) {
  const { t } = useTranslation();
  const { store } = useAccount();
  const { suggestion } = useRouteParams<'RoutineEditor'>();
  const navigation = useAppNavigation();
  const showToast = useToast();
  const [templateId, setTemplateId] = useState<TemplateId>(
    useProfile().bowType,
  );

  function getTemplateSteps(id: TemplateId): string[] {
    return id === 'blank'
      ? ['']
      : t(`mental.routines.templates.${id}`, { returnObjects: true });
  }

  function addSuggestedStep(baseSteps: string[]): string[] {
    if (!suggestion || baseSteps.includes(suggestion.step)) return baseSteps;
    return suggestion.position === 'first'
      ? [suggestion.step, ...baseSteps]
      : [...baseSteps, suggestion.step];
  }

  const form = useForm({
    schema: routineFieldsSchema.extend({
      steps: z
        .array(z.string())
        .transform(texts => texts.filter(text => text.trim() !== ''))
        .refine(texts => texts.length > 0, t('mental.routines.needsStep'))
        .refine(
          texts => texts.length <= MAX_ROUTINE_STEP_COUNT,
          t('mental.routines.tooManySteps', { max: MAX_ROUTINE_STEP_COUNT }),
        )
        .pipe(routineFieldsSchema.shape.steps),
    }),
    initialValues: {
      name: routine?.name ?? t('mental.routines.defaultName'),
      steps: addSuggestedStep(routine?.steps ?? getTemplateSteps(templateId)),
    },
    async onSubmit(fields, changedFields) {
      if (routine)
        await store.updateRecord('routine', routine, {
          ...changedFields,
          ...(suggestion && { steps: fields.steps }),
        });
      else await store.createRecord('routine', fields);
      if (suggestion) showToast({ message: t('mental.routines.saved') });
      navigation.goBack();
    },
  });
  useDiscardGuard(form.hasUnsavedChanges);
  const {
    value: steps,
    error: stepsError,
    onChange: setSteps,
  } = form.bindField('steps');

  function setStepsWithUndo(newSteps: string[], message: string) {
    setSteps(newSteps);
    showToast({
      message,
      action: {
        label: t('common.undo'),
        onPress() {
          setSteps(steps);
          setTemplateId(templateId);
        },
      },
    });
  }

  function applyTemplate(id: TemplateId) {
    setTemplateId(id);
    setStepsWithUndo(
      addSuggestedStep(getTemplateSteps(id)),
      t('mental.routines.stepsReplaced'),
    );
  }

  function moveStep(index: number, offset: number) {
    const newSteps = [...steps];
    newSteps.splice(index + offset, 0, ...newSteps.splice(index, 1));
    setSteps(newSteps);
  }

  return {
    form,
    steps,
    stepsError,
    suggestion,
    templateId,
    applyTemplate,
    moveStep,
    addStep: () => setSteps([...steps, '']),
    changeStep: (index: number, text: string) =>
      setSteps(
        steps.map((step, stepIndex) => (stepIndex === index ? text : step)),
      ),
    removeStep: (index: number) =>
      setStepsWithUndo(
        steps.filter((_step, stepIndex) => stepIndex !== index),
        t('mental.routines.stepRemoved'),
      ),
  };
}
