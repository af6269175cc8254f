import type { Translate } from '@/lib/i18n';
import type { DeviceName } from '@/types/account';

export function describeDevice(t: Translate, name: DeviceName) {
  const browser = name.browser ?? t('security.devices.unknownBrowser');
  return name.system ? t('security.devices.name', { browser, system: name.system }) : browser;
}
