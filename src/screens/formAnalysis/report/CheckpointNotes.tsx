import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import EyeOff from 'lucide-react-native/icons/eye-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type {
  Checkpoint,
  FormAnalysis,
  FormNote,
} from '../../../../core/formAnalysis';
import {
  isSnapShotNote,
  listPartialCheckpoints,
} from '../../../../core/formReplay';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Tappable } from '../../../components/Tappable';
import { formatFormNote } from '../../../format/formNotes';
import { createThemedStyles, RADIUS, SPACING } from '../../../theme';

export function isFaultNote(note: FormNote): boolean {
  return note.kind === 'measurement'
    ? note.verdict !== 'good'
    : isSnapShotNote(note);
}

function getNoteIcon(note: FormNote) {
  if (isFaultNote(note))
    return { icon: TriangleAlert, color: 'warning' } as const;
  return note.kind === 'measurement'
    ? ({ icon: CircleCheck, color: 'success' } as const)
    : ({ icon: EyeOff, color: 'mutedText' } as const);
}

function NoteText({ note }: { note: FormNote }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { title, finding, reference, reason, advice } = formatFormNote(note);
  return (
    <View style={styles.note}>
      <View style={styles.noteTitle}>
        <Icon {...getNoteIcon(note)} size={18} />
        <AppText variant="button" style={styles.fill}>
          {title}
        </AppText>
      </View>
      <AppText>{finding}</AppText>
      {reference !== null && (
        <AppText variant="caption" color="mutedText">
          {`${reference}. ${reason}`}
        </AppText>
      )}
      <AppText>
        <AppText variant="button">{t('formAnalysis.report.advice')}</AppText>
        {advice}
      </AppText>
    </View>
  );
}

interface Props extends PropsWithChildren {
  checkpoint: Checkpoint;
  analysis: FormAnalysis;
  isPriority: boolean;
  isInitiallyExpanded: boolean;
}

/** A checkpoint's notes and `children`, in a collapsible card. */
export function CheckpointNotes({
  checkpoint,
  analysis,
  isPriority,
  isInitiallyExpanded,
  children,
}: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  const notes = analysis.notes.filter(note => note.checkpoint === checkpoint);
  const faultCount = notes.filter(isFaultNote).length;

  function getSubtitle() {
    if (isPriority) return t('formAnalysis.report.priority');
    if (notes.some(isSnapShotNote)) return t('formAnalysis.release.noHold');
    if (analysis.scores[checkpoint] === null)
      return t('formAnalysis.report.howToFilm');
    return listPartialCheckpoints(notes).includes(checkpoint)
      ? t('formAnalysis.report.partialFaults', { count: faultCount })
      : t('formAnalysis.report.faults', { count: faultCount });
  }

  return (
    <View style={styles.card}>
      <Tappable
        isRepeatable
        aria-expanded={isExpanded}
        style={styles.header}
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <View style={styles.fill}>
          <AppText variant="heading">
            {t(`formAnalysis.checkpoints.${checkpoint}`)}
          </AppText>
          <AppText
            variant="caption"
            color={isPriority ? 'warning' : 'mutedText'}
          >
            {getSubtitle()}
          </AppText>
        </View>
        <Icon icon={isExpanded ? ChevronUp : ChevronDown} />
      </Tappable>
      {isExpanded &&
        notes.map((note, index) => <NoteText key={index} note={note} />)}
      {isExpanded && children}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: { borderRadius: RADIUS.default, backgroundColor: colors.surface },
  fill: { flex: 1, gap: 2 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  note: {
    gap: 6,
    marginHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderTopWidth: 1,
    borderColor: colors.divider,
  },
  noteTitle: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
}));
