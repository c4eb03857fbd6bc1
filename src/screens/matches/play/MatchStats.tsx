import { meanBy } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import {
  buildMatchScorecard,
  countTens,
  countXs,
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
  return (
    <StatTiles
      stats={[
        {
          label: t('matches.board.average'),
          value: meanBy(arrows, arrow => arrow.value).toFixed(2),
        },
        { label: t('matches.board.tens'), value: countTens(arrows) },
        { label: t('matches.board.xs'), value: countXs(arrows) },
      ]}
    />
  );
}
