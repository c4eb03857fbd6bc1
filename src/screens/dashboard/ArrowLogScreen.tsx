import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { toCalendarDate } from '../../../core/calendarDate';
import {
  LOGGED_ARROW_COUNT_RANGE,
  type ArrowLog,
} from '../../../core/protocol/entities/dashboard';
import { Button } from '../../components/Button';
import { DateField } from '../../components/form/DateField';
import { NumberField } from '../../components/form/NumberField';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { formatRelativeDay } from '../../format/dates';
import { joinParts } from '../../format/text';
import { useArrowLog } from './useArrowLog';

export function ArrowLogScreen() {
  const { t } = useTranslation();
  const { form, now, logsQuery, deleteLog } = useArrowLog();

  function renderLog(log: ArrowLog) {
    const title = t('rounds.arrowCount', { count: log.arrowCount });
    const day = formatRelativeDay(log.date, now);
    return (
      <ListRow
        key={log.id}
        title={title}
        subtitle={day}
        trailing={
          <IconButton
            icon={Trash}
            color="mutedText"
            label={t('dashboard.arrowLog.delete', {
              entry: joinParts(title, day),
            })}
            onPress={() => deleteLog(log)}
          />
        }
      />
    );
  }

  return (
    <Screen
      title={t('dashboard.arrowLog.title')}
      footer={
        <Button
          label={t('dashboard.arrowLog.save')}
          onPress={form.submitForm}
        />
      }
    >
      <NumberField
        {...form.bindField('arrowCount')}
        label={t('dashboard.arrowLog.count')}
        hint={t('dashboard.arrowLog.countHint')}
        range={LOGGED_ARROW_COUNT_RANGE}
        isInteger
      />
      <DateField
        {...form.bindField('date')}
        label={t('rounds.setup.date')}
        maximumDate={toCalendarDate(now)}
      />
      <QueryContent query={logsQuery}>
        {logs =>
          logs.length > 0 && (
            <>
              <SectionHeader title={t('dashboard.arrowLog.recent')} />
              {logs.map(renderLog)}
            </>
          )
        }
      </QueryContent>
    </Screen>
  );
}
