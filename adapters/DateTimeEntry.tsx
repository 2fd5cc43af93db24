import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Keyboard, Modal, StyleSheet, TouchableOpacity, View, Platform } from 'react-native';
import { Button } from 'react-native-paper';

import type { DateTimeEntryProps } from '@/services/dateTimeEntry';
import { dayOf, instantOf, wallClockOf } from '@/utils/days';

type Mode = DateTimeEntryProps['mode'];

const MONDAY = 1;

// Noon exists on every day, and no zone changed its clocks on this one.
const toInstant = (mode: Mode, value: string) =>
  instantOf(mode === 'date' ? `${value}T12:00` : `2024-01-15T${value}`);

const toValue = (mode: Mode, instant: Date) =>
  mode === 'date' ? dayOf(wallClockOf(instant)) : wallClockOf(instant).slice(-5);

export function DateTimeEntry(props: DateTimeEntryProps) {
  const { mode, value, onChange, appearance } = props;
  // Android has a dialog of its own; iOS has only the control, which is shown while there is a draft.
  const [draft, setDraft] = useState<Date>();
  const close = () => setDraft(undefined);

  function open() {
    Keyboard.dismiss();
    if (Platform.OS === 'ios') return setDraft(toInstant(mode, value));
    DateTimePickerAndroid.open({
      mode,
      value: toInstant(mode, value),
      firstDayOfWeek: MONDAY,
      onValueChange: (_event, instant) => onChange(toValue(mode, instant)),
    });
  }

  return (
    <>
      <TouchableOpacity
        // TouchableOpacity does not forward `role`.
        accessibilityRole="button"
        aria-label={props.label}
        aria-valuetext={props.valueText}
        activeOpacity={0.7}
        onPress={open}
      >
        {props.children}
      </TouchableOpacity>
      {draft && (
        <Modal transparent animationType="fade" onRequestClose={close}>
          <View style={[styles.scrim, { backgroundColor: appearance.scrim }]}>
            <View style={[styles.panel, { backgroundColor: appearance.surface }]}>
              <DateTimePicker
                mode={mode}
                value={draft}
                display={mode === 'date' ? 'inline' : 'spinner'}
                locale={props.locale}
                themeVariant={appearance.scheme}
                accentColor={appearance.accent}
                onValueChange={(_event, instant) => setDraft(instant)}
              />
              <View style={styles.actions}>
                <Button textColor={appearance.accent} onPress={close}>
                  {props.cancelLabel}
                </Button>
                <Button
                  mode="contained"
                  onPress={() => {
                    close();
                    onChange(toValue(mode, draft));
                  }}
                >
                  {props.doneLabel}
                </Button>
              </View>
            </View>
          </View>
        </Modal>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, justifyContent: 'flex-end', padding: 12, paddingBottom: 40 },
  panel: { alignItems: 'center', borderRadius: 16, padding: 12 },
  actions: { alignSelf: 'flex-end', flexDirection: 'row', gap: 8 },
});
