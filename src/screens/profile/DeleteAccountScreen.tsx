import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash from 'lucide-react-native/icons/trash';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { useIsPremium } from '../../data/useIsPremium';
import { useAppNavigation } from '../../navigation/hooks';
import { useIsOnline } from '../../platform/useIsOnline';
import { useDeleteAccount } from './useDeleteAccount';

const CONSEQUENCES = [
  { name: 'records', icon: Trash },
  { name: 'people', icon: Users },
  { name: 'phones', icon: Smartphone },
] as const;

export function DeleteAccountScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const isPremium = useIsPremium();
  const confirmDeletion = useDeleteAccount();

  return (
    <Screen
      title={t('profile.deletion.title')}
      footer={
        <>
          <Button
            variant="secondary"
            label={t('profile.deletion.exportFirst')}
            onPress={() => navigation.navigate('Export')}
          />
          <Button
            variant="destructive"
            label={t(
              isOnline ? 'profile.deletion.action' : 'common.needsConnection',
            )}
            isDisabled={!isOnline}
            onPress={confirmDeletion}
          />
        </>
      }
    >
      <Notice tone="warning" message={t('profile.deletion.warning')} />
      {isPremium && (
        <Notice tone="info" message={t('profile.deletion.subscription')} />
      )}
      {CONSEQUENCES.map(({ name, icon }) => (
        <ListRow
          key={name}
          icon={icon}
          title={t(`profile.deletion.consequences.${name}.title`)}
          subtitle={t(`profile.deletion.consequences.${name}.detail`)}
        />
      ))}
    </Screen>
  );
}
