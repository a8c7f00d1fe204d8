import { useLingui } from '@lingui/react/macro';
import { useLocalSearchParams } from 'expo-router';
import Unlink from 'lucide-react-native/icons/unlink';
import { type ReactNode, useEffect } from 'react';

import { forgetReceivedLink } from '@/state/received-link';
import { useApp } from '@/state/use-app';
import { MessagePage } from '@/ui/message-page';
import { PageWithActions } from '@/ui/page-with-actions';

import { ReceiveButtons } from './receive-buttons';
import { receivedTimer } from './received-timer';
import { TimerDetails } from './timer-details';

/** `/receive?link=…`, where the viewer's "Open in app" leads. */
export function ReceiveScreen(): ReactNode {
  const app = useApp();
  const { t, i18n } = useLingui();
  const link = String(useLocalSearchParams().link);
  const timer = receivedTimer(link, i18n);
  const title = t`Shared timer`;

  // Once the sheet has been closed, the next launch doesn't bring it back.
  useEffect(() => () => forgetReceivedLink(app), [app]);

  if (!timer) {
    return (
      <MessagePage
        title={title}
        icon={Unlink}
        heading={t`Link invalid`}
        detail={t`Check that the whole link was copied, or ask for a new one.`}
      />
    );
  }
  // A second link reuses this screen. The key makes it start afresh, unsaved and scrolled to the top.
  return (
    <PageWithActions
      key={link}
      title={title}
      actions={<ReceiveButtons link={link} timer={timer} />}
    >
      <TimerDetails timer={timer} />
    </PageWithActions>
  );
}
