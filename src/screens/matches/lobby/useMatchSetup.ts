import { useState } from 'react';
import { v4 as createUuid } from 'uuid';
import {
  getMatchplayFormat,
  hasInnerTen,
  HEAD_TO_HEAD_FORMATS,
  type MatchFormat,
  type MatchTarget,
} from '../../../../core/matches';
import { createDuelEndpoint } from '../../../../core/protocol/duels';
import { createArenaMatchEndpoint } from '../../../../core/protocol/matches';
import { useAccount, useProfile } from '../../../data/contexts';
import { useAppNavigation, useRouteParams } from '../../../navigation/hooks';
import { useMatchCache } from '../useMatchCache';
import { getDefaultTarget, listTargetPresets } from './targetPresets';

interface Settings {
  /** Kept for a retry of the same settings, so that a lost response creates no second match. */
  id: string;
  format: MatchFormat;
  target: MatchTarget;
}

export function useMatchSetup() {
  const { opponentType, lastTarget, friendId } = useRouteParams<'MatchSetup'>();
  const { api } = useAccount();
  const profile = useProfile();
  const navigation = useAppNavigation();
  const cacheMatch = useMatchCache();
  const matchplayFormat = getMatchplayFormat(profile.bowType);
  const [{ id, format, target }, setSettings] = useState<Settings>(() => ({
    id: createUuid(),
    format: matchplayFormat,
    target: lastTarget ?? getDefaultTarget(profile),
  }));
  const formats: readonly MatchFormat[] =
    opponentType === 'ai'
      ? [matchplayFormat, 'qualification']
      : HEAD_TO_HEAD_FORMATS;

  function createMatch() {
    if (opponentType === 'friend' && format !== 'qualification') {
      return api.callEndpoint(createDuelEndpoint, {
        body: { id, format, target, friendId },
      });
    }
    const mode = format === 'qualification' ? format : 'matchplay';
    return api.callEndpoint(createArenaMatchEndpoint, {
      body: { id, mode, target },
    });
  }

  return {
    opponentType,
    isChallenge: friendId !== undefined,
    format,
    formats,
    target,
    targetPresets: listTargetPresets(profile, hasInnerTen(target)),
    changeFormat: (newFormat: MatchFormat) =>
      setSettings({ id: createUuid(), format: newFormat, target }),
    changeTarget: (changes: Partial<MatchTarget>) =>
      setSettings({
        id: createUuid(),
        format,
        target: { ...target, ...changes },
      }),
    async startMatch() {
      const match = await createMatch();
      cacheMatch(match);
      navigation.replace('Match', { matchId: match.id });
    },
  };
}
