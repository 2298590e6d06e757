import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { Schema } from 'yup';
import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';
import { type SchemaFormOptions, useSchemaForm } from '@/ui/form/use-schema-form';

type Drafts = Record<string, FieldValues | undefined>;

export const drafts = createStore<Drafts>()(
  persist(() => ({}), { name: 'drafts', storage: createJSONStorage(() => AsyncStorage), skipHydration: true }),
);

export const eraseDrafts = (): void => void drafts.setState({}, true);

/** A form that keeps what was typed on the device, through leaving the screen or closing the app. */
export function useDraftForm<Values extends FieldValues, S extends Schema>(
  key: string,
  { unsaved = [], ...options }: SchemaFormOptions<Values, S> & { unsaved?: (keyof Values)[] },
) {
  const [restored, setRestored] = useState(() => drafts.getState()[key]);
  const kept = Object.entries(restored ?? {}).filter(([name]) => !unsaved.includes(name));
  const form = useSchemaForm({ ...options, initial: { ...options.initial, ...Object.fromEntries(kept) } });
  const { watch, reset } = form;

  useEffect(() => {
    // A reset names no field, and is not typing.
    const watching = watch((values, { name }) => name && drafts.setState({ [key]: values }));
    return watching.unsubscribe;
  }, [watch, key]);

  return {
    ...form,
    wasRestored: restored !== undefined,
    /** Call it once the draft has been saved, or to start over. */
    dropDraft(resetTo?: Values) {
      if (resetTo) reset(resetTo);
      setRestored(undefined);
      drafts.setState({ [key]: undefined });
    },
  };
}
