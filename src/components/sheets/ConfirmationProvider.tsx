import { createContext, type ReactElement, type ReactNode, useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from '../../i18n/use-translation';
import { useRequiredContext } from '../../utils/use-required-context';
import { Button } from '../buttons/Button';
import { Text } from '../text/Text';
import { OverlayHost } from './OverlayHost';
import { Sheet } from './Sheet';

export interface Confirmation {
  title: string;
  /** Names the consequence. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

type RequestConfirmation = (confirmation: Confirmation) => Promise<boolean>;

const ConfirmationContext = createContext<RequestConfirmation | null>(null);

/** Returns a function that asks a question in a sheet and resolves to whether the user confirmed. */
export function useConfirmation(): RequestConfirmation {
  return useRequiredContext(ConfirmationContext, 'ConfirmationContext');
}

export function ConfirmationProvider({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const [pending, setPending] = useState<
    (Confirmation & { resolve: (isConfirmed: boolean) => void }) | null
  >(null);
  const requestConfirmation = useCallback<RequestConfirmation>(
    confirmation => new Promise(resolve => setPending({ ...confirmation, resolve })),
    [],
  );

  function submitAnswer(isConfirmed: boolean): void {
    pending?.resolve(isConfirmed);
    setPending(null);
  }

  // The host is inside the context, so that the content of a sheet can ask for confirmation too.
  return (
    <ConfirmationContext value={requestConfirmation}>
      <OverlayHost>
        {children}
        {pending && (
          <Sheet
            title={pending.title}
            onClose={() => submitAnswer(false)}
            footer={
              <>
                <Button
                  label={pending.confirmLabel}
                  variant={pending.isDestructive ? 'danger' : 'primary'}
                  onPress={() => submitAnswer(true)}
                />
                <Button
                  label={pending.cancelLabel ?? t('common.cancel')}
                  variant="neutral"
                  onPress={() => submitAnswer(false)}
                />
              </>
            }
          >
            <Text color="muted" style={styles.message}>
              {pending.message}
            </Text>
          </Sheet>
        )}
      </OverlayHost>
    </ConfirmationContext>
  );
}

const styles = StyleSheet.create({ message: { marginBottom: 8 } });
