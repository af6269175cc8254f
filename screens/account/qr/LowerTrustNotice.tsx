import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import X from 'lucide-react-native/icons/x';
import { Banner } from '@/components/design-system/Banner';
import { IconButton } from '@/components/design-system/IconButton';
import { useServices } from '@/contexts/ServicesContext';
import { useSignInState } from '@/hooks/account/useSignInState';
import { useTranslate } from '@/hooks/useTranslate';

export function LowerTrustNotice() {
  const t = useTranslate();
  const { account } = useServices();
  if (!useSignInState().lowerTrust) return null;

  const dismiss = () => account.store.setState({ lowerTrust: false });
  return (
    <Banner
      flush
      icon={ShieldAlert}
      tone="external"
      message={t('qrLogin.lowerTrust')}
      action={<IconButton icon={X} tone="external" label={t('common.dismiss')} onPress={dismiss} />}
    />
  );
}
