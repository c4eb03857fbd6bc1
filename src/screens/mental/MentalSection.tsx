import ListOrdered from 'lucide-react-native/icons/list-ordered';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Target from 'lucide-react-native/icons/target';
import Wind from 'lucide-react-native/icons/wind';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { useAppNavigation } from '../../navigation/hooks';
import { PremiumLabel } from '../premium/PremiumLabel';

const TOOLS = [
  { name: 'chat', icon: MessageCircle, route: 'MentalConversations' },
  { name: 'breathing', icon: Wind, route: 'Breathing' },
  { name: 'routines', icon: ListOrdered, route: 'Routines' },
  { name: 'journal', icon: NotebookPen, route: 'Journal' },
  { name: 'programme', icon: Target, route: 'TargetPanicProgramme' },
] as const;

export function MentalSection() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <>
      <SectionHeader title={t('mental.sectionTitle')} />
      {TOOLS.map(({ name, icon, route }) => (
        <ListRow
          key={name}
          icon={icon}
          title={t(`mental.${name}.title`)}
          subtitle={t(`mental.${name}.summary`)}
          onPress={() => navigation.navigate(route)}
        >
          {name === 'chat' && <PremiumLabel />}
        </ListRow>
      ))}
    </>
  );
}
