import Globe from 'lucide-react-native/icons/globe';
import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { AppText } from '../../../components/AppText';
import { ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';

const HELPLINES = [
  { region: 'northAmerica', icon: Phone, url: 'tel:988' },
  { region: 'ukAndIreland', icon: Phone, url: 'tel:116123' },
  { region: 'australia', icon: Phone, url: 'tel:131114' },
  { region: 'elsewhere', icon: Globe, url: 'https://findahelpline.com' },
] as const;

export function HelpScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('mental.help.title')}>
      <AppText>{t('mental.help.introduction')}</AppText>
      <Notice tone="warning" message={t('mental.help.emergency')} />
      {HELPLINES.map(({ region, icon, url }) => (
        <ListRow
          key={region}
          icon={icon}
          title={t(`mental.help.lines.${region}.title`)}
          subtitle={t(`mental.help.lines.${region}.subtitle`)}
          onPress={() => Linking.openURL(url)}
        />
      ))}
    </Screen>
  );
}
