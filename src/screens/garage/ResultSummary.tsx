import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';

interface Props extends PropsWithChildren {
  headline?: string;
}

/** The answer under a picture. Its minimum height keeps the fields below still during typing. */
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
