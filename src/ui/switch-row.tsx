import type { ReactNode } from 'react';
import { Switch } from 'react-native';

import { RowContent } from './row';
import { useTheme } from './theme';

interface Props {
  title: string;
  detail?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  /** Before the switch. */
  children?: ReactNode;
}

export function SwitchRow({ title, detail, value, onChange, children }: Props): ReactNode {
  const theme = useTheme();
  return (
    <RowContent title={title} detail={detail}>
      {children}
      <Switch
        // Unlike a View, a Switch doesn't turn aria-label into this, and the phone reads only this.
        accessibilityLabel={title}
        value={value}
        onValueChange={onChange}
        trackColor={{ true: theme.accent, false: theme.separator }}
        thumbColor="#FFFFFF"
        style={{ alignSelf: 'center' }}
      />
    </RowContent>
  );
}
