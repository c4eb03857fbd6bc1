import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { useDevice, useProfile } from '../../data/contexts';
import { joinParts } from '../../format/text';

interface Props {
  onPress(): void;
}

export function ArcherCard({ onPress }: Props) {
  const { t } = useTranslation();
  const { name, bowType, level, handedness } = useProfile();
  const { authSession } = useDevice();
  const email = useStore(authSession.state, state => state.credentials?.email);
  return (
    <Card title={name} onPress={onPress}>
      <AppText variant="stats" color="mutedText">
        {joinParts(
          t(`common.bowTypes.${bowType}`),
          t(`common.levels.${level}`),
          t(`common.handedness.${handedness}`),
        )}
      </AppText>
      <AppText variant="stats" color="mutedText">
        {email}
      </AppText>
    </Card>
  );
}
