import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { ConversationRow } from '../chat/ConversationRow';
import { LinkLoader, type LinkProps } from '../links/LinkLoader';
import { LinkMenuButton } from '../links/LinkMenuButton';
import { LinkAssignments } from './assignments/AssignmentList';

export function CoachScreen() {
  const { t } = useTranslation();
  return <LinkLoader title={t('links.roles.coach')} component={Coach} />;
}

function Coach({ link }: LinkProps) {
  const { t } = useTranslation();
  return (
    <Screen
      title={link.peer.name}
      layout="fixed"
      headerActions={<LinkMenuButton link={link} />}
    >
      <SectionHeader title={t('chat.open')} />
      <ConversationRow link={link} />
      <SectionHeader title={t('academy.assignments.title')} />
      <LinkAssignments link={link} />
    </Screen>
  );
}
