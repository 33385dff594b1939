import { LIMITS } from '@campus/domain/rules/limits';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Field } from '../common/Field';

const PAUSE_MS = 250;

/** Reports what is typed once the typing pauses. */
export function SearchField({
  label,
  hint,
  onSearch,
}: {
  label: string;
  hint: string;
  onSearch: (words: string) => void;
}): ReactElement {
  const [text, setText] = useState('');
  const search = useEffectEvent(onSearch);
  useEffect(() => {
    const timer = setTimeout(() => search(text.trim()), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return (
    <View style={{ flexGrow: 1, flexShrink: 1 }}>
      <Field
        label={label}
        hideLabel
        placeholder={hint}
        inputMode="search"
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={LIMITS.search}
        value={text}
        onChangeText={setText}
      />
    </View>
  );
}
