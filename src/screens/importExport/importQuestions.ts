import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Target from 'lucide-react-native/icons/target';
import {
  DATE_ORDERS,
  TEN_RINGS,
  type ImportFailure,
} from '../../../core/protocol/imports';
import { i18n } from '../../i18n';

/** Null unless an answer of the archer's resolves `failure`. */
export function findImportQuestion(failure: ImportFailure | null) {
  switch (failure?.cause) {
    case 'ambiguousDates':
      return {
        icon: CalendarDays,
        title: i18n.t('importExport.dateOrder.title'),
        answers: DATE_ORDERS.map(dateOrder => ({
          label: i18n.t(`importExport.dateOrder.${dateOrder}`),
          choices: { dateOrder },
        })),
      };
    case 'ambiguousTens':
      return {
        icon: Target,
        title: i18n.t('importExport.tenRing.title'),
        answers: TEN_RINGS.map(tenRing => ({
          label: i18n.t(`importExport.tenRing.${tenRing}`),
          choices: { tenRing },
        })),
      };
    default:
      return null;
  }
}
