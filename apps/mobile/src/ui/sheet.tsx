import type { ReactNode } from 'react';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useText } from '@/i18n';
import { KeyboardAvoidingView } from '@/platform/keyboard';
import { IconButton } from './button';
import { X } from './icons';
import { Column, Row } from './layout';
import { useCloseOnLeaving } from './navigation';
import { Heading } from './text';
import { GUTTER, radius, useColors, useIsWide } from './theme';

interface SheetProps {
  title: string;
  onClose(): void;
  children: ReactNode;
  footer?: ReactNode;
}

/** A bottom sheet on a phone and a dialog on a wide screen. It is open for as long as it is rendered. */
export function Sheet({ title, onClose, children, footer }: SheetProps) {
  const { t } = useText();
  const colors = useColors();
  const isWide = useIsWide();
  const insets = useSafeAreaInsets();
  useCloseOnLeaving(onClose);
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onClose} aria-label={title}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[
          styles.scrim,
          { backgroundColor: colors.scrim, paddingTop: insets.top + 24 },
          isWide && styles.centered,
        ]}
      >
        <View style={StyleSheet.absoluteFill} onStartShouldSetResponder={() => true} onResponderRelease={onClose} />
        <View
          style={[
            styles.sheet,
            { backgroundColor: colors.surface, paddingBottom: insets.bottom },
            isWide && styles.dialog,
          ]}
        >
          <Row style={styles.header}>
            <Heading variant="title" grow>
              {title}
            </Heading>
            <IconButton icon={X} label={t('common.close')} onPress={onClose} />
          </Row>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>
            {children}
          </ScrollView>
          {footer && <Column style={[styles.footer, { borderColor: colors.line }]}>{footer}</Column>}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  centered: { justifyContent: 'center' },
  sheet: {
    width: '100%',
    maxWidth: 520,
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  dialog: { borderRadius: radius.sheet, marginBottom: 24 },
  header: { paddingLeft: GUTTER, paddingRight: 6, paddingTop: 10 },
  body: { padding: GUTTER, paddingTop: 4, gap: 16 },
  footer: { padding: GUTTER, borderTopWidth: 1 },
});
