import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { usePalette } from '@/contexts/PaletteContext';
import { classes } from '@/lib/classes';

export function Card({ className, ...props }: ViewProps) {
  return <View className={classes('rounded-card bg-card p-4 shadow-resting', className)} {...props} />;
}

type FadeProps = { diagonal?: boolean };

/** The faint gradient, laid behind its parent's content. */
export function Fade({ diagonal }: FadeProps) {
  const { colors } = usePalette();
  return (
    <LinearGradient
      colors={[colors.card, colors['card-fade']]}
      start={{ x: 0, y: 0 }}
      end={{ x: diagonal ? 1 : 0, y: 1 }}
      style={StyleSheet.absoluteFill}
    />
  );
}

export function FadedCard({ className, children, ...props }: ViewProps) {
  return (
    <Card className={classes('overflow-hidden', className)} {...props}>
      <Fade diagonal />
      {children}
    </Card>
  );
}

type StripedCardProps = ViewProps & { color: string };

/** For dated things, in their calendar's colour. */
export function StripedCard({ color, className, ...props }: StripedCardProps) {
  return <Card className={classes('border-l-4', className)} style={{ borderLeftColor: color }} {...props} />;
}
