import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../IconButton';
import { useDialogs } from '../overlays/DialogProvider';
import type { GlossaryProps } from './Glossary';

/** Opens a sheet that explains `terms`. Renders nothing if `terms` is empty. */
export function GlossaryButton({ terms }: GlossaryProps) {
  const { t } = useTranslation();
  const { showGlossary } = useDialogs();
  return (
    terms.length > 0 && (
      <IconButton
        icon={Info}
        label={t('glossary.title')}
        onPress={() => showGlossary(terms)}
      />
    )
  );
}
