import { type ReactElement, useState } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { Button } from '@/components/base/Button';
import { Field } from '@/components/base/Field';
import { Icon } from '@/components/base/Icon';
import { Sheet } from '@/components/base/Sheet';
import { WrappingRow } from '@/components/base/WrappingRow';
import { THEMES } from '@/theme/theme';

import { billingControls } from './controls/billingControls';
import { dataControls } from './controls/dataControls';
import type { DevContext, DevControl } from './controls/DevControl';
import { journalControls } from './controls/journalControls';
import { notificationControls } from './controls/notificationControls';
import { scannerControls } from './controls/scannerControls';
import { scheduleControls } from './controls/scheduleControls';
import { storageControls } from './controls/storageControls';

const CONTROL_GROUPS = [
  dataControls,
  billingControls,
  journalControls,
  notificationControls,
  scannerControls,
  scheduleControls,
  storageControls,
];

/** A handle on the left edge that opens the controls for the fakes. */
export function DevPanel({ context }: { context: DevContext }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  async function runControl(control: DevControl): Promise<void> {
    await control.run(context);
    setIsOpen(false);
  }

  return (
    <>
      <Pressable
        role="button"
        aria-label="Developer controls"
        hitSlop={12}
        onPress={() => setIsOpen(true)}
        style={styles.handle}
      >
        <Icon name="construct" size={12} color="onFill" />
      </Pressable>
      {isOpen && (
        <SafeAreaProvider style={StyleSheet.absoluteFill}>
          <Sheet isVisible title="Developer controls" onClose={() => setIsOpen(false)}>
            {CONTROL_GROUPS.map(({ title, controls }) => (
              <Field key={title} label={title}>
                <WrappingRow>
                  {controls.map((control) => (
                    <Button
                      key={control.label}
                      label={control.label}
                      variant="secondary"
                      size="small"
                      onPress={() => void runControl(control)}
                    />
                  ))}
                </WrappingRow>
              </Field>
            ))}
          </Sheet>
        </SafeAreaProvider>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  handle: {
    position: 'absolute',
    top: '45%',
    left: 0,
    alignItems: 'center',
    justifyContent: 'center',
    width: 18,
    height: 48,
    borderTopRightRadius: 9,
    borderBottomRightRadius: 9,
    backgroundColor: THEMES.light.colors.scrim,
  },
});
