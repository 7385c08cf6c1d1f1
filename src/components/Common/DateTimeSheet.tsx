import { type ReactNode, useCallback, useEffect, useRef, useState } from 'react';
import { Platform, View } from 'react-native';

import BottomSheet from './BottomSheet';
import Button from './Button';
import { layout } from '../../config/theme';
import { useServices } from '../../hooks/Common/useServices';

interface DateTimeSheetProps {
  title: string;
  mode: 'date' | 'time';
  initialValue: Date;
  onChange: (value: Date) => void;
  onClose: () => void;
}

/** The platform's date or time picker. It is open for as long as it is mounted. */
export default function DateTimeSheet({
  title,
  mode,
  initialValue,
  onChange,
  onClose,
}: DateTimeSheetProps): ReactNode {
  const { DateTimePicker } = useServices();
  const [draft, setDraft] = useState(initialValue);
  // Android's dialog resets to `value` whenever a callback prop changes identity.
  const callbacks = useRef({ onChange, onClose });
  useEffect(() => {
    callbacks.current = { onChange, onClose };
  });
  const handleDismiss = useCallback(() => callbacks.current.onClose(), []);
  const handleConfirm = useCallback((value: Date) => {
    callbacks.current.onClose();
    callbacks.current.onChange(value);
  }, []);

  if (Platform.OS === 'android') {
    return (
      <DateTimePicker
        mode={mode}
        value={draft}
        onChange={handleConfirm}
        onDismiss={handleDismiss}
      />
    );
  }
  return (
    <BottomSheet isOpen onClose={onClose} title={title}>
      <View style={layout.screenContent}>
        <View style={layout.center}>
          <DateTimePicker mode={mode} value={draft} onChange={setDraft} onDismiss={onClose} />
        </View>
        <Button label="Done" onPress={() => handleConfirm(draft)} />
      </View>
    </BottomSheet>
  );
}
