import { useRef, useState } from 'react';
import { Platform } from 'react-native';
import { KeyBurst } from '../KeyBurst';

interface Field {
  value: string;
  onChangeText(text: string): void;
  onSubmitEditing?(): void;
}

/** Wraps a text field's props so that a scan into it goes to `onScan` and leaves its text as it was. */
export function useScannableField(field: Field, onScan: (code: string) => unknown): Field {
  const [burst] = useState(() => new KeyBurst());
  const texts = useRef({ beforeBurst: '', latest: '' });
  // There `KeyboardScanner` does this for every field.
  if (Platform.OS === 'web') return field;

  return {
    value: field.value,
    onChangeText(text) {
      const at = performance.now();
      if (!burst.continuesAt(at)) texts.current = { beforeBurst: field.value, latest: field.value };
      const added = text.slice(texts.current.latest.length);
      texts.current.latest = text;
      burst.add(added, at);
      field.onChangeText(text);
    },
    onSubmitEditing() {
      const code = burst.end(performance.now());
      if (code === null) return field.onSubmitEditing?.();
      field.onChangeText(texts.current.beforeBurst);
      onScan(code);
    },
  };
}
