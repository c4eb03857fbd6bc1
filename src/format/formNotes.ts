import type { FormNote, MeasurementNote } from '../../core/formAnalysis';
import { i18n } from '../i18n';

interface FormNoteText {
  title: string;
  /** What was measured, or why nothing was. */
  finding: string;
  /** `reference` and `reason` are null for a checkpoint that was not fully visible. */
  reference: string | null;
  reason: string | null;
  /** One thing to try, or how to film the checkpoint. */
  advice: string;
}

export function formatMeasureValue(
  value: number,
  unit: MeasurementNote['unit'],
): string {
  const rounded = Math.round(unit === 'degrees' ? value : value * 100);
  return i18n.t(`formNotes.units.${unit}`, {
    value: rounded < 0 ? `−${-rounded}` : String(rounded),
  });
}

function formatReference({
  reference: { min, max },
  unit,
}: MeasurementNote): string {
  const bounds = min === null ? 'atMost' : max === null ? 'atLeast' : 'between';
  return i18n.t(`formNotes.reference.${bounds}`, {
    min: formatMeasureValue(min ?? 0, unit),
    max: formatMeasureValue(max ?? 0, unit),
  });
}

export function formatFormNote(note: FormNote): FormNoteText {
  if (note.kind === 'notVisible') {
    const adviceKey =
      note.cause === 'hiddenFromCamera' || note.cause === 'feetHidden'
        ? note.checkpoint
        : note.cause;
    return {
      title: i18n.t(
        `formNotes.notVisible.${note.cause === 'noHold' ? 'noHoldTitle' : 'title'}`,
      ),
      finding: i18n.t(`formNotes.notVisible.causes.${note.cause}`),
      reference: null,
      reason: null,
      advice: i18n.t(`formNotes.notVisible.advice.${adviceKey}`),
    };
  }
  if (note.kind === 'partlyVisible') {
    const measures = note.missingMeasures
      .map(measure => i18n.t(`formNotes.measures.${measure}.title`))
      .join(', ')
      .toLowerCase();
    return {
      title: i18n.t('formNotes.partlyVisible.title'),
      finding: i18n.t('formNotes.partlyVisible.finding', { measures }),
      reference: null,
      reason: null,
      advice: i18n.t(`formNotes.notVisible.advice.${note.checkpoint}`),
    };
  }
  const key = `formNotes.measures.${note.measure}` as const;
  // Only a measure with two directions has `negativeFinding` and `lowAdvice`.
  const findingKey = note.value < 0 ? 'negativeFinding' : 'finding';
  const adviceKey = note.verdict === 'low' ? 'lowAdvice' : 'advice';
  const value = formatMeasureValue(Math.abs(note.value), note.unit);
  return {
    title: i18n.t(`${key}.title`),
    finding: i18n.t(`${key}.${findingKey}`, {
      value,
      defaultValue: i18n.t(`${key}.finding`, { value }),
    }),
    reference: formatReference(note),
    reason: i18n.t(`${key}.reason`),
    advice:
      note.verdict === 'good'
        ? i18n.t(`${key}.goodAdvice`)
        : i18n.t(`${key}.${adviceKey}`, {
            defaultValue: i18n.t(`${key}.advice`),
          }),
  };
}
