import { useTranslation } from 'react-i18next';
import { useDialogs } from '../overlays/DialogProvider';
import { Glossary } from './Glossary';
import type { GlossaryTerm } from './glossaryTerms';

/** Returns a function that opens a sheet with the entries of `terms`. */
export function useGlossary(): (terms: readonly GlossaryTerm[]) => void {
  const { t } = useTranslation();
  const { showExplanation } = useDialogs();
  return terms =>
    showExplanation(t('glossary.title'), <Glossary terms={terms} />);
}
