import { limits } from '@tackle/core';
import { useEffect, useRef, useState } from 'react';
import { useText } from '@/i18n';
import { IconButton } from '@/ui/button';
import { Input } from '@/ui/form/input';
import { Search, X } from '@/ui/icons';
import { Icon } from '@/ui/text';

const PAUSE_MS = 300;

interface SearchBoxProps {
  label: string;
  placeholder: string;
  searched: string;
  onSearch(text: string): void;
}

/** Searches when typing pauses. `searched` is what the results are for, which a link or "clear" can also change. */
export function SearchBox({ label, placeholder, searched, onSearch }: SearchBoxProps) {
  const { t } = useText();
  const [typed, setTyped] = useState(searched);
  const pause = useRef<ReturnType<typeof setTimeout>>(undefined);

  useEffect(() => {
    if (pause.current === undefined)
      setTyped((text) => (text.replace(/\s+/g, ' ').trim() === searched ? text : searched));
  }, [searched]);

  function search(text: string) {
    clearTimeout(pause.current);
    pause.current = undefined;
    setTyped(text);
    onSearch(text);
  }

  function type(text: string) {
    clearTimeout(pause.current);
    pause.current = setTimeout(() => search(text), PAUSE_MS);
    setTyped(text);
  }

  return (
    <Input
      role="searchbox"
      aria-label={label}
      placeholder={placeholder}
      value={typed}
      maxLength={limits.searchText.max}
      onChangeText={type}
      onSubmitEditing={() => search(typed)}
      // A search that is still waiting must not land on the next screen's URL.
      onBlur={() => pause.current !== undefined && search(typed)}
      enterKeyHint="search"
      autoCorrect={false}
      autoCapitalize="none"
      leading={<Icon icon={Search} color="muted" />}
      trailing={typed !== '' && <IconButton icon={X} label={t('search.clearText')} onPress={() => search('')} />}
    />
  );
}
