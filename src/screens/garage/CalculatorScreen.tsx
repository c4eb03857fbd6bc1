import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import type { SetupSelection } from './SetupLoader';
import { SetupSelector } from './SetupSelector';
import type { SetupDraft } from './useSetupDraft';

interface Props extends PropsWithChildren {
  title: string;
  selection: SetupSelection;
  draft: SetupDraft;
  /** The method or the limits of the calculation. */
  footnote: string;
}

/** The frame of a calculator whose inputs start from a setup and can be saved to it. */
export function CalculatorScreen({
  title,
  selection,
  draft,
  footnote,
  children,
}: Props) {
  const { t } = useTranslation();
  return (
    <Screen title={title}>
      {children}
      <SetupSelector {...selection} />
      {draft.canSave && (
        <Button
          variant="secondary"
          label={t('garage.selector.save')}
          onPress={draft.saveEdits}
        />
      )}
      <AppText variant="caption" color="mutedText">
        {footnote}
      </AppText>
    </Screen>
  );
}
