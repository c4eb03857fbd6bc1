import Share from 'lucide-react-native/icons/share';
import Ticket from 'lucide-react-native/icons/ticket';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LINK_LIMITS } from '../../../core/protocol/links';
import { Button } from '../../components/Button';
import { ChoiceChips } from '../../components/ChipRow';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { List } from '../../components/List';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { useRouteParams } from '../../navigation/hooks';
import { LinkCodeCard } from './LinkCodeCard';
import { useLinkCodes } from './useLinkCodes';
import { useNewLinkToast } from './useNewLinkToast';

const BATCH_SIZES = [1, 5, 10, 20, 30];

export function LinkCodesScreen() {
  const { t } = useTranslation();
  const { kind } = useRouteParams<'LinkCodes'>();
  const {
    query,
    sharedCodes,
    createCodes,
    shareCode,
    shareAllCodes,
    cancelCode,
  } = useLinkCodes(kind);
  const [count, setCount] = useState(1);
  const codes = query.data?.codes ?? [];
  useNewLinkToast(kind);

  return (
    <Screen
      title={t(`links.codes.${kind}.title`)}
      layout="fixed"
      headerActions={
        codes.length > 1 && (
          <IconButton
            icon={Share}
            label={t('links.codes.shareAll')}
            onPress={shareAllCodes}
          />
        )
      }
      footer={
        <>
          {kind === 'coach' && (
            <ChoiceChips
              label={t('links.codes.batchSize')}
              options={BATCH_SIZES}
              value={count}
              getOptionLabel={String}
              isCentered
              onChange={setCount}
            />
          )}
          <Button
            label={t('links.codes.create', { count })}
            onPress={() => createCodes(count)}
          />
        </>
      }
    >
      <QueryContent query={query}>
        {() => (
          <List
            data={codes}
            keyExtractor={({ code }) => code}
            renderItem={({ item }) => (
              <LinkCodeCard
                {...item}
                isShared={sharedCodes.includes(item.code)}
                onShare={() => shareCode(item)}
                onCancel={() => cancelCode(item)}
              />
            )}
            ListEmptyComponent={
              <EmptyState
                icon={Ticket}
                title={t('links.codes.emptyTitle')}
                message={t(`links.codes.${kind}.emptyMessage`, {
                  hours: LINK_LIMITS.codeLifetimeHours,
                })}
              />
            }
          />
        )}
      </QueryContent>
    </Screen>
  );
}
