import { useTranslation } from 'react-i18next';
import { useToast } from '../../components/overlays/ToastContext';
import { useAccount, useProfile } from '../../data/contexts';
import { useLinks } from '../../data/links/linkQueries';

export function useCoachingSwitch() {
  const { t } = useTranslation();
  const { store } = useAccount();
  const profile = useProfile();
  const showToast = useToast();
  const hasStudents = useLinks('student').length > 0;

  return {
    value: profile.role === 'coach',
    onChange: (isCoach: boolean) =>
      hasStudents && !isCoach
        ? showToast({ message: t('academy.coaching.hasStudents') })
        : store.updateRecord('profile', profile, {
            role: isCoach ? 'coach' : 'archer',
          }),
  };
}
