/** Android has a volume for each stream. */
export type AudioStream = 'alarm' | 'media';

export interface AudioOutput {
  hasHeadphones: boolean;
  /** Zero when media is muted. */
  mediaVolume: number;
}

/**
 * The app plays at the alarm volume, so that it is heard with media muted. An alarm also comes out
 * of the loudspeaker, so someone who is listening on headphones gets the media stream instead.
 */
export function audioStreamFor({ hasHeadphones, mediaVolume }: AudioOutput): AudioStream {
  return hasHeadphones && mediaVolume > 0 ? 'media' : 'alarm';
}
