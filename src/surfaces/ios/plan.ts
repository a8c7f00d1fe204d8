import type { EpochMs } from '@/core/time';

import type { Snapshot } from '../snapshot';
import { timerI18n } from '../timer-i18n';
import { activityPlan, type ActivityPlan } from './activity';
import { type TimelineStep, widgetTimeline } from './timeline';

/** What Swift is to store and show. `targets/widget/_shared/SurfacesPlan.swift` decodes it. */
export interface SurfacesPlan {
  /** Swift keeps the snapshot as text, and reads only `changedAt`, to refuse an older one. */
  stored: { snapshot: string; changedAt: EpochMs };
  timeline: TimelineStep[];
  activity?: ActivityPlan;
}

export function surfacesPlan(snapshot: Snapshot, now: EpochMs): SurfacesPlan {
  const i18n = timerI18n(snapshot.locale);
  return {
    stored: { snapshot: JSON.stringify(snapshot), changedAt: snapshot.changedAt },
    timeline: widgetTimeline(snapshot, now, i18n),
    activity: activityPlan(snapshot, now, i18n),
  };
}
