import { meanBy } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import {
  buildMatchScorecard,
  countTens,
  countXs,
  hasInnerTen,
  listSideArrows,
} from '../../../../core/matches';
import { StatTiles } from '../../../components/StatTiles';
import type { OwnMatch } from '../ownMatch';

interface Props {
  match: OwnMatch;
}

export function MatchStats({ match }: Props) {
  const { t } = useTranslation();
  const arrows = listSideArrows(buildMatchScorecard(match).ends, 'a');
  const tenCount = countTens(arrows);
  const tenStats = hasInnerTen(match.target)
    ? [{ label: t('matches.board.innerTens'), value: tenCount }]
    : [
        { label: t('matches.board.tens'), value: tenCount },
        { label: t('matches.board.xs'), value: countXs(arrows) },
      ];
  return (
    <StatTiles
      stats={[
        {
          label: t('matches.board.average'),
          value: meanBy(arrows, arrow => arrow.value).toFixed(2),
        },
        ...tenStats,
      ]}
    />
  );
}
