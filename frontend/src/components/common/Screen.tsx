import {
  createContext,
  useCallback,
  useImperativeHandle,
  useRef,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN_WIDTH, space, themedStyles } from '@/theme';
import { AppText } from './AppText';
import { IconButton } from './Button';
import { Row, Stack } from './Layout';
import { ToastRoom } from './Toast';

/** Scrolls the screen around it back to the top. */
export const ScrollToTopContext = createContext<() => void>(() => undefined);

interface Props {
  title?: string;
  subtitle?: string;
  /** Set on screens that open over the tabs: see `useGoBack`. */
  onBack?: () => void;
  /** At the right of the header. */
  actions?: ReactNode;
  /** Stays in thumb reach, above the keyboard. */
  footer?: ReactNode;
  /** `scroll` pads and spaces its children. `fill` leaves both to them, for lists and maps. */
  layout?: 'scroll' | 'fill';
  /** Uses the whole width of a desk. */
  wide?: boolean;
  scrollRef?: Ref<ScrollView>;
  children: ReactNode;
}

export function Screen({
  title,
  subtitle,
  onBack,
  actions,
  footer,
  layout = 'scroll',
  wide,
  scrollRef,
  children,
}: Props): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const frame = useSafeAreaFrame();
  const scroller = useRef<ScrollView>(null);
  useImperativeHandle(scrollRef, () => scroller.current as ScrollView);
  const scrollToTop = useCallback(() => scroller.current?.scrollTo({ y: 0, animated: false }), []);
  const column = !wide && styles.column;
  // A tab's bar already clears the home indicator.
  const paddingBottom = onBack || (!title && !wide) ? insets.bottom : 0;

  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={frame.y} style={styles.page}>
      <View
        role="main"
        style={[
          styles.fill,
          { paddingTop: insets.top, paddingBottom, paddingLeft: insets.left, paddingRight: insets.right },
        ]}
      >
        {title && (
          <Row gap="xs" style={[onBack ? styles.bar : styles.masthead, column]}>
            {onBack && <IconButton label="Back" icon="arrow-back" onPress={onBack} />}
            <View style={styles.heading}>
              <AppText variant={onBack ? 'subtitle' : 'title'} aria-level={1} maxFontSizeMultiplier={1.5}>
                {title}
              </AppText>
              {subtitle && (
                <AppText variant={onBack ? 'small' : 'body'} tone="muted">
                  {subtitle}
                </AppText>
              )}
              <ToastRoom style={onBack ? styles.barToast : styles.mastheadToast} />
            </View>
            {actions}
          </Row>
        )}
        {layout === 'scroll' ? (
          <ScrollView
            ref={scroller}
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, column]}
          >
            <ScrollToTopContext value={scrollToTop}>{children}</ScrollToTopContext>
          </ScrollView>
        ) : (
          <View style={[styles.fill, column]}>{children}</View>
        )}
        {footer && (
          <View style={styles.footer}>
            <Stack gap="sm" style={[styles.footerContent, column]}>
              {footer}
            </Stack>
          </View>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center' },
  bar: { paddingHorizontal: space.sm, paddingVertical: space.xs },
  masthead: { paddingHorizontal: space.gutter, paddingTop: space.lg, paddingBottom: space.md },
  heading: { flex: 1, alignSelf: 'stretch', justifyContent: 'center' },
  barToast: { top: 0, bottom: 0, left: 0, right: 0 },
  mastheadToast: { top: -space.sm, bottom: -space.sm, left: 0, right: 0 },
  content: { flexGrow: 1, gap: space.lg, padding: space.gutter, paddingTop: space.xs },
  footer: { borderTopWidth: 1, borderTopColor: colors.hairline, backgroundColor: colors.card },
  footerContent: { paddingHorizontal: space.gutter, paddingVertical: space.md },
}));
