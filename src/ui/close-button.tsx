import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';

import { IconButton } from './icon-button';

/** For the header of a sheet's first screen. */
export function CloseButton(): ReactNode {
  const { t } = useLingui();
  return <IconButton label={t`Close`} icon={X} onPress={router.back} />;
}
