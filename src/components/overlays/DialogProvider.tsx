import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import type { LucideIcon } from 'lucide-react-native';
import {
  useEffect,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createRequiredContext } from '../../createRequiredContext';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { ListRow } from '../ListRow';
import { Sheet } from './Sheet';

interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export interface MenuItem {
  label: string;
  icon: LucideIcon;
  isDestructive?: boolean;
  onPress(): unknown;
}

interface Dialogs {
  /** Resolves to whether the archer confirmed. */
  requestConfirmation(confirmation: Confirmation): Promise<boolean>;
  /** Items that are `false` are left out. */
  showMenu(title: string, items: (MenuItem | false)[]): void;
  showExplanation(title: string, content: ReactNode): void;
}

type Dialog =
  | { kind: 'menu'; title: string; items: MenuItem[] }
  | { kind: 'explanation'; title: string; content: ReactNode }
  | ({
      kind: 'confirmation';
      resolve(isConfirmed: boolean): void;
    } & Confirmation);

const [DialogContext, useDialogs] =
  createRequiredContext<Dialogs>('DialogContext');

export { useDialogs };

export function DialogProvider({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  const [dialog, setDialog] = useState<Dialog | null>(null);
  const dialogs = useMemo<Dialogs>(
    () => ({
      requestConfirmation: confirmation =>
        new Promise(resolve =>
          setDialog({ kind: 'confirmation', ...confirmation, resolve }),
        ),
      showMenu: (title, items) =>
        setDialog({
          kind: 'menu',
          title,
          items: items.filter(item => item !== false),
        }),
      showExplanation: (title, content) =>
        setDialog({ kind: 'explanation', title, content }),
    }),
    [],
  );

  // A confirmation that is closed or replaced without an answer counts as refused.
  useEffect(() => {
    if (dialog?.kind === 'confirmation') return () => dialog.resolve(false);
  }, [dialog]);

  const closeDialog = () => setDialog(null);

  return (
    <DialogContext value={dialogs}>
      <BottomSheetModalProvider>
        {children}
        {dialog && (
          <Sheet title={dialog.title} onClose={closeDialog}>
            {dialog.kind === 'menu' && (
              <View>
                {dialog.items.map(({ label, icon, isDestructive, onPress }) => (
                  <ListRow
                    key={label}
                    title={label}
                    icon={icon}
                    isDestructive={isDestructive}
                    hasChevron={false}
                    onPress={() => {
                      closeDialog();
                      return onPress();
                    }}
                  />
                ))}
              </View>
            )}
            {dialog.kind === 'explanation' && (
              <>
                {dialog.content}
                <Button label={t('common.done')} onPress={closeDialog} />
              </>
            )}
            {dialog.kind === 'confirmation' && (
              <>
                <AppText color="mutedText" isCentered>
                  {dialog.message}
                </AppText>
                <Button
                  variant={dialog.isDestructive ? 'destructive' : 'primary'}
                  label={dialog.confirmLabel}
                  onPress={() => {
                    closeDialog();
                    dialog.resolve(true);
                  }}
                />
                <Button
                  variant="secondary"
                  label={dialog.cancelLabel ?? t('common.cancel')}
                  onPress={closeDialog}
                />
              </>
            )}
          </Sheet>
        )}
      </BottomSheetModalProvider>
    </DialogContext>
  );
}
