import ChevronUp from 'lucide-react-native/icons/chevron-up';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type {
  TuningLog,
  TuningStepKey,
} from '../../../../core/protocol/entities/garage';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { Tappable } from '../../../components/Tappable';
import { useAccount } from '../../../data/contexts';
import { saveTuningLog } from '../../../data/garage/tuningLogs';
import { createThemedStyles, MIN_TOUCH_SIZE, SPACING } from '../../../theme';
import { NoteEditor } from './NoteEditor';

interface Props {
  title: string;
  text: string;
  stepKey: TuningStepKey;
  log: TuningLog | undefined;
}

/** A step of a guide, with one setup's checkmark and note. */
export function StepCard({ title, text, stepKey, log }: Props) {
  const { t } = useTranslation();
  const { store } = useAccount();
  const styles = useStyles();
  const [isEditing, setIsEditing] = useState(false);
  const { done = false, note = '' } = log ?? {};

  return (
    <Card>
      <View style={styles.header}>
        <Tappable
          role="checkbox"
          aria-label={title}
          aria-checked={done}
          style={styles.checkbox}
          onPress={() => saveTuningLog(store, stepKey, { done: !done })}
        >
          <Icon
            icon={done ? SquareCheck : Square}
            color={done ? 'success' : 'mutedText'}
            size={24}
          />
          <AppText variant="button" style={styles.title}>
            {title}
          </AppText>
        </Tappable>
        <IconButton
          icon={isEditing ? ChevronUp : NotebookPen}
          color="accent"
          label={
            isEditing
              ? t('common.done')
              : t('garage.tuning.editNote', { step: title })
          }
          onPress={() => setIsEditing(!isEditing)}
        />
      </View>
      <AppText color="mutedText">{text}</AppText>
      {isEditing && (
        <NoteEditor
          initialNote={note}
          onSave={newNote => saveTuningLog(store, stepKey, { note: newNote })}
        />
      )}
      {!isEditing && note !== '' && (
        <View style={styles.note}>
          <AppText>{note}</AppText>
        </View>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  // The touch targets extend into the card's padding.
  header: {
    flexDirection: 'row',
    marginVertical: -SPACING.sm,
    marginRight: -SPACING.sm,
  },
  checkbox: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  title: { flex: 1 },
  note: {
    paddingLeft: SPACING.md,
    borderLeftWidth: 2,
    borderColor: colors.accent,
  },
}));
