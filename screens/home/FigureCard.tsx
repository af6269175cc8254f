import { AppText, type Tone } from '@/components/design-system/AppText';
import { FadedCard } from '@/components/design-system/Card';
import type { Icon } from '@/components/design-system/Glyph';
import { IconDisc } from '@/components/design-system/IconDisc';

type FigureCardProps = { icon: Icon; tone?: Tone; figure: string; caption: string };

export function FigureCard({ icon, tone, figure, caption }: FigureCardProps) {
  return (
    <FadedCard className="grow items-center gap-1">
      <IconDisc icon={icon} tone={tone} size={44} />
      <AppText variant="title">{figure}</AppText>
      <AppText variant="section" tone="secondary" className="text-center">
        {caption}
      </AppText>
    </FadedCard>
  );
}
