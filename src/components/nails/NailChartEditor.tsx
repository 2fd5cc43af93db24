import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { useNailEditor } from '@/hooks/nails/useNailEditor';
import { useNailHistory } from '@/hooks/nails/useNailHistory';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useFeedback } from '@/hooks/useFeedback';
import { useFormats } from '@/hooks/useFormats';
import { useColumnWidth } from '@/hooks/useLayout';
import { usePerform } from '@/hooks/usePerform';
import { useSalon } from '@/hooks/useSalon';
import { deleteNailChart, saveNailChart } from '@/rules/nails/chart';
import { chartOf } from '@/rules/nails/history';
import { BARE_SET } from '@/rules/nails/sets';
import type { Booking } from '@/types/booking';
import type { Client } from '@/types/client';
import type { NailChart } from '@/types/nailChart';
import { dayOf } from '@/utils/days';

import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';
import { useScrollToFocusedInput } from '../form/useScrollToFocusedInput';
import { goBack } from '../layout/goBack';
import { Screen } from '../layout/Screen';
import { NailPicker } from './NailPicker';
import { NailTools } from './NailTools';
import { RecurringTroubleNotes } from './RecurringTroubleNotes';
import { TipSizesCard } from './TipSizesCard';

/** Crops the drawing at the wrists, which leaves room for the whole colour panel. */
const HANDS_ASPECT_RATIO = 1.5;

export function NailChartEditor({ booking, client }: { booking: Booking; client: Client }) {
  const { t } = useTranslation();
  const { date } = useFormats();
  const { showSuccess, showError } = useFeedback();
  const handsHeight = useColumnWidth() / HANDS_ASPECT_RATIO;
  const scrollProps = useScrollToFocusedInput();
  const perform = usePerform();
  const saved = useSalon((salon) => chartOf(salon, booking));
  const { lastChart, recurring } = useNailHistory(client.id, booking);
  // A client's colour changes with every visit, and her shape and length seldom do.
  const editor = useNailEditor(saved ?? { ...(lastChart ?? BARE_SET), nails: BARE_SET.nails });
  const allowLeaving = useDiscardGuard(editor.isDirty);

  function leave() {
    allowLeaving();
    goBack();
  }

  async function save() {
    const outcome = await perform(saveNailChart, { ...editor.set, bookingId: booking.id });
    if (!outcome.ok) return showError(t('common.errors.missing'));
    showSuccess(t('nails.saved'));
    leave();
  }

  async function remove(chart: NailChart) {
    await perform(deleteNailChart, chart.id);
    const undo = { label: t('common.undo'), onPress: () => perform(saveNailChart, chart) };
    showSuccess(t('nails.deleted'), undo);
    leave();
  }

  return (
    <Screen
      title={t('nails.title')}
      subtitle={`${client.name} · ${date(dayOf(booking.start))}`}
      scrolls={false}
      actions={
        saved && (
          <IconButton
            icon="trash-can-outline"
            tone="danger"
            label={t('nails.delete')}
            onPress={() => remove(saved)}
          />
        )
      }
      footer={
        <View className="flex-row gap-2">
          {lastChart && (
            <Button
              compact
              variant="tinted"
              className="flex-1"
              label={t('nails.sameAsLast')}
              onPress={() => editor.repeat(lastChart)}
            />
          )}
          <Button className="flex-1" label={t('common.save')} onPress={save} />
        </View>
      }
    >
      {/* Outside the ScrollView, so that every change is visible. The keyboard crops it further. */}
      <View
        className="max-h-[42%] overflow-hidden border-b border-line bg-card"
        style={{ height: handsHeight }}
      >
        <NailPicker set={editor.set} selected={editor.selected} onTap={editor.tap} />
      </View>
      <ScrollView {...scrollProps} keyboardShouldPersistTaps="handled">
        <View className="gap-3 px-4 pb-4 pt-1">
          <NailTools editor={editor} />
          <RecurringTroubleNotes troubles={recurring} />
          <TipSizesCard client={client} />
        </View>
      </ScrollView>
    </Screen>
  );
}
