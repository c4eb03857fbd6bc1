import { useTranslation } from 'react-i18next';
import type { MatchArrow } from '../../../../core/matches';
import {
  joinDuelEvent,
  resumeDuelEvent,
  submitDuelTurnEvent,
} from '../../../../core/protocol/duels';
import {
  requestRematchEndpoint,
  submitArenaTurnEndpoint,
  withdrawFromMatchEndpoint,
} from '../../../../core/protocol/matches';
import { useDialogs } from '../../../components/overlays/DialogProvider';
import { useAccount } from '../../../data/contexts';
import { useAppNavigation } from '../../../navigation/hooks';
import type { OwnMatch } from '../ownMatch';
import { useMatchCache, useOpenTurnCache } from '../useMatchCache';

export function useMatchActions({
  id: matchId,
  opponentType,
  roomCode,
  turns,
}: OwnMatch) {
  const { t } = useTranslation();
  const { api, socket } = useAccount();
  const navigation = useAppNavigation();
  const { requestConfirmation } = useDialogs();
  const cacheMatch = useMatchCache();
  const cacheOpenTurn = useOpenTurnCache();
  const params = { matchId };
  const withdrawalKind = turns.length > 0 ? 'concede' : 'cancel';
  const withdrawalLabel = t(`matches.withdrawal.${withdrawalKind}.label`);

  const withdrawFromMatch = () =>
    api.callEndpoint(withdrawFromMatchEndpoint, { params }).then(cacheMatch);

  return {
    withdrawalLabel,
    async requestWithdrawal() {
      const isConfirmed = await requestConfirmation({
        title: t(`matches.withdrawal.${withdrawalKind}.title`),
        message: t(`matches.withdrawal.${withdrawalKind}.message`),
        confirmLabel: withdrawalLabel,
        cancelLabel: t('matches.withdrawal.keepPlaying'),
        isDestructive: true,
      });
      if (isConfirmed) await withdrawFromMatch();
    },
    async closeRoom() {
      await withdrawFromMatch();
      navigation.goBack();
    },
    submitArrows(arrows: MatchArrow[]) {
      const body = { turnIndex: turns.length, arrows };
      return opponentType === 'ai'
        ? api
            .callEndpoint(submitArenaTurnEndpoint, { params, body })
            .then(cacheMatch)
        : socket
            .sendEvent(submitDuelTurnEvent, { matchId, ...body })
            .then(cacheOpenTurn);
    },
    acceptInvitation: () =>
      roomCode &&
      socket.sendEvent(joinDuelEvent, { roomCode }).then(cacheMatch),
    resumeDuel: () =>
      socket.sendEvent(resumeDuelEvent, params).then(cacheMatch),
    async startRematch() {
      const rematch = await api.callEndpoint(requestRematchEndpoint, {
        params,
      });
      cacheMatch(rematch);
      navigation.setParams({ matchId: rematch.id });
    },
  };
}
