import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg from 'react-native-svg';
import type { BowSetup } from '../../../../core/protocol/entities/garage';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { formatQuantity } from '../../../format/quantities';
import { joinParts } from '../../../format/text';
import { useAppNavigation } from '../../../navigation/hooks';
import { BowShape } from '../drawings/BowShape';
import { useUsageText } from './useUsageText';

interface Props {
  setup: BowSetup;
  isDefault: boolean;
}

export function SetupCard({ setup, isDefault }: Props) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const usageText = useUsageText(setup.id);
  return (
    <Card
      title={setup.name}
      leading={
        <View aria-hidden>
          <Svg width={72} height={96} viewBox="-5 -95 143 190">
            <BowShape bowType={setup.bowType} />
          </Svg>
        </View>
      }
      onPress={() => navigation.navigate('Setup', { setupId: setup.id })}
    >
      <View>
        <AppText variant="caption" color="mutedText">
          {joinParts(
            t(`common.bowTypes.${setup.bowType}`),
            setup.drawWeightLb !== null &&
              formatQuantity(setup.drawWeightLb, t('common.units.lb')),
          )}
        </AppText>
        <AppText variant="caption" color="mutedText">
          {usageText}
        </AppText>
      </View>
      {isDefault && (
        <AppText variant="chip" color="accent">
          {t('garage.isDefault')}
        </AppText>
      )}
    </Card>
  );
}
