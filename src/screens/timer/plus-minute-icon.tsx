import type { ReactNode } from 'react';

import { Text } from '@/ui/text';

/** No picture says "one more minute" as plainly as the figure does. */
export function PlusMinuteIcon({ color }: { color: string }): ReactNode {
  return (
    <Text allowFontScaling={false} style={{ color, fontSize: 15, fontWeight: '600' }}>
      +1:00
    </Text>
  );
}
