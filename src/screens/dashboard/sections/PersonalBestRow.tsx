import { useTranslation } from 'react-i18next';
import type { Round } from '../../../../core/protocol/entities/round';
import { RoundRow } from '../../../components/RoundRow';
import { formatDate } from '../../../format/dates';
import { formatFaceSizes, formatStageDistances } from '../../../format/rounds';
import { joinParts } from '../../../format/text';

interface Props {
  round: Round;
  onPress(): void;
}

export function PersonalBestRow({ round, onPress }: Props) {
  const { t } = useTranslation();
  const { name, stages } = round;
  const [{ scoringSystem }] = stages;
  // A name identifies its format; a round type covers several.
  const formatDetails =
    name === null &&
    joinParts(
      formatStageDistances(stages),
      formatFaceSizes(stages),
      scoringSystem !== '10_zone' &&
        t(`rounds.scoringSystems.${scoringSystem}`),
    );
  return (
    <RoundRow
      round={round}
      subtitle={joinParts(formatDate(round.startedAt), formatDetails)}
      onPress={onPress}
    />
  );
}
