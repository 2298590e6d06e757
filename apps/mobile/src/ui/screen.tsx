import { type Href, useFocusEffect } from 'expo-router';
import { type ReactNode, useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useText } from '@/i18n';
import { setDocument } from '@/platform/document';
import { KeyboardAwareScrollView, KeyboardStickyView } from '@/platform/keyboard';
import { IconButton } from './button';
import { ChevronLeft } from './icons';
import { Column, Row } from './layout';
import { goBack } from './navigation';
import { Text } from './text';
import { contentWidths, GUTTER, useColors, useIsWide } from './theme';

export type ContentWidth = keyof typeof contentWidths;

export const centeredColumn = (width: ContentWidth) =>
  ({ width: '100%', maxWidth: contentWidths[width], alignSelf: 'center', marginHorizontal: 'auto' }) as const;

export function usePageTitle(title: string): void {
  const { t, language } = useText();
  const appName = t('common.appName');
  useFocusEffect(
    useCallback(() => setDocument({ title: `${title} · ${appName}`, language }), [title, appName, language]),
  );
}

export interface ScreenProps {
  title: string;
  /** Names the browser's tab, where that should say more than the title. */
  pageTitle?: string;
  /** Shows a back button, and names where it leads when there is no history. */
  backTo?: Href;
  width?: ContentWidth;
  /** Shown in the phone's top bar. */
  actions?: ReactNode;
  children: ReactNode;
}

export function Screen({ title, pageTitle = title, backTo, width = 'narrow', actions, children }: ScreenProps) {
  const { t } = useText();
  const colors = useColors();
  const isWide = useIsWide();
  const ink = isWide ? 'text' : 'onBrand';
  usePageTitle(pageTitle);
  return (
    <View role="main" style={[styles.fill, { backgroundColor: colors.ground }]}>
      <Row
        gap={0}
        style={[styles.bar, isWide ? [centeredColumn(width), styles.wideBar] : { backgroundColor: colors.brand }]}
      >
        {backTo && (
          <IconButton icon={ChevronLeft} color={ink} label={t('common.back')} onPress={() => goBack(backTo)} />
        )}
        <Text
          role="heading"
          variant={isWide ? 'title' : 'heading'}
          color={ink}
          grow
          numberOfLines={1}
          style={!backTo && styles.title}
        >
          {title}
        </Text>
        {!isWide && actions}
      </Row>
      {children}
    </View>
  );
}

/** A screen's scrolling content, which keeps the field being typed in above the keyboard. */
export function Body({
  width = 'narrow',
  flush,
  children,
}: {
  width?: ContentWidth;
  flush?: boolean;
  children: ReactNode;
}) {
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardAwareScrollView
      bottomOffset={96}
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
      style={styles.fill}
    >
      <Column style={[centeredColumn(width), { padding: flush ? 0 : GUTTER, paddingBottom: bottom + 24 }]}>
        {children}
      </Column>
    </KeyboardAwareScrollView>
  );
}

/** Holds a screen's main action within reach of the thumb, and above the keyboard. */
export function BottomBar({ children }: { children: ReactNode }) {
  const colors = useColors();
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardStickyView
      offset={{ opened: bottom }}
      style={{ backgroundColor: colors.surface, borderColor: colors.line, borderTopWidth: 1, paddingBottom: bottom }}
    >
      <Column gap={8} style={[centeredColumn('narrow'), styles.bottomBar]}>
        {children}
      </Column>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  bar: { minHeight: 52, paddingHorizontal: 4 },
  wideBar: { paddingTop: 16 },
  title: { paddingLeft: GUTTER - 4 },
  bottomBar: { paddingHorizontal: GUTTER, paddingVertical: 10 },
});
