import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';

interface Props extends PropsWithChildren {
  headline?: string;
}

/** A calculator's result. Its minimum height prevents a layout shift during typing. */
export function ResultSummary({ headline, children }: Props) {
  return (
    <View aria-live="polite" style={styles.summary}>
      {headline !== undefined && (
        <AppText variant="title" isCentered>
          {headline}
        </AppText>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { minHeight: 68, justifyContent: 'center', gap: 3 },
});
