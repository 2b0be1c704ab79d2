import { type ReactElement, useState } from 'react';
import { Pressable, View } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';

import { Button, Dialog, RowGroup, Section, SwitchRow, Text } from '@/shared/ui';

import { SCENARIOS, useScenarioStore } from '../scenario.store';
import { ScheduledReminders } from './scheduled-reminders';

export function SampleDataControl(): ReactElement {
  const [open, setOpen] = useState(false);
  const scenarios = useScenarioStore();
  const close = (): void => setOpen(false);

  return (
    <View
      role="complementary"
      className="absolute right-20"
      style={{ top: initialWindowMetrics?.insets.top ?? 0 }}
    >
      <Pressable role="button" onPress={() => setOpen(true)} className="h-6 active:opacity-70">
        <Text variant="tiny" tone="muted" className="rounded-b-tile bg-raised px-3 py-0.5">
          Sample data
        </Text>
      </Pressable>
      {open && (
        <Dialog title="Sample data" onClose={close}>
          <Text variant="title" role="heading">
            Sample data
          </Text>
          <Text tone="muted">
            Streets, dates, drop-off points and photo answers are made up in this build. The sorting
            guide is real.
          </Text>
          <Button label="Done" onPress={close} />
          <Section title="Scenarios">
            <RowGroup>
              {SCENARIOS.map(({ id, label }) => (
                <SwitchRow
                  key={id}
                  title={label}
                  value={scenarios[id] ?? false}
                  onChange={(on) => useScenarioStore.setState({ [id]: on })}
                />
              ))}
            </RowGroup>
          </Section>
          <ScheduledReminders onTap={close} />
        </Dialog>
      )}
    </View>
  );
}
