import Unlink from 'lucide-react-native/icons/unlink';
import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import type { Link } from '../../../core/protocol/links';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { useLinksQuery } from '../../data/links/linkQueries';
import { useAppNavigation, useRouteParams } from '../../navigation/hooks';

export interface LinkProps {
  link: Link;
}

interface Props {
  /** Shown while there is no link. */
  title: string;
  component: ComponentType<LinkProps>;
}

/** Renders `component` for as long as the link of the route's `linkId` is active. */
export function LinkLoader({ title, component: Component }: Props) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { linkId } = useRouteParams<'Chat'>();
  const query = useLinksQuery();
  const link = query.data?.find(({ id }) => id === linkId);

  if (link) return <Component key={link.id} link={link} />;
  return (
    <Screen title={title}>
      <QueryContent query={query}>
        {() => (
          <EmptyState
            icon={Unlink}
            title={t('links.ended.title')}
            message={t('links.ended.message')}
          >
            <Button
              variant="secondary"
              label={t('common.done')}
              onPress={navigation.goBack}
            />
          </EmptyState>
        )}
      </QueryContent>
    </Screen>
  );
}
