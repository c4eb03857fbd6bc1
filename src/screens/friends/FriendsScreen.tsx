import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ChoiceChips } from '../../components/ChipRow';
import { EmptyState } from '../../components/EmptyState';
import { EqualColumns } from '../../components/EqualColumns';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { useLinksQuery } from '../../data/links/linkQueries';
import { useAppNavigation } from '../../navigation/hooks';
import { EnterCodeButton } from '../links/EnterCodeButton';
import { PeerList } from '../links/PeerList';
import { Feed } from './Feed';
import { FriendRow } from './FriendRow';
import { OpenChallenges } from './OpenChallenges';

const SECTIONS = ['feed', 'list'] as const;

export function FriendsScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [section, setSection] = useState<(typeof SECTIONS)[number]>('feed');

  return (
    <Screen
      title={t('friends.title')}
      layout="fixed"
      footer={
        <EqualColumns>
          <EnterCodeButton />
          <Button
            label={t('friends.invite')}
            onPress={() => navigation.navigate('LinkCodes', { kind: 'friend' })}
          />
        </EqualColumns>
      }
    >
      <QueryContent query={useLinksQuery('friend')}>
        {links =>
          links.length === 0 ? (
            <EmptyState
              icon={Users}
              title={t('friends.empty.title')}
              message={t('friends.empty.message')}
            />
          ) : (
            <>
              <OpenChallenges links={links} />
              <ChoiceChips
                label={t('friends.title')}
                options={SECTIONS}
                value={section}
                getOptionLabel={option => t(`friends.sections.${option}`)}
                isCentered
                onChange={setSection}
              />
              {section === 'feed' ? (
                <Feed />
              ) : (
                <PeerList
                  links={links}
                  renderLink={link => <FriendRow link={link} />}
                />
              )}
            </>
          )
        }
      </QueryContent>
    </Screen>
  );
}
