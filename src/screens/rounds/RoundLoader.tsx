import SearchX from 'lucide-react-native/icons/search-x';
import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { ScreenLoader } from '../../components/ScreenLoader';
import {
  createRoundQuery,
  type RoundWithEnds,
} from '../../data/rounds/roundQueries';
import { useRouteParams } from '../../navigation/hooks';

interface Props {
  component: ComponentType<RoundWithEnds>;
}

/** Renders `component` with the round that the route's `roundId` names, once it has loaded. */
export function RoundLoader({ component: Component }: Props) {
  const { t } = useTranslation();
  const { roundId } = useRouteParams<'RoundSummary'>();
  const title = t('rounds.missing.screenTitle');

  return (
    <ScreenLoader title={title} query={createRoundQuery(roundId)}>
      {data =>
        data ? (
          <Component {...data} />
        ) : (
          <Screen title={title}>
            <EmptyState
              icon={SearchX}
              title={t('rounds.missing.title')}
              message={t('rounds.missing.message')}
            />
          </Screen>
        )
      }
    </ScreenLoader>
  );
}
