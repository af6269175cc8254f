import { View } from 'react-native';
import { useTranslate } from '@/hooks/useTranslate';
import { RowGroup } from './RowGroup';

type SkeletonRowsProps = { count?: number; className?: string };

export function SkeletonRows({ count = 5, className }: SkeletonRowsProps) {
  const t = useTranslate();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} className={className}>
      <RowGroup>
        {Array.from({ length: count }, (_, index) => (
          <View key={index} className="flex-row items-center gap-3 px-4 py-3">
            <View className="h-10 w-10 rounded-full bg-inset" />
            <View className="flex-1 gap-2">
              <View className="h-3 w-2/5 rounded-full bg-inset" />
              <View className="h-3 w-3/4 rounded-full bg-inset" />
            </View>
          </View>
        ))}
      </RowGroup>
    </View>
  );
}
