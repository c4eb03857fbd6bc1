import { useFocusEffect } from '@react-navigation/native';
import { useCallback, type ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import type { Link } from '../../../core/protocol/links';
import { useToast } from '../../components/overlays/ToastContext';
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
  /** Keeps its state when the route's `linkId` changes. */
  component: ComponentType<LinkProps>;
}

/** Renders `component` while the link of the route's `linkId` is active, then closes the screen. */
export function LinkLoader({ title, component: Component }: Props) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const showToast = useToast();
  const { linkId } = useRouteParams<'Chat'>();
  const query = useLinksQuery();
  const link = query.data?.find(({ id }) => id === linkId);
  const isRevoked = query.data !== undefined && !link;

  useFocusEffect(
    useCallback(() => {
      if (!isRevoked) return;
      showToast({ message: t('links.ended'), isLowPriority: true });
      navigation.goBack();
    }, [isRevoked, navigation, showToast, t]),
  );

  if (link) return <Component link={link} />;
  return (
    <Screen title={title}>
      <QueryContent query={query}>{() => null}</QueryContent>
    </Screen>
  );
}
