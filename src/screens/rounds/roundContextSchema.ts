import { z } from 'zod';
import { toCalendarDate } from '../../../core/calendarDate';
import { roundFieldsSchema } from '../../../core/protocol/entities/round';
import { calendarDateSchema } from '../../../core/protocol/primitives';
import { i18n } from '../../i18n';

/** The rules of the values that `RoundContextFields` edits. */
export function createRoundContextSchema(now: Date) {
  return z.object({
    isIndoor: roundFieldsSchema.shape.isIndoor,
    setupId: roundFieldsSchema.shape.setupId,
    date: calendarDateSchema.refine(
      date => date <= toCalendarDate(now),
      i18n.t('rounds.setup.futureDate'),
    ),
  });
}
