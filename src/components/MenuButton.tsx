import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useTranslation } from 'react-i18next';
import { IconButton } from './IconButton';

interface Props {
  onPress(): unknown;
}

/** The header button that opens a screen's menu. */
export function MenuButton({ onPress }: Props) {
  const { t } = useTranslation();
  return (
    <IconButton
      icon={Ellipsis}
      label={t('common.moreActions')}
      onPress={onPress}
    />
  );
}
