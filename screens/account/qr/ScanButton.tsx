import { useRouter } from 'expo-router';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { IconButton } from '@/components/design-system/IconButton';
import { useTranslate } from '@/hooks/useTranslate';

export function ScanButton() {
  const t = useTranslate();
  const router = useRouter();
  return <IconButton icon={ScanLine} label={t('qrLogin.title')} onPress={() => router.navigate('/qr-login')} />;
}
