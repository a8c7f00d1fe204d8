import { useLingui } from '@lingui/react/macro';
import ListPlus from 'lucide-react-native/icons/list-plus';
import { type ReactNode, useState } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';

import { DurationInput } from '@/ui/duration-input';
import { FieldRow } from '@/ui/field-row';
import { Row } from '@/ui/row';
import { RowError } from '@/ui/row-error';
import { Section } from '@/ui/section';
import { PlainInput } from '@/ui/text-field';
import { SPACE } from '@/ui/theme';
import { BLOCK_NAMES } from '@/words/block-names';

import { Sheet, useSheet } from './sheet';
import { areStartingBlocks, newBlock } from './starting-values';
import type { TimerForm } from './timer-form';
import { blocksFromList, type ListProblems, listProblems, type TypedList } from './typed-list';
import type { Blocks } from './use-blocks';

const EXAMPLES = [BLOCK_NAMES.squats, BLOCK_NAMES.pushUps, BLOCK_NAMES.plank];

/**
 * A row whose sheet adds a whole list of blocks. In a new timer they replace the two untouched
 * blocks that it came with. The typed names are part of the form, so the draft keeps them too.
 */
export function AddSeveral({ form, blocks }: { form: TimerForm; blocks: Blocks }): ReactNode {
  const { t, i18n } = useLingui();
  const sheet = useSheet();
  const [problems, setProblems] = useState<ListProblems>({});
  const { field: names } = useController({ control: form.control, name: 'namesToAdd' });
  const [lengths, setLengths] = useState({
    durationSec: newBlock('work', i18n).durationSec,
    restSec: newBlock('rest', i18n).durationSec,
  });
  const list: TypedList = { ...lengths, names: names.value ?? '' };

  function changeNames(text: string): void {
    names.onChange(text);
    setProblems({ ...problems, names: undefined });
  }

  function changeLength(key: keyof typeof lengths, seconds: number): void {
    setLengths({ ...lengths, [key]: seconds });
    setProblems({ ...problems, [key]: undefined });
  }

  function add(): void {
    Keyboard.dismiss();
    const replaces = areStartingBlocks(form.getValues('routine.blocks'), i18n);
    const found = listProblems(list, replaces ? 0 : blocks.ids.length, i18n);
    setProblems(found);
    if (Object.values(found).some(Boolean)) return;

    if (replaces) blocks.replaceAll(blocksFromList(list, i18n));
    else blocks.insert(blocks.ids.length, blocksFromList(list, i18n));
    names.onChange('');
    sheet.close();
  }

  function lengthRow(key: keyof typeof lengths, title: string): ReactNode {
    return (
      <FieldRow title={title} error={problems[key]}>
        <DurationInput
          title={title}
          durationSec={list[key]}
          onChange={(seconds) => changeLength(key, seconds)}
          error={problems[key]}
        />
      </FieldRow>
    );
  }

  return (
    <>
      <Row icon={ListPlus} tone="accent" title={t`Add several…`} onPress={sheet.open} />
      {sheet.isOpen && (
        <Sheet title={t`Blocks`} action={{ label: t`Add`, onPress: add }} onClose={sheet.close}>
          <Section footer={t`For no rests, enter 00:00.`}>
            {lengthRow('durationSec', t`Each block`)}
            {lengthRow('restSec', t`Rest after each`)}
          </Section>
          <Section title={t`Names, one on each line`}>
            <View>
              <PlainInput
                multiline
                label={t`Names, one on each line`}
                placeholder={[...EXAMPLES.map((name) => t(name)), '…'].join('\n')}
                value={list.names}
                onChangeText={changeNames}
                error={problems.names}
                style={styles.names}
              />
              {problems.names && <RowError message={problems.names} />}
            </View>
          </Section>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  names: {
    height: 260,
    paddingHorizontal: SPACE.l,
    paddingVertical: SPACE.m,
    textAlignVertical: 'top',
  },
});
