import type { ReactElement } from 'react';

import { Face, type FaceProps } from './face';
import { FaceBackdrop } from './face-backdrop';

const MARGIN_SHARE = 0.1;

/** A face on its backdrop, for thumbnails and live previews. */
export function FacePreview({
  appearance,
  reading,
  width,
  height,
}: Omit<FaceProps, 'hundredths' | 'isCompact'>): ReactElement {
  const padding = Math.round(Math.min(width, height) * MARGIN_SHARE);
  return (
    <FaceBackdrop appearance={appearance} style={{ width, height, padding }}>
      <Face
        isCompact
        appearance={appearance}
        reading={reading}
        width={width - 2 * padding}
        height={height - 2 * padding}
      />
    </FaceBackdrop>
  );
}
