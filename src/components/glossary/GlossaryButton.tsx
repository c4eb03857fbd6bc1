import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../IconButton';
import type { GlossaryProps } from './Glossary';
import { useGlossary } from './useGlossary';

/** Opens a sheet that explains `terms`. Renders nothing if `terms` is empty. */
export function GlossaryButton({ terms }: GlossaryProps) {
  const { t } = useTranslation();
  const showGlossary = useGlossary();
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
