import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';

import { useEditorDrafts } from '@/state/editor-drafts';
import { Row } from '@/ui/row';
import { Section } from '@/ui/section';

/** The work that was in the editor when the app was closed. */
export function Drafts(): ReactNode {
  const { t } = useLingui();
  const drafts = useEditorDrafts();
  if (drafts.length === 0) return null;
  return (
    <Section>
      {drafts.map(({ id, timer }) => (
        <Row
          key={id}
          icon={Pencil}
          title={timer.name.trim() || t`New timer`}
          detail={t`Unsaved changes`}
          opensScreen
          onPress={() => router.navigate({ pathname: '/editor', params: { id } })}
        />
      ))}
    </Section>
  );
}
