import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { SelectField } from '../../../components/form/SelectField';
import type { FieldBinding } from '../../../components/form/useForm';
import { createLinkableRoundsQuery } from '../../../data/mental/mentalQueries';
import { useLocalQuery } from '../../../data/useLocalQuery';
import { formatDate } from '../../../format/dates';
import { formatRoundTitle } from '../../../format/rounds';
import { joinParts } from '../../../format/text';
import { useAppNavigation } from '../../../navigation/hooks';

interface Props extends FieldBinding<string | null> {
  /** The entry's date. */
  date: string;
}

export function RoundLinkField({ date, value, onChange }: Props) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { data: rounds = [] } = useLocalQuery(
    createLinkableRoundsQuery(date, value),
    { keepsPreviousData: true },
  );
  const findRound = (roundId: string | null) =>
    rounds.find(({ id }) => id === roundId);
  const linkedRound = findRound(value);
  if (rounds.length === 0) return null;

  return (
    <>
      <SelectField
        label={t('mental.journal.round')}
        options={[null, ...rounds.map(({ id }) => id)]}
        value={linkedRound?.id ?? null}
        getOptionLabel={roundId => {
          const round = findRound(roundId);
          return round
            ? joinParts(
                formatDate(round.startedAt),
                String(round.total),
                formatRoundTitle(round),
              )
            : t('mental.journal.noRound');
        }}
        onChange={onChange}
      />
      {linkedRound && (
        <Button
          variant="text"
          label={t('mental.journal.openRound')}
          onPress={() =>
            navigation.navigate('RoundSummary', { roundId: linkedRound.id })
          }
        />
      )}
    </>
  );
}
