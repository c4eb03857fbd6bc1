import CircleCheck from 'lucide-react-native/icons/circle-check';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CircularProgress } from 'react-native-circular-progress';
import type { Routine } from '../../../../core/protocol/entities/mental';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { EqualColumns } from '../../../components/EqualColumns';
import { Screen } from '../../../components/Screen';
import { ScreenLoader } from '../../../components/ScreenLoader';
import { createRoutineQuery } from '../../../data/mental/mentalQueries';
import { useHaptics } from '../../../data/useHaptics';
import { useAppNavigation, useRouteParams } from '../../../navigation/hooks';
import { useKeepAwake } from '../../../platform/useKeepAwake';
import { SPACING, useTheme } from '../../../theme';

export function RehearsalScreen() {
  const { t } = useTranslation();
  const { routineId } = useRouteParams<'Rehearsal'>();
  const title = t('mental.routines.rehearse');
  return (
    <ScreenLoader title={title} query={createRoutineQuery(routineId)}>
      {routine =>
        routine ? (
          <Rehearsal {...routine} />
        ) : (
          <Screen title={title}>
            <EmptyState icon={SearchX} title={t('mental.rehearsal.missing')} />
          </Screen>
        )
      }
    </ScreenLoader>
  );
}

function Rehearsal({ name, steps }: Routine) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useAppNavigation();
  const triggerHaptic = useHaptics();
  const [stepIndex, setStepIndex] = useState(0);
  useKeepAwake();

  function advanceStep() {
    triggerHaptic(stepIndex === steps.length - 1 ? 'success' : 'tap');
    setStepIndex(stepIndex + 1);
  }

  if (stepIndex >= steps.length) {
    return (
      <Screen
        title={name}
        footer={
          <EqualColumns>
            <Button
              variant="secondary"
              label={t('mental.rehearsal.again')}
              onPress={() => setStepIndex(0)}
            />
            <Button label={t('common.done')} onPress={navigation.goBack} />
          </EqualColumns>
        }
      >
        <EmptyState
          icon={CircleCheck}
          title={t('mental.rehearsal.finishedTitle')}
          message={t('mental.rehearsal.finishedMessage')}
        />
      </Screen>
    );
  }

  return (
    <Screen
      title={name}
      footer={
        <EqualColumns>
          <Button
            variant="secondary"
            label={t('mental.rehearsal.previous')}
            isDisabled={stepIndex === 0}
            onPress={() => setStepIndex(stepIndex - 1)}
          />
          <Button label={t('mental.rehearsal.next')} onPress={advanceStep} />
        </EqualColumns>
      }
    >
      <View style={styles.step}>
        <CircularProgress
          size={140}
          width={8}
          rotation={0}
          fill={(100 * (stepIndex + 1)) / steps.length}
          tintColor={colors.accent}
          backgroundColor={colors.divider}
        >
          {() => (
            <>
              <AppText variant="total">{stepIndex + 1}</AppText>
              <AppText variant="caption" color="mutedText">
                {t('mental.rehearsal.stepTotal', { total: steps.length })}
              </AppText>
            </>
          )}
        </CircularProgress>
        <AppText
          aria-live="polite"
          variant="title"
          isCentered
          style={styles.stepText}
        >
          {steps[stepIndex]}
        </AppText>
        <AppText color="mutedText" isCentered>
          {t('mental.rehearsal.hint')}
        </AppText>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  step: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xl,
    padding: SPACING.lg,
  },
  stepText: { minHeight: 82, maxWidth: '100%' },
});
