import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { EqualColumns } from '../../../components/EqualColumns';
import { Keypad } from '../../../components/Keypad';
import { useAppNavigation } from '../../../navigation/hooks';
import { isInvitation } from '../ownMatch';
import { useOpenMatches } from '../useOpenMatches';
import type { MatchPlay } from './useMatchPlay';

function EntryControls({
  view,
  phase,
  draftArrows,
  isDraftComplete,
  enterArrow,
  undoArrow,
  submitDraft,
}: MatchPlay) {
  const { t } = useTranslation();
  return (
    <>
      {phase !== 'measurement' && (
        <Keypad
          scoringSystem={view.match.target.scoringSystem}
          isDisabled={isDraftComplete}
          onPressValue={enterArrow}
        />
      )}
      <EqualColumns>
        <Button
          variant="secondary"
          label={t('common.undo')}
          isRepeatable
          isDisabled={draftArrows.length === 0}
          onPress={undoArrow}
        />
        <Button
          label={t('matches.actions.submit')}
          isDisabled={!isDraftComplete}
          onPress={submitDraft}
        />
      </EqualColumns>
    </>
  );
}

function ResultControls({ view: { match }, actions }: MatchPlay) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isRematchOffered = useOpenMatches()?.some(
    openMatch => openMatch.rematchOfId === match.id && isInvitation(openMatch),
  );
  return (
    <EqualColumns>
      {match.format === 'qualification' && match.finishReason === 'decided' ? (
        <Button
          variant="secondary"
          label={t('matches.actions.viewRound')}
          onPress={() =>
            navigation.navigate('RoundSummary', { roundId: match.id })
          }
        />
      ) : (
        <Button
          variant="secondary"
          label={t('common.done')}
          onPress={navigation.goBack}
        />
      )}
      {match.names.b !== null && (
        <Button
          label={t(
            `matches.actions.${isRematchOffered ? 'acceptRematch' : 'rematch'}`,
          )}
          onPress={actions.startRematch}
        />
      )}
    </EqualColumns>
  );
}

export function PlayControls(play: MatchPlay) {
  const { t } = useTranslation();
  const {
    view: { step, match },
    phase,
  } = play;

  switch (step) {
    case 'entering':
      return <EntryControls {...play} />;
    case 'turnResult': {
      const nextTurn =
        phase === 'end' && match.format === 'sets' ? 'set' : phase;
      return (
        nextTurn !== 'decided' && (
          <Button
            label={t(`matches.actions.start.${nextTurn}`)}
            onPress={play.startNextTurn}
          />
        )
      );
    }
    case 'abandoned':
      return (
        <Button
          label={t('matches.actions.resume')}
          isDisabled={match.resumeRequestedBy === 'a'}
          onPress={play.actions.resumeDuel}
        />
      );
    case 'finished':
      return <ResultControls {...play} />;
    default:
      return null;
  }
}
