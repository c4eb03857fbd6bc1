import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { useAccount } from '../../../data/contexts';
import { useAppNavigation } from '../../../navigation/hooks';

export function DraftCards() {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const drafts = useStore(
    useAccount().drafts.state,
    state => state.journalEntry,
  );
  return Object.entries(drafts).map(([entryId, { values }]) => (
    <Card
      key={entryId}
      title={t('mental.journalDraft.title')}
      leading={<Icon icon={Pencil} color="warning" size={28} />}
      onPress={() => navigate('JournalEntry', { entryId })}
    >
      {values.text !== '' && (
        <AppText color="mutedText" numberOfLines={1}>
          {values.text}
        </AppText>
      )}
    </Card>
  ));
}
