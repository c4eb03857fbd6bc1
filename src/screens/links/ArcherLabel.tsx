import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { usePeer } from '../../data/links/linkQueries';

/** Names the student or friend whose record is on screen. */
export function ArcherLabel({ archerId }: { archerId: string }) {
  const { t } = useTranslation();
  const peer = usePeer(archerId);
  return (
    peer && (
      <AppText variant="button">
        {t('links.shotBy', { name: peer.name })}
      </AppText>
    )
  );
}
