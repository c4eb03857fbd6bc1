import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { parseCalendarDate } from '../../../../core/calendarDate';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Tappable, type TapProps } from '../../../components/Tappable';
import { joinParts } from '../../../format/text';
import { createThemedStyles, MIN_TOUCH_SIZE, RADIUS } from '../../../theme';
import { DAY_MARKERS, type DayMarker } from './dayMarkers';
import { formatLongDay } from './planText';

const MARKER_SIZE = 14;

interface Props extends TapProps {
  date: string;
  marker: DayMarker | undefined;
  isToday: boolean;
  isSelected: boolean;
}

export function CalendarDay({
  date,
  marker,
  isToday,
  isSelected,
  ...tapProps
}: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Tappable
      {...tapProps}
      role="radio"
      aria-checked={isSelected}
      aria-label={joinParts(
        formatLongDay(date),
        isToday && t('common.today'),
        marker && t(`training.plan.markers.${marker}`),
      )}
      isRepeatable
      style={[
        styles.day,
        isToday && styles.today,
        isSelected && styles.selected,
      ]}
    >
      <AppText
        variant={marker ? 'number' : 'stats'}
        color={isSelected ? 'onPrimary' : 'text'}
        maxFontSizeMultiplier={1.3}
      >
        {parseCalendarDate(date).getDate()}
      </AppText>
      <View style={styles.marker}>
        {marker && (
          <Icon
            icon={DAY_MARKERS[marker].icon}
            color={isSelected ? 'onPrimary' : DAY_MARKERS[marker].color}
            size={MARKER_SIZE}
          />
        )}
      </View>
    </Tappable>
  );
}

const useStyles = createThemedStyles(colors => ({
  day: {
    flexGrow: 1,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 1,
    borderRadius: RADIUS.default,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  today: { borderColor: colors.accent },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  marker: { height: MARKER_SIZE },
}));
