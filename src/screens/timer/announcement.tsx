import { useAnnouncement } from '@/hooks/use-announcement';

/** Draws nothing. A screen reader says the message as it appears, and again when it changes. */
export function Announcement({ message }: { message: string }): null {
  useAnnouncement(message);
  return null;
}
