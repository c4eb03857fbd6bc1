import Ticket from 'lucide-react-native/icons/ticket';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useTranslation } from 'react-i18next';
import { SwitchField } from '../../components/form/SwitchField';
import { ListRow } from '../../components/ListRow';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { useLinksQuery } from '../../data/links/linkQueries';
import { useAppNavigation } from '../../navigation/hooks';
import { formatPeerCategory } from '../links/linkText';
import { PeerRow } from '../links/PeerRow';
import { UnreadBadge } from '../links/UnreadBadge';
import { StudentsCard } from './students/StudentsCard';
import { useCoachingSwitch } from './useCoachingSwitch';

export function AcademyScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const coachingSwitch = useCoachingSwitch();

  return (
    <Screen title={t('academy.title')}>
      <QueryContent query={useLinksQuery('coach')}>
        {links => (
          <>
            <SectionHeader title={t('academy.coaches.title')} />
            {links.map(link => (
              <PeerRow
                key={link.id}
                name={link.peer.name}
                subtitle={formatPeerCategory(link)}
                trailing={<UnreadBadge count={link.unreadCount} />}
                onPress={() =>
                  navigation.navigate('Coach', { linkId: link.id })
                }
              />
            ))}
            <ListRow
              icon={Ticket}
              title={t('academy.coaches.enterCode')}
              subtitle={t('academy.coaches.hint')}
              onPress={() => navigation.navigate('EnterCode')}
            />
            <SectionHeader title={t('academy.coaching.title')} />
            <SwitchField
              {...coachingSwitch}
              label={t('academy.coaching.switch')}
              hint={t('academy.coaching.hint')}
            />
            <StudentsCard />
            {coachingSwitch.value && (
              <ListRow
                icon={UserPlus}
                title={t('links.codes.coach.title')}
                onPress={() =>
                  navigation.navigate('LinkCodes', { kind: 'coach' })
                }
              />
            )}
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
