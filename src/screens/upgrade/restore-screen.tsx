import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { router, Stack } from 'expo-router';
import { type ReactNode, useEffect, useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { parseUnlockCode } from '@/core/unlock-code';
import type { RestoreOutcome } from '@/state/purchase';
import { useApp } from '@/state/use-app';
import { Button } from '@/ui/button';
import { usePageStyle } from '@/ui/page';
import { Section } from '@/ui/section';
import { TextField } from '@/ui/text-field';
import { SPACE } from '@/ui/theme';

import { StatusMessage, WaitingForStore } from './store-status';
import { useStoreRequest } from './use-store-request';

/** Keeps the field's error above the keyboard too. */
const ERROR_ROOM = 64;

const TYPING_ERRORS = {
  wrongLength: msg`An unlock code has 20 letters and digits.`,
  wrongCharacter: msg`An unlock code has only digits and the letters A to Z, without U.`,
};

const RESTORE_ERRORS: Partial<Record<RestoreOutcome, MessageDescriptor>> = {
  notPaid: msg`No purchase has this code. Check it for typing mistakes.`,
  refunded: msg`The purchase with this code was refunded.`,
  cannotSave: msg`This phone can’t save a purchase right now. Free some space, or restart the app.`,
};

export function RestoreScreen(): ReactNode {
  const { purchase } = useApp();
  const { t } = useLingui();
  const pageStyle = usePageStyle();
  const request = useStoreRequest<RestoreOutcome>();
  const [typed, setTyped] = useState('');
  const [typingError, setTypingError] = useState<MessageDescriptor>();
  const error = typingError ?? (request.answer && RESTORE_ERRORS[request.answer]);
  const unlockedMessage = t`Pro is unlocked`;

  useEffect(() => {
    if (request.answer !== 'unlocked') return;
    AccessibilityInfo.announceForAccessibility(unlockedMessage);
    router.back();
  }, [request.answer, unlockedMessage]);

  function changeText(text: string): void {
    setTyped(text);
    setTypingError(undefined);
    request.reset();
  }

  function restore(): void {
    const { token, problem } = parseUnlockCode(typed);
    if (problem) setTypingError(TYPING_ERRORS[problem]);
    else request.send((signal) => purchase.restore(token, signal));
  }

  return (
    <KeyboardAwareScrollView
      bottomOffset={ERROR_ROOM}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={pageStyle}
    >
      <Stack.Screen options={{ title: t`Restore purchase` }} />
      <Section
        footer={t`You were given the code after paying. It is also in Settings on any phone that has your Pro.`}
      >
        <View style={styles.field}>
          <TextField
            label={t`Unlock code`}
            placeholder="XXXX-XXXX-XXXX-XXXX-XXXX"
            value={typed}
            error={error && t(error)}
            onChangeText={changeText}
            onSubmitEditing={restore}
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
            autoFocus
            keyboardType="ascii-capable"
            returnKeyType="go"
            style={styles.code}
          />
        </View>
      </Section>
      {request.status === 'failed' && (
        <StatusMessage tone="danger" message={t`Store unavailable, try later`} />
      )}
      {request.answer === 'alreadyUnlocked' && (
        <StatusMessage
          tone="secondary"
          message={t`This phone already has Pro, and keeps its own code.`}
        />
      )}
      {request.status === 'waiting' ? (
        <WaitingForStore onCancel={request.reset} />
      ) : (
        <Button label={t`Restore`} onPress={restore} />
      )}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  field: { padding: SPACE.l },
  // So that a whole code shows on the narrowest phone.
  code: { fontSize: 15, paddingHorizontal: SPACE.s },
});
