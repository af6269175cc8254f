import { AppText } from './AppText';

type SectionLabelProps = { children: string };

export function SectionLabel({ children }: SectionLabelProps) {
  return (
    <AppText role="heading" aria-level={2} variant="section" tone="secondary" className="px-1 pb-3 pt-1">
      {children}
    </AppText>
  );
}
