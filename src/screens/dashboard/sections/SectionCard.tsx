import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';

interface Props extends PropsWithChildren {
  title: string;
  subtitle: string;
}

export function SectionCard({ title, subtitle, children }: Props) {
  return (
    <Card>
      <View>
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
        <AppText variant="caption" color="mutedText">
          {subtitle}
        </AppText>
      </View>
      {children}
    </Card>
  );
}
