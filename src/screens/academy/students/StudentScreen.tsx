import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { inviteLiveEvent } from '../../../../core/protocol/academy';
import { Button } from '../../../components/Button';
import { ChoiceChips } from '../../../components/ChipRow';
import { EqualColumns } from '../../../components/EqualColumns';
import { Screen } from '../../../components/Screen';
import { StatsLine } from '../../../components/StatsLine';
import { useAppNavigation, useRouteParams } from '../../../navigation/hooks';
import { ChatButton } from '../../chat/ChatButton';
import { FormSessionList } from '../../formAnalysis/list/FormSessionList';
import { LinkLoader, type LinkProps } from '../../links/LinkLoader';
import { LinkMenuButton } from '../../links/LinkMenuButton';
import { formatPeerCategory } from '../../links/linkText';
import { LinkAssignments } from '../assignments/AssignmentList';
import { useLiveEvent } from '../live/useLiveEvent';
import { StudentDashboard } from './StudentDashboard';
import { StudentRounds } from './StudentRounds';

const SECTIONS = ['rounds', 'dashboard', 'form', 'drills'] as const;

export type StudentSection = (typeof SECTIONS)[number];

export function StudentScreen() {
  const { t } = useTranslation();
  return <LinkLoader title={t('links.roles.student')} component={Student} />;
}

function Student({ link }: LinkProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const sendLiveEvent = useLiveEvent();
  const { initialSection = 'rounds' } = useRouteParams<'Student'>();
  const [section, setSection] = useState(initialSection);

  async function openLiveView() {
    await sendLiveEvent(inviteLiveEvent, link.id);
    navigation.navigate('Live', { linkId: link.id });
  }

  return (
    <Screen
      title={link.peer.name}
      layout="fixed"
      headerActions={
        <>
          <ChatButton link={link} />
          <LinkMenuButton link={link} />
        </>
      }
      footer={
        <EqualColumns>
          <Button
            variant="secondary"
            label={t(
              link.liveStatus ? 'academy.live.watch' : 'academy.live.start',
            )}
            onPress={openLiveView}
          />
          <Button
            label={t('academy.assignments.assign')}
            onPress={() =>
              navigation.navigate('AssignDrill', { linkIds: [link.id] })
            }
          />
        </EqualColumns>
      }
    >
      <StatsLine parts={[formatPeerCategory(link)]} />
      <ChoiceChips
        label={link.peer.name}
        options={SECTIONS}
        value={section}
        getOptionLabel={option => t(`academy.student.sections.${option}`)}
        isCentered
        onChange={setSection}
      />
      {section === 'rounds' && <StudentRounds link={link} />}
      {section === 'dashboard' && <StudentDashboard link={link} />}
      {section === 'form' && <FormSessionList archerId={link.peer.id} />}
      {section === 'drills' && <LinkAssignments link={link} />}
    </Screen>
  );
}
