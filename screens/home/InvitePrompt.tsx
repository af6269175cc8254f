import { useRouter } from 'expo-router';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { AppText } from '@/components/design-system/AppText';
import { Button } from '@/components/design-system/Button';
import { FadedCard } from '@/components/design-system/Card';
import { useUser } from '@/contexts/WorkspaceContext';
import { useCanAdminister } from '@/hooks/account/useCanAdminister';
import { useTranslate } from '@/hooks/useTranslate';

/** The first step for an admin who is still alone in their company. */
export function InvitePrompt() {
  const t = useTranslate();
  const router = useRouter();
  const { companyName } = useUser();
  const canAdminister = useCanAdminister();

  if (!canAdminister) return null;
  return (
    <FadedCard className="gap-3">
      <AppText variant="lead">{t('home.invite.title')}</AppText>
      <AppText tone="secondary">{t('home.invite.message', { company: companyName })}</AppText>
      <Button
        icon={UserPlus}
        label={t('company.invite.title')}
        onPress={() => router.navigate('/admin?section=invitations')}
        className="self-start"
      />
    </FadedCard>
  );
}
